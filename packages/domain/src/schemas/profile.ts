import { z } from 'zod';
import { TEXT_RULES } from '../text.ts';
import { countrySchema, createTextSchema, currencySchema, idSchema, publicKeySchema } from './common.ts';

const notificationPreferencesSchema = z.object({
  /** Alerts on the phone. */
  alerts: z.boolean(),
  /** Emails about agreement events. A delivery that can auto-release is emailed regardless. */
  updateEmails: z.boolean(),
  /** Emails about a review that is ending or a deadline that is near. */
  reminderEmails: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const profileSchema = z.object({
  publicKey: publicKeySchema,
  /** `userId` and `email` are null for a wallet-only session. */
  userId: idSchema.nullable(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  country: z.string(),
  fiatCurrency: z.string(),
  notificationPreferences: notificationPreferencesSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z
  .strictObject({
    /** null or empty text removes the name. */
    displayName: createTextSchema(TEXT_RULES.displayName).nullable(),
    country: countrySchema,
    fiatCurrency: currencySchema,
    pushToken: z
      .string()
      .regex(/^[!-~]{1,512}$/, 'Expected 1 to 512 printable ASCII characters.')
      .nullable(),
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
