import { MAX_AMOUNT, sumAmounts, toStroops } from './amount.ts';
import { findTextError, TEXT_RULES } from './text.ts';
import { addDays, type Instant, toEpochSeconds } from './time.ts';

export const MAX_MILESTONE_COUNT = 20;
export const MIN_REVIEW_DAYS = 1;
export const MAX_REVIEW_DAYS = 30;
/** An undelivered milestone stays locked until its deadline, so a mistyped year must not pass. */
const MAX_DEADLINE_YEARS = 5;

/** User-facing errors by field path, such as "milestones.1.deadline". Empty when the input is valid. */
export type FieldErrors = Record<string, string>;

export interface MilestoneTerms {
  title: string;
  deliverables: string;
  amount: string;
  deadline: Instant;
}

interface DraftTerms {
  title: string;
  reviewDays: number;
  milestones: readonly MilestoneTerms[];
}

export function calculateTotal(milestones: readonly { amount: string }[]): bigint {
  return sumAmounts(milestones.map((milestone) => toStroops(milestone.amount)));
}

export function getLatestDeadline(now: Instant): Date {
  return addDays(now, MAX_DEADLINE_YEARS * 366);
}

/** Several milestones may share a deadline, because a deadline is a whole day. */
function findDeadlineError(
  deadline: Instant,
  previousDeadline: Instant | undefined,
  now: Instant,
): string | null {
  const deadlineSeconds = toEpochSeconds(deadline);
  if (deadlineSeconds <= toEpochSeconds(now)) return 'Choose a deadline in the future.';
  if (deadlineSeconds > toEpochSeconds(getLatestDeadline(now))) {
    return `Choose a deadline within ${MAX_DEADLINE_YEARS} years.`;
  }
  if (previousDeadline !== undefined && deadlineSeconds < toEpochSeconds(previousDeadline)) {
    return 'This deadline is before the previous milestone’s.';
  }
  return null;
}

function findReviewDaysError(reviewDays: number): string | null {
  const isValid =
    Number.isInteger(reviewDays) && reviewDays >= MIN_REVIEW_DAYS && reviewDays <= MAX_REVIEW_DAYS;
  return isValid ? null : `Choose a review period of ${MIN_REVIEW_DAYS} to ${MAX_REVIEW_DAYS} days.`;
}

function findMilestoneListError(milestones: readonly MilestoneTerms[]): string | null {
  if (milestones.length === 0) return 'Add at least one milestone.';
  if (milestones.length > MAX_MILESTONE_COUNT) return `Use at most ${MAX_MILESTONE_COUNT} milestones.`;
  return calculateTotal(milestones) > MAX_AMOUNT ? 'The total is larger than the network allows.' : null;
}

/** Validates an agreement's terms against network time `now`. The form and the server both call it. */
export function validateTerms(terms: DraftTerms, now: Instant): FieldErrors {
  const errors: FieldErrors = {};
  const recordError = (path: string, message: string | null): void => {
    if (message !== null) errors[path] = message;
  };

  recordError('title', findTextError(terms.title, TEXT_RULES.agreementTitle));
  recordError('reviewDays', findReviewDaysError(terms.reviewDays));
  recordError('milestones', findMilestoneListError(terms.milestones));
  terms.milestones.forEach(({ title, deliverables, amount, deadline }, index) => {
    const path = `milestones.${index}`;
    recordError(`${path}.title`, findTextError(title, TEXT_RULES.milestoneTitle));
    recordError(`${path}.deliverables`, findTextError(deliverables, TEXT_RULES.deliverables));
    recordError(`${path}.amount`, toStroops(amount) > 0n ? null : 'Enter an amount greater than 0.');
    recordError(`${path}.deadline`, findDeadlineError(deadline, terms.milestones[index - 1]?.deadline, now));
  });
  return errors;
}
