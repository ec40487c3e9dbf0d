import { Body, Controller, Get, Patch } from '@nestjs/common';
import { type Profile, profileSchema, type ProfileUpdate, profileUpdateSchema } from '@tramo/domain/schemas';
import { Access, type Caller, CurrentCaller } from '../auth/access.decorator.ts';
import { Endpoint } from '../common/endpoint.decorator.ts';
import { ProfilesService } from './profiles.service.ts';

@Controller('profile')
@Access('wallet')
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get()
  @Endpoint('Get the caller’s profile', profileSchema)
  getProfile(@CurrentCaller() caller: Caller): Promise<Profile> {
    return this.profiles.getProfile(caller);
  }

  @Patch()
  @Endpoint('Change the given fields of the caller’s profile', profileSchema)
  updateProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: profileUpdateSchema }) update: ProfileUpdate,
  ): Promise<Profile> {
    return this.profiles.updateProfile(caller, update);
  }
}
