import { getAccount, getSpendableBalance } from '../ledger/accounts.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { BASE_FEE } from '../settings/mainnet.ts';
import { applyTransactions } from './apply.ts';
import { fillLedger } from './resources.ts';
import type { TransactionResult } from './results.ts';
import { getInclusionBid, type Transaction } from './transaction.ts';
import { validateTransaction } from './validate.ts';

const MAX_PENDING_LEDGERS = 4;
const BAN_LEDGERS = 10;
const REPLACEMENT_BID_FACTOR = 10n;

export type Submission =
  { status: 'PENDING' | 'DUPLICATE' | 'TRY_AGAIN_LATER' } | { status: 'ERROR'; result: TransactionResult };

/** The transactions that wait for a ledger: at most one per source account, as in stellar-core. */
export class TransactionQueue {
  /** The lowest bid per operation that enters a ledger, and the one that is charged. */
  baseFee = BASE_FEE;
  /** How many of the next transactions are applied as failed. */
  failureCount = 0;
  /** How many of the next transactions never enter a ledger. */
  dropCount = 0;
  private readonly pendingBySource = new Map<string, { transaction: Transaction; age: number }>();
  private readonly banEndByHash = new Map<string, number>();
  private readonly droppedInnerHashes = new Set<string>();

  constructor(private readonly ledger: Ledger) {}

  submitTransaction(transaction: Transaction): Submission {
    const { inner, outer } = transaction;
    if (this.banEndByHash.has(outer.hash) || this.droppedInnerHashes.has(inner.hash)) {
      return { status: 'TRY_AGAIN_LATER' };
    }
    const pending = this.pendingBySource.get(inner.source)?.transaction;
    const conflict = pending && findConflict(pending, transaction);
    if (conflict) return conflict;
    const result =
      validateTransaction(this.ledger, transaction, this.ledger.getOpenHeader().closeTime) ??
      this.validatePendingFees(transaction);
    if (result) return { status: 'ERROR', result };
    this.pendingBySource.set(inner.source, { transaction, age: 0 });
    return { status: 'PENDING' };
  }

  listPending(): Transaction[] {
    return [...this.pendingBySource.values()].map(({ transaction }) => transaction);
  }

  closeLedger(header = this.ledger.getOpenHeader()): void {
    for (const transaction of this.listPending().slice(0, this.dropCount)) {
      this.dropCount -= 1;
      this.droppedInnerHashes.add(transaction.inner.hash);
      this.removeTransaction(transaction);
    }
    for (const transaction of this.listPending()) {
      if (validateTransaction(this.ledger, transaction, header.closeTime))
        this.removeTransaction(transaction);
    }
    const included = this.selectTransactions();
    const forcedFailures = included.slice(0, this.failureCount);
    this.failureCount -= forcedFailures.length;
    applyTransactions(this.ledger, included, { header, baseFee: this.baseFee, forcedFailures });
    this.ledger.close(header);
    for (const transaction of included) this.removeTransaction(transaction);
    this.expireEntries();
  }

  private selectTransactions(): Transaction[] {
    const candidates = this.listPending().filter(
      (transaction) => getInclusionBid(transaction) >= this.baseFee,
    );
    return fillLedger(
      candidates.sort((left, right) => Number(getInclusionBid(right) - getInclusionBid(left))),
    );
  }

  /** One account can pay for many pending transactions, if its balance covers all their fees. */
  private validatePendingFees({ inner, outer }: Transaction): TransactionResult | undefined {
    const totalFee = this.listPending()
      .filter((other) => other.outer.source === outer.source && other.inner.source !== inner.source)
      .reduce((total, other) => total + other.outer.fee, outer.fee);
    const isCovered = getSpendableBalance(getAccount(this.ledger.entries, outer.source)) >= totalFee;
    return isCovered ? undefined : { outerError: 'tx_insufficient_balance' };
  }

  private removeTransaction({ inner, outer }: Transaction): void {
    this.pendingBySource.delete(inner.source);
    this.banEndByHash.set(outer.hash, this.ledger.history.latest.sequence + BAN_LEDGERS);
  }

  private expireEntries(): void {
    for (const pending of this.pendingBySource.values()) {
      pending.age += 1;
      if (pending.age >= MAX_PENDING_LEDGERS) this.removeTransaction(pending.transaction);
    }
    for (const [hash, banEnd] of this.banEndByHash) {
      if (banEnd <= this.ledger.history.latest.sequence) this.banEndByHash.delete(hash);
    }
  }
}

/** Returns nothing if `candidate` may replace `pending`, which has the same source account. */
function findConflict(pending: Transaction, candidate: Transaction): Submission | undefined {
  if ([pending.outer.hash, pending.inner.hash].includes(candidate.outer.hash)) return { status: 'DUPLICATE' };
  if (candidate.body.seqNum < pending.body.seqNum)
    return { status: 'ERROR', result: { outerError: 'tx_bad_seq' } };
  if (!candidate.isFeeBump || candidate.body.seqNum !== pending.body.seqNum)
    return { status: 'TRY_AGAIN_LATER' };
  if (getInclusionBid(candidate) >= getInclusionBid(pending) * REPLACEMENT_BID_FACTOR) return undefined;
  return { status: 'ERROR', result: { outerError: 'tx_insufficient_fee' } };
}
