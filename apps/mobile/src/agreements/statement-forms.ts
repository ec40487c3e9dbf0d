import { MAX_DELIVERY_FILE_COUNT, MAX_DISPUTE_FILE_COUNT, TEXT_RULES, type TextRule } from '@tramo/domain';
import type { PartyAction } from './milestone-controls';
import type { StatementKind } from './statement-draft';

interface StatementFormConfig {
  action: Extract<PartyAction, 'recordDelivery' | 'openDispute' | 'addStatement'>;
  title: string;
  describePurpose: (terms: { amount: string; reviewPeriod: string }) => string;
  fieldLabel: string;
  placeholder: string;
  textRule: TextRule;
  maxFileCount: number;
  submitLabel: string;
  /** Displayed once `action` is no longer available. */
  closedReason: string;
}

export const STATEMENT_FORMS: Record<StatementKind, StatementFormConfig> = {
  delivery: {
    action: 'recordDelivery',
    title: 'Record delivery',
    describePurpose: ({ reviewPeriod }) =>
      `The client then has ${reviewPeriod} to review it. You can’t edit this afterwards.`,
    fieldLabel: 'What did you deliver?',
    placeholder: 'Describe the work and where to find it',
    textRule: TEXT_RULES.deliveryNote,
    maxFileCount: MAX_DELIVERY_FILE_COUNT,
    submitLabel: 'Continue',
    closedReason: 'A delivery can’t be recorded for this milestone now.',
  },
  dispute: {
    action: 'openDispute',
    title: 'Open a dispute',
    describePurpose: ({ amount }) => `${amount} stays locked while an administrator reviews both sides.`,
    fieldLabel: 'What went wrong?',
    placeholder: 'Compare what was agreed with what happened',
    textRule: TEXT_RULES.disputeReason,
    maxFileCount: MAX_DISPUTE_FILE_COUNT,
    submitLabel: 'Continue',
    closedReason: 'A dispute can be opened only once, during the review period.',
  },
  statement: {
    action: 'addStatement',
    title: 'Add a statement',
    describePurpose: () => 'The administrator and the other party both see it. You can’t edit it afterwards.',
    fieldLabel: 'Your statement',
    placeholder: 'Add facts that help the administrator decide',
    textRule: TEXT_RULES.statement,
    maxFileCount: MAX_DISPUTE_FILE_COUNT,
    submitLabel: 'Send statement',
    closedReason: 'This milestone has no open dispute.',
  },
};
