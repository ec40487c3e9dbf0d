import { z } from 'zod';
import { AGREEMENT_STATUSES, ROLES } from '../agreement-status.ts';
import { TEXT_RULES } from '../text.ts';
import {
  amountSchema,
  assetIdSchema,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  feeRateSchema,
  hashSchema,
  idSchema,
  instantSchema,
  publicKeySchema,
} from './common.ts';
import { milestoneSchema } from './milestone.ts';

const roleSchema = z.enum(ROLES);

/** The request's shape. `validateTerms` checks counts, ranges and deadlines against network time. */
export const agreementInputSchema = z.object({
  /** Chosen by the app, so that repeating the request after a lost response creates one agreement. */
  id: idSchema.optional(),
  /** The creator's role. */
  role: roleSchema,
  title: createTextSchema(TEXT_RULES.agreementTitle),
  assetId: assetIdSchema,
  reviewDays: z.number(),
  autoRelease: z.boolean(),
  milestones: z.array(
    z.object({
      title: createTextSchema(TEXT_RULES.milestoneTitle),
      deliverables: createTextSchema(TEXT_RULES.deliverables),
      amount: amountSchema,
      deadline: instantSchema,
    }),
  ),
});
export type AgreementInput = z.infer<typeof agreementInputSchema>;

/** The share code proves that the caller holds the link; the agreement's id alone grants nothing. */
export const acceptanceSchema = z.object({ shareCode: z.string() });
export type Acceptance = z.infer<typeof acceptanceSchema>;

const partySchema = z.object({
  publicKey: publicKeySchema,
  displayName: z.string().nullable(),
  /** The verified email; null until the agreement is accepted. */
  email: z.string().nullable(),
});
export type Party = z.infer<typeof partySchema>;

const agreementEventTypeSchema = z.enum([
  'created',
  'accepted',
  'cancelled',
  'expired',
  'funded',
  'delivered',
  'disputed',
  'approved',
  'autoReleased',
  'resolvedRelease',
  'resolvedRefund',
  'refunded',
  'reclaimed',
  'completed',
]);
export type AgreementEventType = z.infer<typeof agreementEventTypeSchema>;

const agreementEventSchema = z.object({
  id: z.string(),
  type: agreementEventTypeSchema,
  actorRole: roleSchema.nullable(),
  milestoneIndex: z.int().nullable(),
  txHash: hashSchema.nullable(),
  at: instantSchema,
});
export type AgreementEvent = z.infer<typeof agreementEventSchema>;

const escrowSchema = z.object({
  fundedAt: instantSchema,
  /** null for an unverified deposit. */
  fundingTxHash: hashSchema.nullable(),
  /** The contract's balance on the network. */
  balance: amountSchema,
  /** Set when the issuer froze or clawed back the balance, or the deposit's transaction could not be checked. */
  problem: z.enum(['frozen', 'shortfall', 'unverified']).nullable(),
});
export type Escrow = z.infer<typeof escrowSchema>;

export const agreementSchema = z.object({
  id: idSchema,
  shareCode: z.string(),
  shareUrl: z.string(),
  title: z.string(),
  status: z.enum(AGREEMENT_STATUSES),
  /** The only input of the "Funds protected" badge: confirmed, authorized and covering every unpaid milestone. */
  isProtected: z.boolean(),
  creatorRole: roleSchema,
  /** null for the holder of a Draft's link. */
  viewerRole: roleSchema.nullable(),
  client: partySchema.nullable(),
  provider: partySchema.nullable(),
  assetId: assetIdSchema,
  total: amountSchema,
  operatorFeeRate: feeRateSchema,
  reviewDays: z.int(),
  autoRelease: z.boolean(),
  /** The contract's address; null until the deposit is confirmed. */
  contractId: z.string().nullable(),
  escrow: escrowSchema.nullable(),
  createdAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
  milestones: z.array(milestoneSchema),
  /** Oldest first. */
  events: z.array(agreementEventSchema),
});
export type Agreement = z.infer<typeof agreementSchema>;

const agreementSummarySchema = agreementSchema
  .pick({
    id: true,
    title: true,
    status: true,
    isProtected: true,
    creatorRole: true,
    assetId: true,
    total: true,
    autoRelease: true,
    createdAt: true,
  })
  .extend({
    viewerRole: roleSchema,
    counterparty: partySchema.omit({ email: true }).nullable(),
    milestones: z.array(
      milestoneSchema.pick({
        amount: true,
        status: true,
        deadline: true,
        reviewEndsAt: true,
        disputeRespondent: true,
      }),
    ),
  });
export type AgreementSummary = z.infer<typeof agreementSummarySchema>;

export const agreementListQuerySchema = cursorQuerySchema.extend({
  filter: z.enum(['active', 'awaiting', 'closed']).default('active'),
});
export type AgreementListQuery = z.infer<typeof agreementListQuerySchema>;
export type AgreementFilter = AgreementListQuery['filter'];

export const agreementPageSchema = createPageSchema(agreementSummarySchema);
export type AgreementPage = z.infer<typeof agreementPageSchema>;

export const agreementOverviewSchema = z.object({
  /** The unsettled amounts of protected agreements, by asset and by the viewer's role. */
  heldAmounts: z.array(z.object({ assetId: assetIdSchema, role: roleSchema, amount: amountSchema })),
  protectedCount: z.int(),
  awaitingCount: z.int(),
  /** The three most urgent agreements that await the viewer. */
  awaiting: z.array(agreementSummarySchema),
});
export type AgreementOverview = z.infer<typeof agreementOverviewSchema>;
