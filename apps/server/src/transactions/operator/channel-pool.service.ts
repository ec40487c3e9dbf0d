import { Injectable, Logger } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { OperatorSignerService } from './operator-signer.service.ts';

export interface TransactionSource {
  source: string;
  /** The sequence number of the source's next transaction. */
  sequence: string;
}

/**
 * A channel is busy while it is the source of a Pending row, and a unique index allows one such row.
 * No lease exists, so a crashed process or an abandoned activation cannot hold a channel.
 */
@Injectable()
export class ChannelPoolService {
  private readonly logger = new Logger(ChannelPoolService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly clock: NetworkClock,
    private readonly signer: OperatorSignerService,
  ) {}

  /** A channel on which a user may be about to sign an activation comes last: using it invalidates that signature. */
  async findFreeChannels(limit: number): Promise<TransactionSource[]> {
    const rows = await this.manager.query<{ channel: string }[]>(
      `SELECT channel FROM unnest($1::text[]) AS channel
       LEFT JOIN (
         SELECT source, max(expires_at) AS expires_at FROM transactions
         WHERE status = 'Prepared' AND type = 'activate' AND expires_at >= $2 GROUP BY source
       ) AS activations ON activations.source = channel
       WHERE NOT EXISTS (SELECT FROM transactions WHERE source = channel AND status = 'Pending')
       ORDER BY activations.expires_at NULLS FIRST, random()
       LIMIT $3`,
      [this.signer.channels, this.clock.getTime(), limit],
    );
    const channels = rows.map((row) => row.channel);
    const accounts = await this.ledger.getAccounts(channels);
    return channels.flatMap((source, index) => {
      const account = accounts[index];
      if (account) return { source, sequence: String(account.sequence + 1n) };
      this.logger.error(
        `Channel account ${source} does not exist; run the network setup with this CHANNEL_COUNT`,
      );
      return [];
    });
  }
}
