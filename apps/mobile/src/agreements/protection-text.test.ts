import type { Role } from '@tramo/domain';
import type { Escrow } from '@tramo/domain/schemas';
import {
  buildAgreement,
  buildEscrow,
  buildMilestone,
  buildTextContext,
  NOW,
} from '../../test/agreement-fixtures';
import { describeEscrowProblem, describeUnfundedAgreement } from './protection-text';

describe('describeEscrowProblem', () => {
  it.each<[Escrow['problem'], Role, string]>([
    ['frozen', 'provider', 'Pause the work'],
    ['frozen', 'client', 'Ask the provider to pause'],
    ['shortfall', 'provider', 'leaving 4 of 10 XLM'],
    ['unverified', 'provider', 'Don’t start work'],
    ['unverified', 'client', 'take it back 7 days after its deadline'],
  ])('explains the problem "%s" to the %s', (problem, role, expectedText) => {
    const escrow = buildEscrow({ problem, balance: '4' });

    const notice = describeEscrowProblem(buildAgreement(), escrow, buildTextContext({ role }));

    expect(notice?.message).toContain(expectedText);
  });

  it('returns null for an escrow without a problem', () => {
    expect(describeEscrowProblem(buildAgreement(), buildEscrow(), buildTextContext())).toBeNull();
  });
});

describe('describeUnfundedAgreement', () => {
  it('gives the client the verified email of the provider before funding', () => {
    const agreement = buildAgreement({ status: 'Accepted', escrow: null });

    expect(describeUnfundedAgreement(agreement, buildTextContext()).message).toContain('luis@example.com');
  });

  it.each([
    ['Accepted', 'This agreement expired'],
    ['Funding', 'Not protected yet'],
  ] as const)('titles an agreement that is %s at its first deadline "%s"', (status, expectedTitle) => {
    const milestones = [buildMilestone({ deadline: NOW.toISOString() })];
    const agreement = buildAgreement({ status, escrow: null, milestones });

    expect(describeUnfundedAgreement(agreement, buildTextContext()).title).toBe(expectedTitle);
  });
});
