import { Injectable } from '@nestjs/common';
import { getMilestoneActions, isPayoutBlocked, type Role } from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { describeReceiveProblem, fetchHolding, findReceiveProblem } from '../../accounts/holding.ts';
import { getMilestoneAsParty } from '../../agreements/agreement-access.ts';
import type { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
import { NotificationsService } from '../../notifications/notifications.service.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { NetworkClock } from '../../stellar/network-clock.ts';
import { SimulationError } from '../simulation.ts';
import { createMilestoneRefusal, type PartyAction } from './action-refusals.ts';
import { TransactionAssemblerService } from './transaction-assembler.service.ts';

export interface StatementIntent {
  type: 'recordDelivery' | 'openDispute';
  milestoneId: string;
  evidenceHash: string;
}

type MilestoneIntent =
  StatementIntent | { type: Exclude<PartyAction, StatementIntent['type']>; milestoneId: string };

const PAYEE_ROLES: Partial<Record<PartyAction, Role>> = {
  approve: 'provider',
  release: 'provider',
  refund: 'client',
  reclaim: 'client',
};

/** Prepares a party's call to a funded contract. Availability is not checked: it limits only new activity. */
@Injectable()
export class MilestonePreparer {
  constructor(
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly clock: NetworkClock,
    private readonly notifications: NotificationsService,
    private readonly assembler: TransactionAssemblerService,
  ) {}

  async prepareCall(signer: string, { milestoneId, ...call }: MilestoneIntent): Promise<PreparedTransaction> {
    const { milestone, role } = await getMilestoneAsParty(this.manager, milestoneId, signer);
    const { id: agreementId, assetId, contractId } = milestone.agreement;
    const actions = getMilestoneActions(milestone.agreement, milestone, role, await this.clock.fetchTime());
    if (!contractId || !actions.includes(call.type)) throw createMilestoneRefusal(call.type, milestone, role);

    const wallet = await fetchHolding(this.ledger, signer, assetId);
    if (!wallet.account) {
      throw new ApiException(409, 'wallet_inactive', 'Activate your wallet first, then try again.');
    }
    const action = { ...call, contractId, milestoneIndex: milestone.index };
    try {
      return await this.assembler.assembleTransaction({
        signer,
        action,
        assetId,
        wallet,
        agreementId,
        milestoneId,
      });
    } catch (error) {
      if (error instanceof SimulationError && error.failureCode !== 'state_changed') {
        await this.assertPayoutPossible(call.type, milestone, role);
      }
      throw error;
    }
  }

  /** The asset contract's errors do not say which side of a transfer is at fault; the ledger does. */
  private async assertPayoutPossible(
    action: PartyAction,
    milestone: MilestoneEntity,
    callerRole: Role,
  ): Promise<void> {
    const { assetId, clientPubKey, providerPubKey, escrowProblem, escrowBalance } = milestone.agreement;
    const payeeRole = PAYEE_ROLES[action];
    const payee = payeeRole && { client: clientPubKey, provider: providerPubKey }[payeeRole];
    if (!payee) return;
    if (isPayoutBlocked({ problem: escrowProblem, balance: escrowBalance }, milestone.amount)) {
      const message =
        'The asset’s issuer has frozen or taken back the money in this agreement. Only the issuer can undo that.';
      throw new ApiException(409, 'asset_frozen', message);
    }

    const problem = findReceiveProblem(await fetchHolding(this.ledger, payee, assetId), milestone.amount);
    if (!problem) return;
    if (action === 'approve') await this.notifyBlockedProvider(milestone, payee);
    const walletName = payeeRole === callerRole ? 'Your wallet' : `The ${payeeRole}’s wallet`;
    const explanation = describeReceiveProblem(problem, walletName, assetId);
    throw new ApiException(409, problem, `${explanation} The money stays in the contract.`);
  }

  private notifyBlockedProvider(
    { id: milestoneId, agreementId }: MilestoneEntity,
    provider: string,
  ): Promise<void> {
    return this.manager.transaction((transaction) =>
      this.notifications.notify(transaction, {
        type: 'approvalBlocked',
        agreementId,
        milestoneId,
        recipients: [provider],
      }),
    );
  }
}
