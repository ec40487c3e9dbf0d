import { z } from 'zod';
import { amountSchema, assetIdSchema, publicKeySchema } from './common.ts';

const balanceSchema = z.object({
  assetId: assetIdSchema,
  balance: amountSchema,
  /** The minimum balance, for XLM, plus selling liabilities. */
  reserved: amountSchema,
  available: amountSchema,
  /** False when the issuer has frozen the balance or has not approved it. */
  isAuthorized: z.boolean(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const accountSchema = z.object({
  publicKey: publicKeySchema,
  /** Whether the account exists on the network. */
  isActive: z.boolean(),
  /** XLM and each configured asset with a trustline, offered or not. Empty for an inactive account. */
  balances: z.array(balanceSchema),
  /** The assets for which the `activate` intent is available at the operator's cost. */
  sponsoredAssetIds: z.array(assetIdSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const destinationStatusSchema = z.object({
  isActive: z.boolean(),
  /** SEP-29. Always false for an M address. */
  requiresMemo: z.boolean(),
  receivableAssetIds: z.array(assetIdSchema),
});
export type DestinationStatus = z.infer<typeof destinationStatusSchema>;
