import { z } from 'zod';
import {
  amountSchema,
  assetIdSchema,
  createPageSchema,
  hashSchema,
  idSchema,
  instantSchema,
  publicKeySchema,
} from './common.ts';
import { payoutProblemSchema } from './milestone.ts';

export const adminSessionSchema = z.object({ email: z.string() });
export type AdminSession = z.infer<typeof adminSessionSchema>;

const auditActionSchema = z.enum([
  'session.created',
  'session.revoked',
  'decision.codeRequested',
  'decision.submitted',
  'asset.created',
  'asset.updated',
  'asset.deleted',
  'asset.setupRequested',
  'rule.updated',
  'partner.created',
  'partner.updated',
  'partner.deleted',
  'rates.updated',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean(), z.array(z.string()), z.null()]),
);
export type AuditValues = z.infer<typeof auditValuesSchema>;

const auditEntrySchema = z.object({
  id: z.string(),
  /** An administrator's email, or "operator-api" for a request with OPERATOR_API_TOKEN. */
  actor: z.string(),
  action: auditActionSchema,
  /** The id of the milestone, asset, feature or partner. */
  targetId: z.string().nullable(),
  targetName: z.string().nullable(),
  oldValues: auditValuesSchema,
  newValues: auditValuesSchema,
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema);
export type AuditPage = z.infer<typeof auditPageSchema>;

const failingPayoutSchema = z.object({
  milestoneId: idSchema,
  milestoneIndex: z.int(),
  agreementTitle: z.string(),
  assetId: assetIdSchema,
  amount: amountSchema,
  problem: payoutProblemSchema,
  attemptCount: z.int(),
});
export type FailingPayout = z.infer<typeof failingPayoutSchema>;

const networkHealthSchema = z.object({
  latestLedger: z.int(),
  indexerLagLedgers: z.int(),
  /** XLM above the reserve. */
  feeAccountBalance: amountSchema,
  /** 0 when the escrow code is archived or missing. */
  codeTtlLedgers: z.int(),
});
export type NetworkHealth = z.infer<typeof networkHealthSchema>;

export const operationsReportSchema = z.object({
  /** null while the RPC server does not answer. */
  network: networkHealthSchema.nullable(),
  networkPassphrase: z.string(),
  feeAccount: publicKeySchema,
  arbiterAccount: publicKeySchema,
  escrowWasmHash: hashSchema,
  /** The most XLM that sponsorship and covered fees may use in a day. */
  dailyBudget: amountSchema,
  pendingTransactionCount: z.int(),
  failingPayoutCount: z.int(),
  /** At most 100, with the most attempts first. */
  failingPayouts: z.array(failingPayoutSchema),
});
export type OperationsReport = z.infer<typeof operationsReportSchema>;
