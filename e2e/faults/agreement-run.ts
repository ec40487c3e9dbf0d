import { randomUUID } from 'node:crypto';
import { type ApiUser, buildAgreementInput, getMilestone, type TestStack } from '@tramo/dev-stack';
import { toDecimal } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { AgreementPlan, Path, Step } from './plans.ts';
import { confirmAction, retryUntil } from './retrying-client.ts';

export interface PlannedRun {
  plan: AgreementPlan;
  client: ApiUser;
  provider: ApiUser;
}

export interface AgreementRun extends PlannedRun {
  agreement: Agreement;
}

export type DecideCase = (milestoneId: string, outcome: 'Release' | 'Refund') => Promise<void>;

/** Sends the plan's payment, then creates, accepts and funds its agreement. */
export async function startAgreement(
  stack: TestStack,
  run: PlannedRun,
  deadline: string,
): Promise<AgreementRun> {
  const {
    plan: { assetId, milestones, paymentAmount },
    client,
    provider,
  } = run;
  const payment = { destination: provider.publicKey, assetId, amount: toDecimal(paymentAmount) };
  await confirmAction(client, `the payment of ${client.email}`, () => client.signPayment(payment));

  const id = randomUUID();
  const input = buildAgreementInput(stack, {
    id,
    assetId,
    milestones: milestones.map(({ amount }) => ({ amount: toDecimal(amount), deadline })),
  });
  const draft = await retryUntil(`agreement ${id} is created`, () => client.createAgreement(input));
  const accepted = await retryUntil(`agreement ${id} is accepted`, () => provider.acceptAgreement(draft));
  await confirmAction(client, `the deposit of ${id}`, () => client.signFunding(accepted));
  const agreement = await retryUntil(`agreement ${id} is protected`, async () => {
    const current = await provider.getAgreement(id);
    return current.isProtected && current;
  });
  return { ...run, agreement };
}

export async function performSteps(run: AgreementRun, phase: keyof Path, decideCase: DecideCase) {
  for (const [index, { path }] of run.plan.milestones.entries()) {
    for (const step of path[phase]) await performStep(run, index, step, decideCase);
  }
}

async function performStep(run: AgreementRun, index: number, step: Step, decideCase: DecideCase) {
  const { agreement, client } = run;
  const milestoneId = getMilestone(agreement, index).id;
  const hasExpectedStatus = async () =>
    getMilestone(await client.getAgreement(agreement.id), index).status === step.status;

  if (step.actor === 'admin') {
    await retryUntil(
      `milestone ${milestoneId} is decided`,
      async () => (await hasExpectedStatus()) || decideCase(milestoneId, step.outcome),
    );
  } else if (step.actor !== 'server') {
    const user = run[step.actor];
    await confirmAction(user, `${step.action} of ${milestoneId}`, () =>
      user.signMilestoneAction(step.action, agreement, { index }),
    );
  }
  await retryUntil(`milestone ${milestoneId} is ${step.status}`, hasExpectedStatus);
}
