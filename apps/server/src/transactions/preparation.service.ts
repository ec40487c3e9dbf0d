import { Injectable } from '@nestjs/common';
import type { Intent, PreparedTransaction } from '@tramo/domain/schemas';
import type { Caller } from '../auth/access.decorator.ts';
import { ApiException } from '../common/api.exception.ts';
import { AssetPreparer } from './preparation/asset.preparer.ts';
import { FundPreparer } from './preparation/fund.preparer.ts';
import { MilestonePreparer, type StatementIntent } from './preparation/milestone.preparer.ts';
import { SendPreparer } from './preparation/send.preparer.ts';
import { SubmissionService } from './submission.service.ts';

/** The intents that keep working after sign-out. */
const WALLET_INTENTS: Intent['type'][] = ['send', 'addAsset', 'activate'];

/** Checks an intent against the ledger, and returns the parameters from which the app builds its transaction. */
@Injectable()
export class PreparationService {
  constructor(
    private readonly submission: SubmissionService,
    private readonly sends: SendPreparer,
    private readonly assets: AssetPreparer,
    private readonly funding: FundPreparer,
    private readonly milestones: MilestonePreparer,
  ) {}

  async prepareIntent(caller: Caller, intent: Intent): Promise<PreparedTransaction> {
    if (caller.email === null && !WALLET_INTENTS.includes(intent.type)) {
      throw new ApiException(401, 'sign_in_required', 'Sign in to use agreements.');
    }
    await this.submission.assertNonePending(caller.publicKey);
    switch (intent.type) {
      case 'send':
        return this.sends.prepareSend(caller, intent);
      case 'addAsset':
        return this.assets.prepareAddAsset(caller, intent.assetId);
      case 'activate':
        return this.assets.prepareActivation(caller.publicKey, intent.assetId);
      case 'fund':
        return this.funding.prepareFunding(caller, intent.agreementId);
      default:
        return this.milestones.prepareCall(caller.publicKey, intent);
    }
  }

  /** Prepares a delivery or a dispute. The caller stores the text and files that `evidenceHash` covers. */
  async prepareStatement(publicKey: string, intent: StatementIntent): Promise<PreparedTransaction> {
    await this.submission.assertNonePending(publicKey);
    return this.milestones.prepareCall(publicKey, intent);
  }
}
