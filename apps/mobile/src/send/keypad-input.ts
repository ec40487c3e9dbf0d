import { DECIMAL_PATTERN, MAX_AMOUNT, toStroops } from '@tramo/domain';

import type { Formatter } from '../utils/formatter';

function completeDecimal(text: string): string {
  return text.replace(/\.$/, '') || '0';
}

export function parseKeypadText(text: string): bigint {
  return toStroops(completeDecimal(text));
}

/** Returns `text` after a digit or decimal key, or null if the result would not be a valid amount. */
export function appendKey(text: string, key: string): string | null {
  if (!/^\d$/.test(key)) return text.includes('.') ? null : `${text || '0'}.`;
  const nextText = text === '0' ? key : text + key;
  return DECIMAL_PATTERN.test(nextText) && toStroops(nextText) <= MAX_AMOUNT ? nextText : null;
}

/** Localizes `text` and keeps a trailing separator or zeros, which show what has been typed. */
export function formatKeypadText(text: string, format: Formatter): string {
  const [integerDigits, fractionDigits] = text.split('.');
  const integerText = format.formatAmount(integerDigits || '0');
  if (fractionDigits === undefined) return integerText;
  const fractionText = fractionDigits.replace(/\d/g, (digit) => format.formatNumber(Number(digit)));
  return integerText + format.decimalSeparator + fractionText;
}
