import { type PartyAction, USDC, XLM } from '@tramo/dev-stack';
import { type MilestoneStatus, type Role, toStroops } from '@tramo/domain';
import type { NotificationType } from '@tramo/domain/schemas';
import fc from 'fast-check';

interface StepResult {
  status: MilestoneStatus;
  /** Sent to every party except the actor. */
  notification: NotificationType;
}

export type Step = StepResult &
  (
    | { actor: Role; action: PartyAction }
    | { actor: 'admin'; outcome: 'Release' | 'Refund' }
    | { actor: 'server' }
  );

const DELIVER: Step = {
  actor: 'provider',
  action: 'recordDelivery',
  status: 'Delivered',
  notification: 'delivered',
};
const APPROVE: Step = { actor: 'client', action: 'approve', status: 'Released', notification: 'released' };
const DISPUTE: Step = {
  actor: 'client',
  action: 'openDispute',
  status: 'Disputed',
  notification: 'disputed',
};
const REFUND: Step = { actor: 'provider', action: 'refund', status: 'Refunded', notification: 'refunded' };
const RECLAIM: Step = { actor: 'client', action: 'reclaim', status: 'Refunded', notification: 'refunded' };
const AUTO_RELEASE: Step = { actor: 'server', status: 'Released', notification: 'released' };
const DECIDE_RELEASE: Step = {
  actor: 'admin',
  outcome: 'Release',
  status: 'Released',
  notification: 'decided',
};
const DECIDE_REFUND: Step = {
  actor: 'admin',
  outcome: 'Refund',
  status: 'Refunded',
  notification: 'decided',
};

/** The `late` steps run after every review period, deadline and grace period has ended. */
export type Path = Record<'early' | 'late', Step[]>;

const WEIGHTED_PATHS: [weight: number, Path][] = [
  [4, { early: [DELIVER, APPROVE], late: [] }],
  [4, { early: [DELIVER], late: [AUTO_RELEASE] }],
  [2, { early: [REFUND], late: [] }],
  [2, { early: [], late: [RECLAIM] }],
  [1, { early: [DELIVER, DISPUTE, APPROVE], late: [] }],
  [1, { early: [DELIVER, DISPUTE], late: [REFUND] }],
  [1, { early: [DELIVER, DISPUTE, DECIDE_RELEASE], late: [] }],
  [1, { early: [DELIVER, DISPUTE], late: [DECIDE_REFUND] }],
];

export interface AgreementPlan {
  assetId: string;
  milestones: { amount: bigint; path: Path }[];
  /** A plain payment from the client to the provider, which no contract would stop from repeating. */
  paymentAmount: bigint;
}

const amountArbitrary = fc.bigInt({ min: 1n, max: toStroops('100') });
const pathArbitrary = fc.oneof(
  ...WEIGHTED_PATHS.map(([weight, path]) => ({ weight, arbitrary: fc.constant(path) })),
);

export function generatePlans(seed: number, agreementCount: number): AgreementPlan[] {
  const planArbitrary = fc.record({
    assetId: fc.constantFrom(XLM, USDC),
    milestones: fc.array(fc.record({ amount: amountArbitrary, path: pathArbitrary }), {
      minLength: 1,
      maxLength: 3,
    }),
    paymentAmount: amountArbitrary,
  });
  return fc.sample(planArbitrary, { seed, numRuns: agreementCount, unbiased: true });
}

export function listSteps({ early, late }: Path) {
  return [...early, ...late];
}

export function getFinalStatus(path: Path) {
  return listSteps(path).at(-1)!.status;
}
