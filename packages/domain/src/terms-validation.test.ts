import { describe, expect, it } from 'vitest';
import { validateTerms } from './index.ts';

const NOW = '2027-01-08T12:00:00Z';
const MILESTONE = {
  title: 'Logo',
  deliverables: 'Three concepts',
  amount: '10',
  deadline: '2027-02-01T23:59:59Z',
};
const TERMS = { title: 'Brand identity', reviewDays: 3, milestones: [MILESTONE] };

describe('validateTerms', () => {
  it.each([
    ['1 review day', { reviewDays: 1 }],
    ['30 review days', { reviewDays: 30 }],
    ['20 milestones with one deadline', { milestones: Array(20).fill(MILESTONE) }],
  ])('accepts %s', (_description, overrides) => {
    expect(validateTerms({ ...TERMS, ...overrides }, NOW)).toEqual({});
  });

  it.each([
    ['an empty title', { title: ' ' }, 'title'],
    ['0 review days', { reviewDays: 0 }, 'reviewDays'],
    ['31 review days', { reviewDays: 31 }, 'reviewDays'],
    ['fractional review days', { reviewDays: 1.5 }, 'reviewDays'],
    ['no milestones', { milestones: [] }, 'milestones'],
    ['21 milestones', { milestones: Array(21).fill(MILESTONE) }, 'milestones'],
    [
      'a total above int64',
      { milestones: [MILESTONE, { ...MILESTONE, amount: '922337203685' }] },
      'milestones',
    ],
    ['a zero amount', { milestones: [{ ...MILESTONE, amount: '0' }] }, 'milestones.0.amount'],
    ['a deadline equal to now', { milestones: [{ ...MILESTONE, deadline: NOW }] }, 'milestones.0.deadline'],
    [
      'a deadline in 45 years',
      { milestones: [{ ...MILESTONE, deadline: '2072-02-01T00:00:00Z' }] },
      'milestones.0.deadline',
    ],
    [
      'descending deadlines',
      { milestones: [MILESTONE, { ...MILESTONE, deadline: '2027-01-31T23:59:59Z' }] },
      'milestones.1.deadline',
    ],
  ])('rejects %s', (_description, overrides, expectedPath) => {
    expect(Object.keys(validateTerms({ ...TERMS, ...overrides }, NOW))).toEqual([expectedPath]);
  });
});
