import { z } from 'zod';
import { TEXT_RULES } from '../text.ts';
import { agreementSchema } from './agreement.ts';
import { oneTimeCodeSchema } from './auth.ts';
import {
  amountSchema,
  assetIdSchema,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  idSchema,
  instantSchema,
} from './common.ts';
import { milestoneSchema } from './milestone.ts';

export const searchQuerySchema = cursorQuerySchema.extend({
  search: createTextSchema({ maxLength: 100, isMultiline: false, requiredMessage: null }).default(''),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const caseQuerySchema = searchQuerySchema.extend({
  queue: z.enum(['open', 'overdue', 'resolved']).default('open'),
});
export type CaseQuery = z.infer<typeof caseQuerySchema>;
export type CaseQueue = CaseQuery['queue'];

const outcomeSchema = z.enum(['Release', 'Refund'], 'Choose Release or Refund.');
export type Outcome = z.infer<typeof outcomeSchema>;

/** A case is a milestone that was disputed, or whose review is overdue. */
const caseSummarySchema = z.object({
  milestoneId: idSchema,
  milestoneIndex: z.int(),
  milestoneTitle: z.string(),
  milestoneStatus: milestoneSchema.shape.status,
  agreementTitle: z.string(),
  assetId: assetIdSchema,
  amount: amountSchema,
  /** When the case entered the requested queue. */
  queuedAt: instantSchema,
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

export const casePageSchema = createPageSchema(caseSummarySchema);
export type CasePage = z.infer<typeof casePageSchema>;

export const caseCountsSchema = z.object({ open: z.int(), overdue: z.int() });
export type CaseCounts = z.infer<typeof caseCountsSchema>;

export const decisionCodeRequestSchema = z.object({ outcome: outcomeSchema });
export type DecisionCodeRequest = z.infer<typeof decisionCodeRequestSchema>;

export const decisionDraftSchema = decisionCodeRequestSchema.extend({
  note: createTextSchema(TEXT_RULES.decisionNote),
});
export type DecisionDraft = z.infer<typeof decisionDraftSchema>;

export const decisionInputSchema = decisionDraftSchema.extend({ code: oneTimeCodeSchema });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

const decisionSchema = z.object({
  /** Differs between attempts. */
  id: z.string(),
  outcome: outcomeSchema,
  note: z.string(),
  adminEmail: z.string(),
  status: z.enum(['Pending', 'Confirmed', 'Failed']),
  failureMessage: z.string().nullable(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const caseDetailSchema = z.object({
  agreement: agreementSchema,
  milestone: milestoneSchema,
  /** The latest attempt. Only a failed one can be replaced. */
  decision: decisionSchema.nullable(),
  /** True when the requesting administrator is a party, and so cannot decide. */
  isParty: z.boolean(),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;

export const statementCheckSchema = z.object({
  statementId: idSchema,
  /** True when its author signed its hash on the network. A later statement in a dispute is not signed. */
  isSigned: z.boolean(),
  /** Whether the stored text and file bytes still produce the signed hash, or the upload hashes if unsigned. */
  isIntact: z.boolean(),
});
export type StatementCheck = z.infer<typeof statementCheckSchema>;
