import { z } from 'zod';
import {
  amountSchema,
  assetIdSchema,
  feeRateSchema,
  hashSchema,
  idSchema,
  positiveAmountSchema,
  publicKeySchema,
} from './common.ts';

/** Checks the shape only; @tramo/stellar checks the 28-byte and uint64 limits. */
const memoSchema = z.object({ type: z.enum(['text', 'id']), value: z.string().min(1).max(100) });
export type Memo = z.infer<typeof memoSchema>;

export const sendIntentSchema = z.object({
  type: z.literal('send'),
  /** A G or M address. */
  destination: z.string().max(100),
  assetId: assetIdSchema,
  amount: positiveAmountSchema,
  memo: memoSchema.nullable().default(null),
  /** Moves the whole available balance with no operator fee. Allowed only where an ordinary send is not offered. */
  isMoveOut: z.boolean().default(false),
});
export type SendIntent = z.infer<typeof sendIntentSchema>;

export const intentSchema = z.discriminatedUnion('type', [
  sendIntentSchema,
  z.object({ type: z.literal('addAsset'), assetId: assetIdSchema }),
  z.object({ type: z.literal('activate'), assetId: assetIdSchema }),
  z.object({ type: z.literal('fund'), agreementId: idSchema }),
  z.object({ type: z.enum(['approve', 'release', 'refund', 'reclaim']), milestoneId: idSchema }),
]);
export type Intent = z.infer<typeof intentSchema>;

const feeQuoteSchema = z.object({
  /** The maximum that the user pays, in XLM; "0" when the operator pays. */
  networkFee: amountSchema,
  operatorFeePct: feeRateSchema,
  operatorFee: amountSchema,
  /** What leaves the user's balance of the asset. Includes `networkFee` only for XLM. */
  total: amountSchema,
});
export type FeeQuote = z.infer<typeof feeQuoteSchema>;

export const feeQuoteQuerySchema = z.object({
  assetId: assetIdSchema,
  amount: amountSchema.default('0'),
  isMoveOut: z.stringbool().default(false),
});
export type FeeQuoteQuery = z.infer<typeof feeQuoteQuerySchema>;

export const sendQuoteSchema = feeQuoteSchema.extend({
  /** The largest amount that the caller can send, after the reserve and all fees. */
  maxAmount: amountSchema,
});
export type SendQuote = z.infer<typeof sendQuoteSchema>;

/** The network parameters that the app combines with the operations that it builds itself. */
const transactionParametersSchema = z.object({
  /** The user's account, except for `activate`, whose source is a channel account. */
  source: publicKeySchema,
  sequence: z.string(),
  /** The envelope's fee field, in stroops. */
  fee: z.string(),
  /** The upper time bound, in Unix seconds. */
  expiresAt: z.int(),
  /** SorobanTransactionData as base64 XDR; null for a classic transaction. */
  sorobanData: z.string().nullable(),
});
export type TransactionParameters = z.infer<typeof transactionParametersSchema>;

export const preparedTransactionSchema = z.object({
  /** The hash of the transaction that the app is expected to build. */
  hash: hashSchema,
  quote: feeQuoteSchema,
  parameters: transactionParametersSchema,
  /** Whether a `send` creates the destination account, or an `activate` the user's own. */
  createsAccount: z.boolean(),
});
export type PreparedTransaction = z.infer<typeof preparedTransactionSchema>;

export const submissionSchema = z.object({ envelopeXdr: z.base64().min(1).max(50_000) });
export type Submission = z.infer<typeof submissionSchema>;

export const transactionStatusSchema = z.object({
  hash: hashSchema,
  status: z.enum(['pending', 'confirmed', 'failed']),
  /** Set when `status` is "failed". `message` says what happened to the money and what to do next. */
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type TransactionStatus = z.infer<typeof transactionStatusSchema>;
