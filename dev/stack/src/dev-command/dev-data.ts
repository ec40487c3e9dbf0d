import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dropDatabase, hasDatabase } from '../database.ts';
import { resolveProjectPath } from '../paths.ts';

const DATA_DIRECTORY = resolveProjectPath('.data/dev');
/** Written last, so an interrupted first start is repeated. */
const SETUP_MARKER_FILE = join(DATA_DIRECTORY, 'setup-complete');

export const LEDGER_FILE = join(DATA_DIRECTORY, 'ledger.jsonl');
/** Each checkout has its own ledger, and therefore its own database. */
export const DEV_DATABASE_NAME = `tramo_dev_${hash('sha256', DATA_DIRECTORY).slice(0, 8)}`;

/** The ledger and the database are usable only together. */
export async function hasDevData(): Promise<boolean> {
  return (await hasDatabase(DEV_DATABASE_NAME)) && existsSync(SETUP_MARKER_FILE);
}

export async function resetDevData(): Promise<void> {
  await dropDatabase(DEV_DATABASE_NAME);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });
}

export function markSetupComplete(): Promise<void> {
  return writeFile(SETUP_MARKER_FILE, '');
}
