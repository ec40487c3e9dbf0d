import { addDays } from '@tramo/domain';
import type { Agreement, AgreementInput } from '@tramo/domain/schemas';
import type { ApiUser } from './clients/api-user.ts';
import { createUser } from './clients/create-user.ts';
import { XLM } from './dev-keys.ts';
import type { Stack } from './stack.ts';

const DAYS_BETWEEN_DEADLINES = 30;

export interface TermsOptions extends Partial<Omit<AgreementInput, 'milestones'>> {
  milestones?: Partial<AgreementInput['milestones'][number]>[];
}

export interface ScenarioOptions extends TermsOptions {
  client?: ApiUser;
  provider?: ApiUser;
}

export interface Scenario {
  client: ApiUser;
  provider: ApiUser;
  agreement: Agreement;
}

/** Defaults to a client's agreement of 10 and 15 XLM, with 3 review days and auto-release. */
export function buildAgreementInput(stack: Stack, options: TermsOptions = {}): AgreementInput {
  const { milestones = [{ amount: '10' }, { amount: '15' }], ...terms } = options;
  return {
    role: 'client',
    title: 'Brand identity',
    assetId: XLM,
    reviewDays: 3,
    autoRelease: true,
    ...terms,
    milestones: milestones.map((milestone, index) => ({
      title: `Part ${index + 1}`,
      deliverables: `The files for part ${index + 1}.`,
      amount: '10',
      deadline: addDays(stack.network.getTime(), DAYS_BETWEEN_DEADLINES * (index + 1)).toISOString(),
      ...milestone,
    })),
  };
}

export async function createDraftAgreement(stack: Stack, options: ScenarioOptions = {}): Promise<Scenario> {
  const { client: existingClient, provider: existingProvider, ...terms } = options;
  const [client, provider] = await Promise.all([
    existingClient ?? createUser(stack, { usdc: '1000' }),
    existingProvider ?? createUser(stack, { usdc: '0' }),
  ]);
  const creator = terms.role === 'provider' ? provider : client;
  return { client, provider, agreement: await creator.createAgreement(buildAgreementInput(stack, terms)) };
}

export async function createAcceptedAgreement(stack: Stack, options?: ScenarioOptions): Promise<Scenario> {
  const { client, provider, agreement } = await createDraftAgreement(stack, options);
  const counterparty = agreement.creatorRole === 'client' ? provider : client;
  return { client, provider, agreement: await counterparty.acceptAgreement(agreement) };
}

export async function createFundedAgreement(stack: Stack, options?: ScenarioOptions): Promise<Scenario> {
  const { client, provider, agreement } = await createAcceptedAgreement(stack, options);
  return { client, provider, agreement: await client.fundAgreement(agreement) };
}

/** The first milestone is Delivered. */
export async function createDeliveredAgreement(stack: Stack, options?: ScenarioOptions): Promise<Scenario> {
  const { client, provider, agreement } = await createFundedAgreement(stack, options);
  return { client, provider, agreement: await provider.performAction('recordDelivery', agreement) };
}

/** The client has disputed the first milestone. */
export async function createDisputedAgreement(stack: Stack, options?: ScenarioOptions): Promise<Scenario> {
  const { client, provider, agreement } = await createDeliveredAgreement(stack, options);
  return { client, provider, agreement: await client.performAction('openDispute', agreement) };
}
