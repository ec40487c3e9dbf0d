import { InputError, parseAmountInput } from '@tramo/domain';

export type AmountField = { amount: bigint; error: null } | { amount: null; error: string };

export function readAmountField(text: string, locale: string): AmountField {
  try {
    return { amount: parseAmountInput(text, locale), error: null };
  } catch (error) {
    if (error instanceof InputError) return { amount: null, error: error.message };
    throw error;
  }
}
