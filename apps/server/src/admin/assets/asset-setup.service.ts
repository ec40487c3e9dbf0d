import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { getAssetCode, getAssetIssuer } from '@tramo/domain';
import type { AssetStatus } from '@tramo/domain/schemas';
import { getAssetContractId, isPublicKey } from '@tramo/stellar';
import { EntityManager } from 'typeorm';
import { ApiException } from '../../common/api.exception.ts';
import { InjectConfig } from '../../config/config.module.ts';
import type { Config } from '../../config/config.ts';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { getFailureMessage } from '../../transactions/failure-codes.ts';
import { OperatorJobsService } from '../../transactions/operator/operator-jobs.service.ts';
import { AuditService } from '../audit/audit.service.ts';

/** Below the 60-second timeout of most reverse proxies. */
const SETUP_TIMEOUT_MS = 50_000;

type AssetNetworkState = Omit<AssetStatus, 'assetId' | 'isRemovable'>;

/** Returns why no transaction of the operator's can make the asset usable, or null. */
function findIssuerProblem(state: AssetNetworkState): string | null {
  if (!state.hasIssuerAccount) return 'This issuer has no account on the network.';
  if (state.issuerRequiresAuthorization) {
    return 'Its issuer must approve every holder, so an agreement’s contract could not hold it.';
  }
  return state.feeTrustline === 'frozen' ? 'Its issuer has frozen the fee account’s trustline.' : null;
}

/** Checks and creates what an asset needs on the network. */
@Injectable()
export class AssetSetupService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly manager: EntityManager,
    private readonly ledger: LedgerReader,
    private readonly operatorJobs: OperatorJobsService,
    private readonly audit: AuditService,
  ) {}

  async inspectAsset(assetId: string): Promise<AssetNetworkState> {
    const issuer = getAssetIssuer(assetId);
    const [instance, issuerAccount, feeTrustline] = await Promise.all([
      this.ledger.getInstanceTtl(getAssetContractId(assetId, this.config.STELLAR_NETWORK_PASSPHRASE)),
      issuer === null ? null : this.ledger.getAccount(issuer),
      issuer === null ? ('ready' as const) : this.inspectFeeTrustline(assetId),
    ]);
    return {
      hasIssuerAccount: issuer === null || issuerAccount !== null,
      hasAssetContract: instance !== null,
      feeTrustline,
      issuerRequiresAuthorization: issuerAccount?.isAuthRequired ?? false,
      issuerCanFreeze: issuerAccount?.isAuthRevocable ?? false,
      issuerCanClawBack: issuerAccount?.isClawbackEnabled ?? false,
    };
  }

  /** Throws 422 `asset_unusable` unless the issuer of `assetId` exists and lets any account hold it. */
  async assertUsable(assetId: string): Promise<void> {
    const issuer = getAssetIssuer(assetId);
    const problem =
      issuer !== null && !isPublicKey(issuer)
        ? 'The issuer’s address has a typing error. Copy it again.'
        : findIssuerProblem(await this.inspectAsset(assetId));
    if (problem) throw new ApiException(422, 'asset_unusable', `${getAssetCode(assetId)}: ${problem}`);
  }

  /** Deploys the asset contract and adds the fee account's trustline where missing, and waits for both. */
  async prepareAsset(actor: string, assetId: string): Promise<void> {
    await this.assertUsable(assetId);
    const { hasAssetContract, feeTrustline } = await this.inspectAsset(assetId);
    const steps = [
      ...(hasAssetContract ? [] : (['deployAssetContract'] as const)),
      ...(feeTrustline === 'ready' ? [] : (['addFeeTrustline'] as const)),
    ];
    if (steps.length === 0) return;

    const jobs = steps.map((type) => ({ key: `${type}:${assetId}`, request: { type, assetId } }));
    await this.manager.transaction(async (transaction) => {
      await this.operatorJobs.enqueueJobs(jobs, transaction);
      await this.audit.recordAction(transaction, {
        actor,
        action: 'asset.setupRequested',
        targetId: assetId,
        targetName: getAssetCode(assetId),
        newValues: { steps },
      });
    });
    await this.waitForJobs(
      getAssetCode(assetId),
      jobs.map((job) => job.key),
    );
  }

  private async inspectFeeTrustline(assetId: string): Promise<AssetNetworkState['feeTrustline']> {
    const trustline = await this.ledger.getTrustline(this.config.FEE_ACCOUNT, assetId);
    if (!trustline) return 'missing';
    return trustline.isAuthorized ? 'ready' : 'frozen';
  }

  private async waitForJobs(assetCode: string, keys: string[]): Promise<void> {
    const timeoutSignal = AbortSignal.timeout(SETUP_TIMEOUT_MS);
    while (!timeoutSignal.aborted) {
      await setTimeout(this.config.TASK_INTERVAL_MS);
      const jobs = [...(await this.operatorJobs.findLatestJobs(keys)).values()];
      if (jobs.every((job) => job.status === 'Confirmed')) return;

      const failureCode = jobs.find((job) => job.status === 'Failed')?.failureCode;
      if (failureCode) {
        const message = `${assetCode} could not be set up on the network. ${getFailureMessage(failureCode)}`;
        throw new ApiException(409, 'asset_setup_failed', message);
      }
    }
    throw new ApiException(
      503,
      'asset_setup_pending',
      `The network is still setting up ${assetCode}. Save again in a minute.`,
    );
  }
}
