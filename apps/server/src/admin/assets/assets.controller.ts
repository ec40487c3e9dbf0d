import { Body, Controller, Delete, Get, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import {
  type Asset,
  assetIdSchema,
  type AssetInput,
  assetInputSchema,
  assetSchema,
  type AssetStatus,
  assetStatusSchema,
  type AssetUpdate,
  assetUpdateSchema,
} from '@tramo/domain/schemas';
import { Access, AdminEmail } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { AssetsService } from './assets.service.ts';

@Controller('admin/assets')
@Access('admin')
export class AssetsController {
  constructor(private readonly assets: AssetsService) {}

  @Get('status')
  @Endpoint('Check each asset’s issuer, contract and fee trustline on the network', assetStatusSchema.array())
  listStatuses(): Promise<AssetStatus[]> {
    return this.assets.listStatuses();
  }

  @Post()
  @Endpoint('Add an asset, disabled', assetSchema, HttpStatus.CREATED)
  createAsset(
    @AdminEmail() email: string,
    @Body({ schema: assetInputSchema }) input: AssetInput,
  ): Promise<Asset> {
    return this.assets.createAsset(email, input);
  }

  @Patch(':assetId')
  @Endpoint('Change an asset’s name and sponsorship minimum')
  updateAsset(
    @AdminEmail() email: string,
    @Param('assetId', { schema: assetIdSchema }) assetId: string,
    @Body({ schema: assetUpdateSchema }) details: AssetUpdate,
  ): Promise<void> {
    return this.assets.updateAsset(email, assetId, details);
  }

  @Delete(':assetId')
  @Endpoint('Remove an asset that was never enabled')
  deleteAsset(
    @AdminEmail() email: string,
    @Param('assetId', { schema: assetIdSchema }) assetId: string,
  ): Promise<void> {
    return this.assets.deleteAsset(email, assetId);
  }
}
