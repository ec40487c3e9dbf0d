export const LAST_TRANSACTION_INDEX = 2 ** 20 - 1;
const LAST_OPERATION_INDEX = 2 ** 12 - 1;
const LAST_EVENT_INDEX = 2 ** 32 - 1;

export const EVENT_ID_PATTERN = /^\d{19}-\d{10}$/;

/** Returns an event id, which is also a cursor. Ids have a fixed width, so they sort as strings. */
export function formatEventId(
  ledger: number,
  transactionIndex: number,
  operationIndex: number,
  eventIndex: number,
): string {
  const position = (BigInt(ledger) << 32n) | (BigInt(transactionIndex) << 12n) | BigInt(operationIndex);
  return `${String(position).padStart(19, '0')}-${String(eventIndex).padStart(10, '0')}`;
}

export function formatLedgerEndCursor(ledger: number): string {
  return formatEventId(ledger, LAST_TRANSACTION_INDEX, LAST_OPERATION_INDEX, LAST_EVENT_INDEX);
}

export function getCursorLedger(cursor: string): number {
  return Number(BigInt(cursor.slice(0, 19)) >> 32n);
}
