export interface LedgerHeader {
  sequence: number;
  /** Unix seconds. */
  closeTime: number;
}

/** The fields that `getTransaction` returns for an applied transaction. */
export interface TransactionRecord {
  status: 'SUCCESS' | 'FAILED';
  ledger: number;
  createdAt: string;
  applicationOrder: number;
  feeBump: boolean;
  envelopeXdr: string;
  resultXdr: string;
  resultMetaXdr: string;
  diagnosticEventsXdr: string[];
  events: { transactionEventsXdr: string[]; contractEventsXdr: string[][] };
}

/** An event in the form that `getEvents` returns. */
export interface EventRecord {
  id: string;
  type: string;
  ledger: number;
  ledgerClosedAt: string;
  contractId: string;
  txHash: string;
  transactionIndex: number;
  operationIndex: number;
  topic: string[];
  value: string;
}

export interface LedgerRecord extends LedgerHeader {
  /** A fee bump is found by its outer and by its inner hash. */
  transactions: { hashes: string[]; record: TransactionRecord }[];
  /** In ascending id order. */
  events: EventRecord[];
}

/** The transactions and events of the latest `retentionLedgers` ledgers. */
export class History {
  latest: LedgerHeader;
  /** Only the first ledger of each second, since a header is needed only for its close time. */
  private readonly headers: LedgerHeader[];
  private readonly nonEmptyLedgers: LedgerRecord[] = [];
  private readonly transactions = new Map<string, TransactionRecord>();

  constructor(
    private readonly genesis: LedgerHeader,
    readonly retentionLedgers: number,
  ) {
    this.latest = genesis;
    this.headers = [genesis];
  }

  get oldest(): LedgerHeader {
    const sequence = Math.max(this.genesis.sequence, this.latest.sequence - this.retentionLedgers + 1);
    return { sequence, closeTime: (this.headers[0] ?? this.latest).closeTime };
  }

  append(ledger: LedgerRecord): void {
    const header = { sequence: ledger.sequence, closeTime: ledger.closeTime };
    if (header.closeTime > this.latest.closeTime) this.headers.push(header);
    this.latest = header;
    if (ledger.transactions.length > 0) this.nonEmptyLedgers.push(ledger);
    for (const { hashes, record } of ledger.transactions) {
      for (const hash of hashes) this.transactions.set(hash, record);
    }
    this.pruneLedgers();
  }

  findTransaction(hash: string): TransactionRecord | undefined {
    return this.transactions.get(hash);
  }

  countRecentTransactions(ledgerCount: number): number {
    return this.listLedgersFrom(this.latest.sequence - ledgerCount + 1).reduce(
      (count, ledger) => count + ledger.transactions.length,
      0,
    );
  }

  /** `endLedger` is exclusive. */
  *scanEvents(startLedger: number, endLedger: number): Generator<EventRecord> {
    for (const ledger of this.listLedgersFrom(startLedger)) {
      if (ledger.sequence >= endLedger) return;
      yield* ledger.events;
    }
  }

  private listLedgersFrom(sequence: number): LedgerRecord[] {
    return this.nonEmptyLedgers.slice(
      this.nonEmptyLedgers.findLastIndex((ledger) => ledger.sequence < sequence) + 1,
    );
  }

  private pruneLedgers(): void {
    const { sequence } = this.oldest;
    while (this.headers[1] && this.headers[1].sequence <= sequence) this.headers.shift();
    while (this.nonEmptyLedgers[0] && this.nonEmptyLedgers[0].sequence < sequence) {
      const hashes = this.nonEmptyLedgers[0].transactions.flatMap((transaction) => transaction.hashes);
      for (const hash of hashes) this.transactions.delete(hash);
      this.nonEmptyLedgers.shift();
    }
  }
}
