import { Injectable, Logger } from '@nestjs/common';
import { MILESTONE_STATUSES } from '@tramo/domain';
import { Any, EntityManager, LessThanOrEqual } from 'typeorm';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import type { EscrowMilestone } from '../stellar/escrow-storage.ts';
import { LedgerReader } from '../stellar/ledger-reader.ts';
import { RpcError } from '../stellar/rpc-client.ts';
import { TransactionEntity } from '../transactions/transaction.entity.ts';
import { isAgreedInstance } from './deployment-check.ts';
import type { IndexerPosition } from './event-page.ts';
import { type AcceptedAgreement, findAcceptedAgreements } from './find-agreements.ts';
import type { AgreementUpdate } from './sync-agreement.ts';

/** Finds the deposits whose events left the RPC server's retention. Each is dated at the indexer's position. */
@Injectable()
export class LostDepositsService {
  private readonly logger = new Logger(LostDepositsService.name);

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
  ) {}

  /** A deposit up to `position` is verified if this server built it and saw it confirmed. */
  async findConfirmedDeposits(position: IndexerPosition): Promise<AgreementUpdate[]> {
    const agreements = await findAcceptedAgreements(this.manager, { status: 'Accepted' });
    const deposits = await this.manager.findBy(TransactionEntity, {
      agreementId: Any(agreements.map(({ id }) => id)),
      type: 'fund',
      status: 'Confirmed',
      ledger: LessThanOrEqual(position.ledger),
    });
    return agreements.flatMap((agreement) => {
      const deposit = deposits.find(({ agreementId }) => agreementId === agreement.id);
      return deposit ? buildUpdate(agreement, deposit.hash, position) : [];
    });
  }

  /** Any other deposit is known only by its contract. `position` must be past the retained deposits. */
  async findUnverifiedDeposits(position: IndexerPosition): Promise<AgreementUpdate[]> {
    const agreements = await findAcceptedAgreements(this.manager, { status: 'Accepted' });
    const balances = await this.ledger.getContractBalances(agreements);
    const updates: AgreementUpdate[] = [];
    for (const agreement of agreements.filter((_, index) => balances[index])) {
      if (await this.hasAgreedEscrow(agreement, position))
        updates.push(buildUpdate(agreement, null, position));
    }
    return updates;
  }

  /** The client could have stored anything at the address, so each contract is read and decoded on its own. */
  private async hasAgreedEscrow(agreement: AcceptedAgreement, position: IndexerPosition): Promise<boolean> {
    try {
      const [snapshot] = await this.ledger.getEscrowSnapshots([agreement]);
      // A deployment after `position` is verified by its own event.
      if (!snapshot || snapshot.lastModifiedLedger > position.ledger) return false;
      return (
        isAgreedInstance(snapshot.storage, agreement, this.config) &&
        snapshot.storage.milestones.every((milestone) => isValidMilestone(milestone, agreement, position))
      );
    } catch (error) {
      if (error instanceof RpcError) throw error;
      this.logger.warn(`Contract ${agreement.contractId} is not an escrow: ${String(error)}`);
      return false;
    }
  }
}

function isValidMilestone(
  { status, deliveredAt }: EscrowMilestone,
  { createdAt }: AcceptedAgreement,
  { indexedUntil }: IndexerPosition,
): boolean {
  const hasValidDeliveryTime =
    deliveredAt === null || (deliveredAt >= createdAt && deliveredAt <= indexedUntil);
  return MILESTONE_STATUSES.includes(status) && hasValidDeliveryTime;
}

function buildUpdate(
  agreement: AcceptedAgreement,
  txHash: string | null,
  position: IndexerPosition,
): AgreementUpdate {
  return { agreement, funding: { at: position.indexedUntil, txHash }, eventChanges: [] };
}
