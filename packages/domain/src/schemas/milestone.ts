import { z } from 'zod';
import { MILESTONE_ACTIONS } from '../actions.ts';
import { MILESTONE_STATUSES, ROLES } from '../agreement-status.ts';
import { EVIDENCE_MIME_TYPES, MAX_DELIVERY_FILE_COUNT, MAX_DISPUTE_FILE_COUNT } from '../evidence.ts';
import { TEXT_RULES } from '../text.ts';
import { amountSchema, createTextSchema, hashSchema, idSchema, instantSchema } from './common.ts';

export const evidenceSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  /** A path on the API, which needs the bearer token. */
  fileUrl: z.string(),
  mime: z.enum(EVIDENCE_MIME_TYPES),
  sizeBytes: z.int(),
  /** Of the stored bytes, after metadata removal. */
  sha256: hashSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** Text with files: a delivery note, a dispute's reason, or a later statement in a dispute. */
const statementSchema = z.object({
  id: idSchema,
  authorRole: z.enum(ROLES),
  text: z.string(),
  evidence: z.array(evidenceSchema),
  createdAt: instantSchema,
});
export type Statement = z.infer<typeof statementSchema>;

const disputeStatusSchema = z.enum(['Open', 'ResolvedRelease', 'ResolvedRefund']);
export type DisputeStatus = z.infer<typeof disputeStatusSchema>;

const disputeSchema = z.object({
  id: idSchema,
  status: disputeStatusSchema,
  /** null when an administrator decided an overdue review that neither party disputed, or the event was lost. */
  openedBy: z.enum(ROLES).nullable(),
  openedAt: instantSchema,
  /** Oldest first, starting with the reason. A dispute opened outside Tramo starts with none. */
  statements: z.array(statementSchema),
  /** null unless an administrator's decision closed the dispute. */
  adminNote: z.string().nullable(),
  resolvedAt: instantSchema.nullable(),
  /** The transaction that closed the dispute. */
  txHash: hashSchema.nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;

/** Why a due payout cannot reach its recipient yet. */
export const payoutProblemSchema = z.enum([
  'accountMissing',
  'trustlineMissing',
  'trustlineFull',
  'recipientFrozen',
  'escrowFrozen',
  'networkFailure',
]);
export type PayoutProblem = z.infer<typeof payoutProblemSchema>;

const milestoneActionSchema = z.enum(MILESTONE_ACTIONS);
const settlementActionSchema = milestoneActionSchema.exclude(['recordDelivery', 'openDispute']);
export type SettlementAction = z.infer<typeof settlementActionSchema>;

export const milestoneSchema = z.object({
  id: idSchema,
  index: z.int(),
  title: z.string(),
  deliverables: z.string(),
  amount: amountSchema,
  deadline: instantSchema,
  status: z.enum(MILESTONE_STATUSES),
  /** The action of a submitted transaction that is not yet reflected in `status`. */
  pendingAction: milestoneActionSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
  reviewEndsAt: instantSchema.nullable(),
  /** null before delivery, and for a delivery recorded outside Tramo. */
  delivery: statementSchema.nullable(),
  dispute: disputeSchema.nullable(),
  /** The party who has yet to add a statement to the other's open dispute. */
  disputeRespondent: z.enum(ROLES).nullable(),
  payoutProblem: payoutProblemSchema.nullable(),
  /** The party whose payout has `payoutProblem`. */
  payoutRecipient: z.enum(ROLES).nullable(),
  settledAt: instantSchema.nullable(),
  /** null while unsettled, and when the event was lost to RPC retention. */
  settledBy: settlementActionSchema.nullable(),
  /** The transaction that released or refunded the milestone. */
  releaseTxHash: hashSchema.nullable(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

function createEvidenceIdsSchema(maxFileCount: number): z.ZodDefault<z.ZodArray<typeof idSchema>> {
  return z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .max(maxFileCount, `Attach at most ${maxFileCount} files.`)
    .default([]);
}

export const deliveryInputSchema = z.object({
  note: createTextSchema(TEXT_RULES.deliveryNote),
  evidenceIds: createEvidenceIdsSchema(MAX_DELIVERY_FILE_COUNT),
});
export type DeliveryInput = z.infer<typeof deliveryInputSchema>;

export const disputeInputSchema = z.object({
  reason: createTextSchema(TEXT_RULES.disputeReason),
  evidenceIds: createEvidenceIdsSchema(MAX_DISPUTE_FILE_COUNT),
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

export const statementInputSchema = z.object({
  text: createTextSchema(TEXT_RULES.statement),
  evidenceIds: createEvidenceIdsSchema(MAX_DISPUTE_FILE_COUNT),
});
export type StatementInput = z.infer<typeof statementInputSchema>;
