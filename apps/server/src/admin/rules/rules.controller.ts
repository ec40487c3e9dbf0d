import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import {
  type MarketSize,
  marketSizeSchema,
  type RuleChanges,
  ruleChangesSchema,
  type RuleImpact,
  ruleImpactSchema,
} from '@tramo/domain/schemas';
import { Access, AdminEmail } from '../../auth/access.decorator.ts';
import { Endpoint } from '../../common/endpoint.decorator.ts';
import { RuleImpactService } from './rule-impact.service.ts';
import { RulesService } from './rules.service.ts';

@Controller('admin')
@Access('admin')
export class RulesController {
  constructor(
    private readonly rules: RulesService,
    private readonly impact: RuleImpactService,
  ) {}

  @Get('markets')
  @Endpoint('Count users by country and platform', marketSizeSchema.array())
  listMarketSizes(): Promise<MarketSize[]> {
    return this.impact.listMarketSizes();
  }

  @Post('rules/impact')
  @Endpoint('Count the users and unfunded agreements that rule changes would affect', ruleImpactSchema)
  previewImpact(@Body({ schema: ruleChangesSchema }) { changes }: RuleChanges): Promise<RuleImpact> {
    return this.impact.previewImpact(changes);
  }

  @Patch('rules')
  @Endpoint('Change where assets and features are offered')
  updateRules(
    @AdminEmail() email: string,
    @Body({ schema: ruleChangesSchema }) { changes }: RuleChanges,
  ): Promise<void> {
    return this.rules.updateRules(email, changes);
  }
}
