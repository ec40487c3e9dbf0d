import { describe, expect, it } from 'vitest';
import { getRetryDelayMs } from './retry-policy.ts';

describe('getRetryDelayMs', () => {
  it('doubles with each attempt', () => {
    expect([1, 2, 3].map((attemptCount) => getRetryDelayMs(attemptCount, 'networkFailure'))).toEqual([
      1_000, 2_000, 4_000,
    ]);
  });

  it.each([
    ['trustlineMissing', 60_000],
    ['networkFailure', 900_000],
  ] as const)('caps the delay for %s at %i ms', (problem, expectedDelayMs) => {
    expect(getRetryDelayMs(100_000, problem)).toBe(expectedDelayMs);
  });
});
