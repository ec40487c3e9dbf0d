import { STROOPS_PER_UNIT, toStroops } from '@tramo/domain';

const STROOPS_PER_CENT = STROOPS_PER_UNIT / 100n;

/** Rounds `amount` down to two decimals for a summary. An amount below 1 keeps every digit. */
export function truncateAmount(amount: string): bigint {
  const stroops = toStroops(amount);
  return stroops < STROOPS_PER_UNIT ? stroops : stroops - (stroops % STROOPS_PER_CENT);
}
