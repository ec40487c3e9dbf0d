import { STROOPS_PER_UNIT, toStroops } from '@tramo/domain';

const STROOPS_PER_CENT = STROOPS_PER_UNIT / 100n;
const SIGNIFICANT_FEE_DIGIT_COUNT = 2;

/** Rounds `amount` down to two decimals for a summary. An amount below 1 keeps every digit. */
export function truncateAmount(amount: bigint | string): bigint {
  const stroops = typeof amount === 'string' ? toStroops(amount) : amount;
  return stroops < STROOPS_PER_UNIT ? stroops : stroops - (stroops % STROOPS_PER_CENT);
}

/** Rounds `maxFee` up to two significant digits, so that it is readable and still an upper bound. */
export function roundUpFee(maxFee: bigint): bigint {
  const droppedDigitCount = Math.max(0, maxFee.toString().length - SIGNIFICANT_FEE_DIGIT_COUNT);
  const step = BigInt(10 ** droppedDigitCount);
  return ((maxFee + step - 1n) / step) * step;
}
