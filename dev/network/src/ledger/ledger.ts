import type { AppliedTransaction } from '../transactions/apply.ts';
import { buildLedgerRecord } from '../transactions/records.ts';
import { Clock } from './clock.ts';
import { ContractRunner } from './contract-runner.ts';
import { EntryStore } from './entry-store.ts';
import { buildGenesis, getRootAddress } from './genesis.ts';
import { History, type LedgerHeader } from './history.ts';
import { appendToJournal, type JournalRecord, loadJournal } from './journal.ts';

/** Stellar RPC's default: 7 days of 5-second ledgers. */
const DEFAULT_RETENTION_LEDGERS = 120_960;

export interface LedgerOptions {
  passphrase: string;
  /** Keeps the network across restarts. Without it, the network exists only in memory. */
  dataFile?: string;
  retentionLedgers?: number;
  /** Network time minus system time for a new network. Negative starts it in the past. */
  genesisOffsetSeconds?: number;
}

/** The network's state: the closed ledgers, and the open one that transactions change. */
export class Ledger {
  readonly passphrase: string;
  readonly rootAddress: string;
  readonly clock = new Clock();
  readonly history: History;
  readonly contracts: ContractRunner;
  private readonly dataFile: string | undefined;
  private readonly closedEntries = new EntryStore(0);
  private openEntries = this.closedEntries;
  private openTransactions: AppliedTransaction[] = [];

  constructor(options: LedgerOptions) {
    const { passphrase, dataFile, retentionLedgers = DEFAULT_RETENTION_LEDGERS } = options;
    const clockOffsetSeconds = options.genesisOffsetSeconds ?? 0;
    this.passphrase = passphrase;
    this.rootAddress = getRootAddress(passphrase);
    this.dataFile = dataFile;
    const records = dataFile ? loadJournal(dataFile) : [];
    const genesis = records[0] ?? {
      ...buildGenesis(passphrase, this.clock.getTime() + clockOffsetSeconds),
      clockOffsetSeconds,
    };
    this.history = new History(genesis.ledger, retentionLedgers);
    if (records.length === 0) this.saveRecord(genesis);
    for (const record of records) this.replayRecord(record);
    this.contracts = new ContractRunner(passphrase, this.entries);
  }

  get entries(): EntryStore {
    return this.openEntries;
  }

  /** Returns the header that the open ledger gets if it closes now. */
  getOpenHeader(): LedgerHeader {
    const { sequence, closeTime } = this.history.latest;
    return { sequence: sequence + 1, closeTime: Math.max(closeTime, this.clock.getTime()) };
  }

  addTransactions(transactions: AppliedTransaction[]): void {
    this.openTransactions.push(...transactions);
  }

  close(header: LedgerHeader): void {
    this.saveRecord({
      ledger: buildLedgerRecord(this.passphrase, header, this.openTransactions),
      changes: this.openEntries.listChanges(),
      clockOffsetSeconds: this.clock.offsetSeconds,
    });
  }

  private saveRecord(record: JournalRecord): void {
    if (this.dataFile) appendToJournal(this.dataFile, record);
    this.replayRecord(record);
  }

  private replayRecord(record: JournalRecord): void {
    this.closedEntries.applyChanges(record.changes);
    this.history.append(record.ledger);
    this.clock.offsetSeconds = record.clockOffsetSeconds;
    this.openEntries = new EntryStore(record.ledger.sequence + 1, this.closedEntries);
    this.openTransactions = [];
  }
}
