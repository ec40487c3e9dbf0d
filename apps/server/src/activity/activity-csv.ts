import { getAssetCode, getAssetIssuer } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import { stringify } from 'csv-stringify/sync';

const KIND_LABELS: Record<ActivityItem['kind'], string> = {
  sent: 'Sent',
  received: 'Received',
  funded: 'Agreement funded',
  released: 'Milestone released',
  refunded: 'Milestone refunded',
  clawedBack: 'Taken back by the issuer',
};

const COLUMNS: Record<string, (item: ActivityItem) => string | number | null | undefined> = {
  'Date (UTC)': (item) => item.at,
  Type: (item) => KIND_LABELS[item.kind],
  Direction: (item) => item.direction,
  Amount: (item) => item.amount,
  Asset: (item) => getAssetCode(item.assetId),
  'Asset issuer': (item) => getAssetIssuer(item.assetId),
  'Tramo fee': (item) => item.operatorFee,
  'Network fee (XLM)': (item) => item.networkFee,
  Counterparty: (item) => item.counterparty,
  Memo: (item) => item.memo,
  Agreement: (item) => item.agreement?.title,
  Milestone: ({ agreement }) =>
    typeof agreement?.milestoneIndex === 'number' ? agreement.milestoneIndex + 1 : null,
  'Transaction hash': (item) => item.txHash,
};

// Anyone can put a spreadsheet formula in a memo. Quoting every text also keeps it in one cell where
// the spreadsheet's separator is a semicolon or a tab.
const CSV_OPTIONS = { escape_formulas: true, quoted_string: true, record_delimiter: 'windows' } as const;

/** Yields one chunk per page. The header waits for the first page, so that a failed query can still be a 500. */
export async function* generateCsvChunks(pages: AsyncIterable<ActivityItem[]>): AsyncGenerator<string> {
  const columns = Object.keys(COLUMNS);
  let isFirstPage = true;
  for await (const items of pages) {
    const records = items.map((item) => Object.values(COLUMNS).map((getCell) => getCell(item)));
    // Excel reads the file as UTF-8 only if it starts with a byte order mark.
    yield stringify(records, { ...CSV_OPTIONS, columns, header: isFirstPage, bom: isFirstPage });
    isFirstPage = false;
  }
}
