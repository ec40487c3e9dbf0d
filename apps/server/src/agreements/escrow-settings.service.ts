import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import { type Config, ConfigError } from '../config/config.ts';
import { AgreementEntity } from './agreement.entity.ts';
import { deriveEscrowIdentity } from './escrow-identity.ts';
import { MilestoneEntity } from './milestone.entity.ts';

/**
 * Stops the start if the settings give an open agreement another contract address than the one that it
 * was accepted with. An app built with those settings could neither fund that agreement nor act on it.
 */
@Injectable()
export class EscrowSettingsService implements OnApplicationBootstrap {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    // One is enough: because of this check, all open agreements were accepted with the same settings.
    const agreement = await this.manager.findOneBy(AgreementEntity, {
      status: In(['Accepted', 'Protected', 'Disputed']),
    });
    if (!agreement) return;
    agreement.milestones = await this.manager.findBy(MilestoneEntity, { agreementId: agreement.id });
    if (deriveEscrowIdentity(agreement, this.config).contractId === agreement.contractId) return;
    throw new ConfigError([
      `ESCROW_WASM_HASH, ARBITER_ACCOUNT and STELLAR_NETWORK_PASSPHRASE must keep the values with which open agreement ${agreement.id} was accepted`,
    ]);
  }
}
