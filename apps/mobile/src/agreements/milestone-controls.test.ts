import type { Role } from '@tramo/domain';
import type { Milestone } from '@tramo/domain/schemas';
import {
  buildAgreement,
  buildEscrow,
  buildMilestone,
  buildTextContext,
  NOW,
} from '../../test/agreement-fixtures';
import { findWaitReason, listMilestoneButtons } from './milestone-controls';

const STATES = {
  pending: {},
  overdue: { deadline: '2027-01-01T12:00:00Z' },
  inReview: { status: 'Delivered', reviewEndsAt: '2027-01-08T12:00:01Z' },
  reviewEnded: { status: 'Delivered', reviewEndsAt: NOW.toISOString() },
  released: { status: 'Released' },
} satisfies Record<string, Partial<Milestone>>;

it.each<[Role, keyof typeof STATES, string[]]>([
  ['provider', 'pending', ['Record delivery']],
  ['client', 'pending', []],
  ['provider', 'overdue', []],
  ['client', 'overdue', ['Take back 10 XLM', 'Pay 10 XLM anyway']],
  ['client', 'inReview', ['Approve and release 10 XLM', 'Open dispute']],
  ['client', 'reviewEnded', ['Approve and release 10 XLM']],
  ['provider', 'reviewEnded', ['Claim 10 XLM']],
  ['client', 'released', []],
])('lists the buttons of the %s for a milestone that is %s', (role, state, expectedLabels) => {
  const buttons = listMilestoneButtons(
    buildAgreement({ viewerRole: role }),
    buildMilestone(STATES[state]),
    buildTextContext({ role }),
  );

  expect(buttons.map(({ label }) => label)).toEqual(expectedLabels);
});

it('disables Record delivery with a reason before funding', () => {
  const agreement = buildAgreement({ viewerRole: 'provider', status: 'Funding', escrow: null });

  const buttons = listMilestoneButtons(agreement, buildMilestone(), buildTextContext({ role: 'provider' }));

  expect(buttons).toMatchObject([
    { label: 'Record delivery', disabledReason: expect.stringContaining('protected') },
  ]);
});

it('makes Record delivery secondary when a funded agreement is not protected', () => {
  const agreement = buildAgreement({ viewerRole: 'provider', isProtected: false });

  const buttons = listMilestoneButtons(agreement, buildMilestone(), buildTextContext({ role: 'provider' }));

  expect(buttons).toMatchObject([{ label: 'Record delivery anyway', variant: 'secondary' }]);
});

describe('findWaitReason', () => {
  it.each([
    ['approve', 'frozen', 'Payments and refunds are on hold.'],
    ['openDispute', 'frozen', null],
    ['refund', 'unverified', null],
  ] as const)('answers %s under the problem "%s" with %s', (action, problem, expectedReason) => {
    const agreement = buildAgreement({ escrow: buildEscrow({ problem }) });

    expect(findWaitReason(agreement, buildMilestone(), action)).toBe(expectedReason);
  });

  it.each([
    ['10', null],
    ['9.9999999', 'Payments and refunds are on hold.'],
  ])('answers an approval of 10 after a clawback that left %s with %s', (balance, expectedReason) => {
    const agreement = buildAgreement({ escrow: buildEscrow({ problem: 'shortfall', balance }) });

    expect(findWaitReason(agreement, buildMilestone({ amount: '10' }), 'approve')).toBe(expectedReason);
  });

  it('does not delay a dispute for another pending action', () => {
    expect(
      findWaitReason(buildAgreement(), buildMilestone({ pendingAction: 'refund' }), 'openDispute'),
    ).toBeNull();
  });
});
