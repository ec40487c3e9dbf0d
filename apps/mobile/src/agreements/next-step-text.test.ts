import type { NextStep } from '@tramo/domain';
import { buildTextContext } from '../../test/agreement-fixtures';
import { describeNextStep } from './next-step-text';

const REVIEW_STEP: NextStep = { kind: 'review', actor: 'client', dueAt: new Date('2027-01-10T16:00:00Z') };

it.each([
  ['client', '2 d 4 h left to review'],
  ['provider', 'The client has 2 d 4 h to review'],
] as const)('tells the %s who reviews and for how long', (role, expectedTitle) => {
  expect(describeNextStep(REVIEW_STEP, buildTextContext({ role })).title).toBe(expectedTitle);
});

it.each([
  [true, /^Releases automatically/],
  [false, /^Released only on approval/],
])('states what follows the review when autoRelease is %s', (autoRelease, expectedDetail) => {
  expect(describeNextStep(REVIEW_STEP, buildTextContext({ autoRelease })).detail).toMatch(expectedDetail);
});
