import { appendFileSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { EntryChange } from './entry-store.ts';
import type { LedgerRecord } from './history.ts';

export interface JournalRecord {
  ledger: LedgerRecord;
  changes: EntryChange[];
  clockOffsetSeconds: number;
}

/**
 * Appends one JSON line. Empty ledgers are written too, so that after a crash the network never
 * closes a sequence number that a client has already seen.
 */
export function appendToJournal(file: string, record: JournalRecord): void {
  appendFileSync(file, formatLine(record));
}

/** Returns the records to replay, and rewrites the file without the empty ledgers before the latest. */
export function loadJournal(file: string): JournalRecord[] {
  mkdirSync(dirname(file), { recursive: true });
  if (!existsSync(file)) return [];
  // Text after the last line break is a write that a crash interrupted.
  const lines = readFileSync(file, 'utf8').split('\n').slice(0, -1);
  const records = lines
    .map((line) => JSON.parse(line) as JournalRecord)
    .filter((record, index) => record.changes.length > 0 || index === lines.length - 1);
  writeFileSync(`${file}.tmp`, records.map(formatLine).join(''));
  renameSync(`${file}.tmp`, file);
  return records;
}

function formatLine(record: JournalRecord): string {
  return `${JSON.stringify(record)}\n`;
}
