import { Injectable } from '@nestjs/common';
import { getMilestoneActions, type Role } from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import { describeReceiveProblem, fetchHolding, findReceiveProblem } from '../../accounts/holding.ts';
import { getMilestoneAsParty } from '../../agreements/agreement-access.ts';
import type { MilestoneEntity } from '../../agreements/milestone.entity.ts';
import { ApiException } from '../../common/api.exception.ts';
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
    private readonly assembler: TransactionAssemblerService,
  ) {}

  async prepareCall(signer: string, { milestoneId, ...call }: MilestoneIntent): Promise<PreparedTransaction> {
    const { milestone, role } = await getMilestoneAsParty(this.manager, milestoneId, signer);
    const { id: agreementId, assetId, contractId } = milestone.agreement;
    const actions = getMilestoneActions(milestone.agreement, milestone, role, await this.clock.fetchTime());
    if (!contractId || !actions.includes(call.type)) throw createMilestoneRefusal(call.type, milestone, role);

    const wallet = await fetchHolding(this.ledger, signer, assetId);
    if (!wallet.account)
      throw new ApiException(409, 'wallet_inactive', 'Activate your wallet first, then try again.');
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
      const payeeRole = PAYEE_ROLES[call.type];
      const isFailedPayout =
        payeeRole && error instanceof SimulationError && error.failureCode !== 'state_changed';
      throw (isFailedPayout && (await this.explainFailedPayout(milestone, payeeRole, role))) || error;
    }
  }

  /** The asset contract has one error for the sender's and the recipient's side; the ledger shows which it is. */
  private async explainFailedPayout(
    { agreement, amount }: MilestoneEntity,
    payeeRole: Role,
    callerRole: Role,
  ): Promise<ApiException | null> {
    const payee = payeeRole === 'client' ? agreement.clientPubKey : agreement.providerPubKey;
    const problem =
      payee && findReceiveProblem(await fetchHolding(this.ledger, payee, agreement.assetId), amount);
    if (problem) {
      const walletName = payeeRole === callerRole ? 'Your wallet' : `The ${payeeRole}’s wallet`;
      const message = `${describeReceiveProblem(problem, walletName, agreement.assetId)} The money stays protected until then.`;
      return new ApiException(409, problem, message);
    }
    if (agreement.escrowProblem === null) return null;
    const message =
      'The asset’s issuer has frozen or taken back the money in this agreement. Only the issuer can undo that.';
    return new ApiException(409, 'asset_frozen', message);
  }
}
