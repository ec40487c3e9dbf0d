import {
  type Actor,
  addDays,
  addGracePeriod,
  deriveFundedStatus,
  getMilestoneActions,
  MILESTONE_ACTIONS,
  type MilestoneAction,
} from '@tramo/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { readEscrowStorage } from './support/escrow-storage.ts';
import { type EscrowNetwork, startEscrowNetwork } from './support/escrow-network.ts';
import { buildCallOperation } from './support/escrow-operations.ts';

const ACTORS: Actor[] = ['client', 'provider', 'arbiter', null];

/** Moves the time to within a second of a boundary, compares, and then performs `action` if it is allowed. */
interface Step {
  boundary: 'none' | 'deadline' | 'deliveryEnd' | 'reviewEnd' | 'reviewOverdue';
  offsetSeconds: number;
  action?: MilestoneAction;
}

interface Scenario {
  autoRelease: boolean;
  reviewDays: number;
  milestoneIndex: number;
  initialActions: MilestoneAction[];
  steps: Step[];
}

const stepArbitrary = fc.record<Step>({
  boundary: fc.constantFrom('none', 'deadline', 'deliveryEnd', 'reviewEnd', 'reviewOverdue'),
  offsetSeconds: fc.constantFrom(-1, 0, 1),
  action: fc.constantFrom(...MILESTONE_ACTIONS),
});

const scenarioArbitrary = fc.record<Scenario>({
  autoRelease: fc.boolean(),
  reviewDays: fc.integer({ min: 1, max: 30 }),
  milestoneIndex: fc.constantFrom(0, 1),
  initialActions: fc.constantFrom<MilestoneAction[]>(
    [],
    ['recordDelivery'],
    ['recordDelivery'],
    ['recordDelivery', 'openDispute'],
  ),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
});

function buildBoundaryExample(
  autoRelease: boolean,
  initialActions: MilestoneAction[],
  boundaries: Step['boundary'][],
): [Scenario] {
  const steps = boundaries.flatMap((boundary) =>
    [-1, 0, 1].map((offsetSeconds) => ({ boundary, offsetSeconds })),
  );
  return [{ autoRelease, reviewDays: 3, milestoneIndex: 0, initialActions, steps }];
}

/** Run before the random scenarios, so that no boundary depends on the seed. */
const examples = [
  buildBoundaryExample(true, [], ['deadline', 'deliveryEnd']),
  buildBoundaryExample(true, ['recordDelivery'], ['reviewEnd', 'reviewOverdue']),
  buildBoundaryExample(false, ['recordDelivery'], ['reviewEnd', 'reviewOverdue']),
];

let escrows: EscrowNetwork;

beforeAll(async () => {
  escrows = await startEscrowNetwork();
});
afterAll(() => escrows.network.stop());

function getSigner(actor: Actor) {
  return escrows.signers[actor ?? 'operator'];
}

async function readState(contractId: string, milestoneIndex: number) {
  const { autoRelease, reviewDays, milestones } = await readEscrowStorage(escrows.network.url, contractId);
  const { status, deadline, deliveredAt } = milestones[milestoneIndex]!;
  return {
    agreement: { autoRelease, status: deriveFundedStatus(milestones.map((milestone) => milestone.status)) },
    milestone: { status, deadline, reviewEndsAt: deliveredAt && addDays(deliveredAt, reviewDays) },
  };
}

async function advanceToBoundary(
  contractId: string,
  milestoneIndex: number,
  { boundary, offsetSeconds }: Step,
) {
  const { deadline, reviewEndsAt } = (await readState(contractId, milestoneIndex)).milestone;
  const time = {
    none: null,
    deadline,
    deliveryEnd: addGracePeriod(deadline),
    reviewEnd: reviewEndsAt,
    reviewOverdue: reviewEndsAt && addGracePeriod(reviewEndsAt),
  }[boundary];
  if (time) escrows.network.advanceTimeTo(new Date(time.getTime() + offsetSeconds * 1000));
  escrows.network.closeLedger();
}

async function listOfferedCalls(contractId: string, milestoneIndex: number) {
  const { agreement, milestone } = await readState(contractId, milestoneIndex);
  return ACTORS.flatMap((actor) =>
    getMilestoneActions(agreement, milestone, actor, escrows.network.getTime()).map((action) => ({
      actor,
      action,
    })),
  );
}

async function listAcceptedCalls(contractId: string, milestoneIndex: number) {
  const calls = ACTORS.flatMap((actor) => MILESTONE_ACTIONS.map((action) => ({ actor, action })));
  const results = await Promise.all(
    calls.map(({ actor, action }) => {
      const signer = getSigner(actor);
      return escrows.sdk.canInvokeAlone(
        signer,
        buildCallOperation(contractId, action, milestoneIndex, signer.publicKey()),
      );
    }),
  );
  return calls.filter((_, index) => results[index]);
}

it(
  'offers exactly the calls that the contract accepts, for any role, state and time',
  { timeout: 600_000 },
  async () => {
    const acceptedActions = new Set<MilestoneAction>();

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ milestoneIndex, initialActions, steps, ...terms }) => {
        const milestones = [5, 9].map((days) => ({
          amount: 10n,
          deadline: addDays(escrows.network.getTime(), days),
        }));
        const { contractId } = await escrows.deployEscrow({ ...terms, milestones, operatorFee: 0n });
        for (const action of initialActions) {
          await escrows.callEscrow(contractId, action, milestoneIndex, escrows.signers.provider);
        }

        for (const step of steps) {
          await advanceToBoundary(contractId, milestoneIndex, step);
          const acceptedCalls = await listAcceptedCalls(contractId, milestoneIndex);
          expect(await listOfferedCalls(contractId, milestoneIndex)).toEqual(acceptedCalls);

          for (const { action } of acceptedCalls) acceptedActions.add(action);
          const call = acceptedCalls.find(({ action }) => action === step.action);
          if (call) await escrows.callEscrow(contractId, call.action, milestoneIndex, getSigner(call.actor));
        }
      }),
      { seed: 20270108, numRuns: 50, examples, endOnFailure: true },
    );

    // Guards the generator: a run that never reaches an action says nothing about it.
    expect(acceptedActions).toEqual(new Set(MILESTONE_ACTIONS));
  },
);
