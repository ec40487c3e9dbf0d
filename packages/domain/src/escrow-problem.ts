import type { Escrow } from './schemas/index.ts';

/** True while no milestone can be released or refunded. An unverified contract can still be settled. */
export function arePayoutsBlocked(problem: Escrow['problem']): boolean {
  return problem === 'frozen' || problem === 'shortfall';
}
