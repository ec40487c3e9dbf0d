import { z } from 'zod';
import {
  amountSchema,
  assetIdSchema,
  createPageSchema,
  cursorQuerySchema,
  hashSchema,
  idSchema,
  instantSchema,
} from './common.ts';

export const activityItemSchema = z.object({
  id: z.string(),
  txHash: hashSchema,
  /** "contract" for money that enters or leaves an agreement. */
  type: z.enum(['payment', 'contract']),
  kind: z.enum(['sent', 'received', 'funded', 'released', 'refunded', 'clawedBack']),
  status: z.enum(['pending', 'confirmed']),
  direction: z.enum(['in', 'out']),
  assetId: assetIdSchema,
  /** Excludes the fees. */
  amount: amountSchema,
  /** The other side's address: an account, a contract or the issuer. */
  counterparty: z.string(),
  memo: z.string().nullable(),
  /** The fees that this wallet paid; "0" when it paid none. `networkFee` is in XLM. */
  operatorFee: amountSchema,
  networkFee: amountSchema,
  /** null for a payment, and for a wallet-only session. */
  agreement: z.object({ id: idSchema, title: z.string(), milestoneIndex: z.int().nullable() }).nullable(),
  at: instantSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const activityQuerySchema = cursorQuerySchema.extend({
  filter: z.enum(['all', 'payments', 'agreements']).default('all'),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
export type ActivityFilter = ActivityQuery['filter'];

export const activityPageSchema = createPageSchema(activityItemSchema).extend({
  /** When the key was first registered. Earlier payments are not listed. */
  historyStartsAt: instantSchema,
});
export type ActivityPage = z.infer<typeof activityPageSchema>;
