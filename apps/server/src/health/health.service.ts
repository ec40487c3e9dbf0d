import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { ApiException } from '../common/api.exception.ts';
import { NetworkClock } from '../stellar/network-clock.ts';

@Injectable()
export class HealthService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
  ) {}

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
