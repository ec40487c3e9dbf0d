import type { xdr } from '@stellar/stellar-sdk';
import {
  BANDWIDTH,
  COMPUTE,
  LEDGER_COST,
  LEDGER_COST_EXTENSION,
  LEDGER_MAX_CLASSIC_OPERATIONS,
  LEDGER_MAX_SOROBAN_TRANSACTIONS,
} from '../settings/mainnet.ts';
import { countChargedOperations, type Transaction } from './transaction.ts';

interface Limit {
  perTransaction: number;
  perLedger: number;
}

const LIMITS = {
  classicOperations: { perTransaction: Infinity, perLedger: LEDGER_MAX_CLASSIC_OPERATIONS },
  sorobanTransactions: { perTransaction: 1, perLedger: LEDGER_MAX_SOROBAN_TRANSACTIONS },
  instructions: {
    perTransaction: Number(COMPUTE.txMaxInstructions),
    perLedger: Number(COMPUTE.ledgerMaxInstructions),
  },
  footprintEntries: { perTransaction: LEDGER_COST_EXTENSION.txMaxFootprintEntries, perLedger: Infinity },
  diskReadEntries: {
    perTransaction: LEDGER_COST.txMaxDiskReadEntries,
    perLedger: LEDGER_COST.ledgerMaxDiskReadEntries,
  },
  diskReadBytes: {
    perTransaction: LEDGER_COST.txMaxDiskReadBytes,
    perLedger: LEDGER_COST.ledgerMaxDiskReadBytes,
  },
  writeEntries: {
    perTransaction: LEDGER_COST.txMaxWriteLedgerEntries,
    perLedger: LEDGER_COST.ledgerMaxWriteLedgerEntries,
  },
  writeBytes: { perTransaction: LEDGER_COST.txMaxWriteBytes, perLedger: LEDGER_COST.ledgerMaxWriteBytes },
  envelopeBytes: { perTransaction: BANDWIDTH.txMaxSizeBytes, perLedger: BANDWIDTH.ledgerMaxTxsSizeBytes },
} satisfies Record<string, Limit>;

export function isWithinTransactionLimits(transaction: Transaction): boolean {
  return listUsage(transaction).every(([limit, amount]) => amount <= limit.perTransaction);
}

/** Returns the transactions that fit in one ledger, taking `candidates` in order. */
export function fillLedger(candidates: Transaction[]): Transaction[] {
  const totals = new Map<Limit, number>();
  return candidates.filter((transaction) => {
    const newTotals = listUsage(transaction).map(([limit, amount]) => ({
      limit,
      total: (totals.get(limit) ?? 0) + amount,
    }));
    if (newTotals.some(({ limit, total }) => total > limit.perLedger)) return false;
    for (const { limit, total } of newTotals) totals.set(limit, total);
    return true;
  });
}

export function isContractKey(key: xdr.LedgerKey): boolean {
  return key.type === 'contractData' || key.type === 'contractCode';
}

/** Returns the indices, in the read-write footprint, of the entries declared as archived. */
export function getArchivedIndices({ ext }: xdr.SorobanTransactionData): number[] {
  return ext.type === 'resourceExt' ? ext.resourceExt.archivedSorobanEntries : [];
}

function listUsage(transaction: Transaction): [Limit, number][] {
  const data = transaction.sorobanData;
  if (!data) return [[LIMITS.classicOperations, countChargedOperations(transaction)]];
  const { footprint, instructions, diskReadBytes, writeBytes } = data.resources;
  const keys = [...footprint.readOnly, ...footprint.readWrite];
  const classicKeyCount = keys.filter((key) => !isContractKey(key)).length;
  return [
    [LIMITS.sorobanTransactions, 1],
    [LIMITS.instructions, instructions],
    [LIMITS.footprintEntries, keys.length],
    [LIMITS.diskReadEntries, classicKeyCount + getArchivedIndices(data).length],
    [LIMITS.diskReadBytes, diskReadBytes],
    [LIMITS.writeEntries, footprint.readWrite.length],
    [LIMITS.writeBytes, writeBytes],
    [LIMITS.envelopeBytes, transaction.size],
  ];
}
