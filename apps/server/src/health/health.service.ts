import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import { type Config, ConfigError } from '../config/config.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { RpcClient } from '../stellar/rpc-client.ts';

@Injectable()
export class HealthService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly rpc: RpcClient,
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
  ) {}

  /** An RPC server of another network stops the start. An unreachable one only delays readiness. */
  async onModuleInit(): Promise<void> {
    const passphrase = await this.rpc.getPassphrase().catch(() => null);
    if (passphrase !== null && passphrase !== this.config.STELLAR_NETWORK_PASSPHRASE) {
      throw new ConfigError([
        `STELLAR_NETWORK_PASSPHRASE differs from that of STELLAR_RPC_URL: "${passphrase}"`,
      ]);
    }
  }

  /** A later RPC outage leaves the process ready: it affects every process, and reads keep working. */
  async assertReady(): Promise<void> {
    await this.manager.query('SELECT 1').catch(() => {
      throw new ApiException(503, 'not_ready', 'The database at DATABASE_URL does not answer.');
    });
    if (!this.clock.getLatestLedger()) {
      throw new ApiException(503, 'not_ready', 'The RPC server at STELLAR_RPC_URL has not answered yet.');
    }
  }
}
