import {
  deriveEscrowTerms,
  hashEvidence,
  type MilestoneAction,
  type MilestoneStatus,
  normalizeText,
  TEXT_RULES,
} from '@tramo/domain';
import type {
  Agreement,
  AgreementInput,
  Evidence,
  Milestone,
  PreparedTransaction,
} from '@tramo/domain/schemas';
import { getEscrowContractId, type Keypair } from '@tramo/stellar';
import { NETWORK_SETTINGS } from '../dev-keys.ts';
import { waitUntil } from '../wait-until.ts';
import { ApiWallet, type SignedTransaction } from './api-wallet.ts';
import { type HttpClient, readBody } from './http.ts';

export type PartyAction = Exclude<MilestoneAction, 'resolve'>;

export interface ActionOptions {
  /** Defaults to the first milestone. */
  index?: number;
  /** The delivery note or the dispute reason. */
  text?: string;
  files?: File[];
}

const STATUS_AFTER_ACTION: Record<PartyAction, MilestoneStatus> = {
  recordDelivery: 'Delivered',
  openDispute: 'Disputed',
  approve: 'Released',
  release: 'Released',
  refund: 'Refunded',
  reclaim: 'Refunded',
};

export function getMilestone(agreement: Agreement, index = 0): Milestone {
  const milestone = agreement.milestones[index];
  if (!milestone) throw new RangeError(`agreement ${agreement.id} has no milestone at index ${index}`);
  return milestone;
}

/** A signed-in wallet that takes part in agreements. */
export class ApiUser extends ApiWallet {
  readonly email: string;
  readonly mnemonic: string;
  readonly token: string;

  constructor(http: HttpClient, keypair: Keypair, login: { email: string; mnemonic: string; token: string }) {
    super(http, keypair);
    this.email = login.email;
    this.mnemonic = login.mnemonic;
    this.token = login.token;
  }

  createAgreement(input: AgreementInput): Promise<Agreement> {
    return readBody(this.http.post('/agreements', input));
  }

  acceptAgreement({ id, shareCode }: Agreement): Promise<Agreement> {
    return readBody(this.http.post(`/agreements/${id}/accept`, { shareCode }));
  }

  getAgreement(agreementId: string): Promise<Agreement> {
    return readBody(this.http.get(`/agreements/${agreementId}`));
  }

  waitForAgreement(agreementId: string, isExpected: (agreement: Agreement) => boolean): Promise<Agreement> {
    return waitUntil(`agreement ${agreementId} satisfies ${isExpected.toString()}`, async () => {
      const agreement = await this.getAgreement(agreementId);
      return isExpected(agreement) && agreement;
    });
  }

  async signFunding(agreement: Agreement): Promise<SignedTransaction> {
    const prepared = await this.prepareIntent({ type: 'fund', agreementId: agreement.id });
    return this.signAction({ type: 'fund', ...deriveEscrowTerms(agreement, NETWORK_SETTINGS) }, prepared);
  }

  /** Funds an accepted agreement and returns it once it is protected. */
  async fundAgreement(agreement: Agreement): Promise<Agreement> {
    await this.confirmTransaction(await this.signFunding(agreement));
    return this.waitForAgreement(agreement.id, ({ isProtected }) => isProtected);
  }

  uploadEvidence(milestoneId: string, file: File): Promise<Evidence> {
    const form = new FormData();
    form.append('file', file);
    return readBody(this.http.post(`/milestones/${milestoneId}/evidence`, form));
  }

  async signMilestoneAction(
    type: PartyAction,
    agreement: Agreement,
    options: ActionOptions = {},
  ): Promise<SignedTransaction> {
    const { id: milestoneId, index: milestoneIndex } = getMilestone(agreement, options.index);
    const { client, termsHash } = deriveEscrowTerms(agreement, NETWORK_SETTINGS);
    const call = {
      contractId: getEscrowContractId(client, termsHash, NETWORK_SETTINGS.passphrase),
      milestoneIndex,
    };
    if (type !== 'recordDelivery' && type !== 'openDispute') {
      return this.signAction({ type, ...call }, await this.prepareIntent({ type, milestoneId }));
    }
    const { prepared, evidenceHash } = await this.prepareStatement(type, milestoneId, options);
    return this.signAction({ type, ...call, evidenceHash }, prepared);
  }

  /** Signs and confirms a contract call, and returns the agreement once it shows the result. */
  async performAction(
    type: PartyAction,
    agreement: Agreement,
    options: ActionOptions = {},
  ): Promise<Agreement> {
    await this.confirmTransaction(await this.signMilestoneAction(type, agreement, options));
    return this.waitForAgreement(
      agreement.id,
      (current) => getMilestone(current, options.index).status === STATUS_AFTER_ACTION[type],
    );
  }

  private async prepareStatement(
    type: 'recordDelivery' | 'openDispute',
    milestoneId: string,
    {
      text = type === 'recordDelivery' ? 'The work is finished.' : 'The work is incomplete.',
      files = [],
    }: ActionOptions,
  ): Promise<{ prepared: PreparedTransaction; evidenceHash: string }> {
    const evidence = await Promise.all(files.map((file) => this.uploadEvidence(milestoneId, file)));
    const evidenceIds = evidence.map(({ id }) => id);
    const fileHashes = evidence.map(({ sha256 }) => sha256);
    const prepared = await readBody<PreparedTransaction>(
      type === 'recordDelivery'
        ? this.http.post(`/milestones/${milestoneId}/delivery`, { note: text, evidenceIds })
        : this.http.post(`/milestones/${milestoneId}/dispute`, { reason: text, evidenceIds }),
    );
    return { prepared, evidenceHash: hashEvidence(normalizeText(text, TEXT_RULES.statement), fileHashes) };
  }
}
