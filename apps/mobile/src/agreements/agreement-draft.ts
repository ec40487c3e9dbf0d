import { toDecimal, toEpochMs, toStroops, validateTerms, type FieldErrors, type Role } from '@tramo/domain';
import type { Agreement, AgreementInput } from '@tramo/domain/schemas';
import { readAmountField } from '../utils/amount-field';
import { getViewerSide } from './parties';

export interface MilestoneDraft {
  title: string;
  deliverables: string;
  /** As typed, in the device locale. */
  amountText: string;
  deadline: string | null;
}

export interface AgreementDraft {
  role: Role;
  title: string;
  assetId: string | null;
  reviewDays: number;
  autoRelease: boolean;
  milestones: MilestoneDraft[];
}

/** A draft whose asset and features are all offered to the user. */
export type OfferedDraft = AgreementDraft & { assetId: string };

export const EMPTY_MILESTONE: MilestoneDraft = {
  title: '',
  deliverables: '',
  amountText: '',
  deadline: null,
};

export const EMPTY_DRAFT: AgreementDraft = {
  role: 'client',
  title: '',
  assetId: null,
  reviewDays: 3,
  autoRelease: true,
  milestones: [EMPTY_MILESTONE],
};

export function hasMilestoneText({ title, deliverables, amountText }: MilestoneDraft): boolean {
  return Boolean(title || deliverables || amountText);
}

export function hasDraftText(draft: AgreementDraft): boolean {
  return draft.title !== '' || draft.milestones.some(hasMilestoneText);
}

/** Converts `draft` to a request. `input` is valid only if `errors` is empty. */
export function parseDraft(
  draft: OfferedDraft,
  locale: string,
  now: Date,
): { input: AgreementInput; errors: FieldErrors } {
  const parseErrors: FieldErrors = {};
  const milestones = draft.milestones.map(({ title, deliverables, amountText, deadline }, index) => {
    const { amount, error } = readAmountField(amountText, locale);
    if (error) parseErrors[`milestones.${index}.amount`] = error;
    if (!deadline) parseErrors[`milestones.${index}.deadline`] = 'Choose a deadline.';
    return { title, deliverables, amount: toDecimal(amount ?? 0n), deadline: deadline ?? now.toISOString() };
  });
  const input = { ...draft, milestones };
  return { input, errors: { ...validateTerms(input, now), ...parseErrors } };
}

export function hasMilestoneError(errors: FieldErrors, milestoneIndex: number): boolean {
  return Object.keys(errors).some((path) => path.startsWith(`milestones.${milestoneIndex}.`));
}

/** Points to the first invalid field, which can be off screen. Returns undefined if `errors` is empty. */
export function describeFirstError(errors: FieldErrors): string | undefined {
  const [path = '', message] = Object.entries(errors)[0] ?? [];
  const [, index, field] = path.split('.');
  return field ? `Check the ${field} of milestone ${Number(index) + 1}.` : message;
}

/** Copies the terms of `agreement`, without the deadlines that have passed. */
export function copyToDraft(agreement: Agreement, decimalSeparator: string, now: Date): AgreementDraft {
  const { title, assetId, reviewDays, autoRelease } = agreement;
  const milestones = agreement.milestones.map((milestone) => ({
    title: milestone.title,
    deliverables: milestone.deliverables,
    amountText: toDecimal(toStroops(milestone.amount)).replace('.', decimalSeparator),
    deadline: toEpochMs(milestone.deadline) > now.getTime() ? milestone.deadline : null,
  }));
  return { role: getViewerSide(agreement), title, assetId, reviewDays, autoRelease, milestones };
}
