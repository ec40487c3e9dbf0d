import { xdr } from '@stellar/stellar-sdk';

/** A ledger entry in the form that `getLedgerEntries` returns. */
export interface StoredEntry {
  xdr: string;
  extXdr: string;
  lastModifiedLedgerSeq: number;
  liveUntilLedgerSeq?: number;
}

/** A base64 `LedgerKey` and its new entry; `null` deletes the entry. */
export type EntryChange = [key: string, entry: StoredEntry | null];

/** Ledger entries by base64 key. A child store's writes reach its parent only on `commit`. */
export class EntryStore {
  private readonly changes = new Map<string, StoredEntry | null>();

  constructor(
    readonly ledgerSequence: number,
    private readonly parent?: EntryStore,
  ) {}

  get(key: string): StoredEntry | undefined {
    const entry = this.changes.get(key);
    return entry === null ? undefined : (entry ?? this.parent?.get(key));
  }

  getData(key: string): xdr.LedgerEntryData | undefined {
    const entry = this.get(key);
    return entry && xdr.LedgerEntryData.fromXdr(entry.xdr, 'base64');
  }

  /** Writes `data` and keeps the entry's TTL, and its extension unless one is given. */
  setData(key: string, data: xdr.LedgerEntryData, extension?: xdr.LedgerEntryExt): void {
    const previous = this.get(key);
    this.changes.set(key, {
      ...previous,
      xdr: data.toXdr('base64'),
      extXdr: extension?.toXdr('base64') ?? previous?.extXdr ?? xdr.LedgerEntryExt.v0().toXdr('base64'),
      lastModifiedLedgerSeq: this.ledgerSequence,
    });
  }

  applyChanges(changes: EntryChange[]): void {
    for (const [key, entry] of changes) this.changes.set(key, entry);
  }

  listChanges(): EntryChange[] {
    return [...this.changes];
  }

  listKeys(): string[] {
    return [...new Set([...(this.parent?.listKeys() ?? []), ...this.changes.keys()])];
  }

  createChild(): EntryStore {
    return new EntryStore(this.ledgerSequence, this);
  }

  commit(): void {
    this.parent?.applyChanges(this.listChanges());
  }
}
