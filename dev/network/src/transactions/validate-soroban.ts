import { xdr } from '@stellar/stellar-sdk';
import type { ContractRunner } from '../ledger/contract-runner.ts';
import { STATE_ARCHIVAL } from '../settings/mainnet.ts';
import { getArchivedIndices, isContractKey, isWithinTransactionLimits } from './resources.ts';
import type { TransactionCode } from './results.ts';
import { isSorobanOperation, type Transaction } from './transaction.ts';

export function validateSorobanRules(
  contracts: ContractRunner,
  transaction: Transaction,
): TransactionCode | undefined {
  const { operations, sorobanData: data, body } = transaction;
  if (!operations.some(isSorobanOperation)) return data && 'tx_malformed';
  if (!data || operations.length > 1) return 'tx_malformed';

  const sources = [body.sourceAccount, ...body.operations.map((operation) => operation.sourceAccount)];
  const isValid =
    body.memo.type === 'memoNone' &&
    sources.every((source) => source?.type !== 'keyTypeMuxedEd25519') &&
    isValidFootprint(data) &&
    isWithinTransactionLimits(transaction) &&
    data.resourceFee >= contracts.computeNonRefundableFee(data, transaction.size) &&
    (transaction.isFeeBump || data.resourceFee <= transaction.inner.fee);
  return isValid ? undefined : 'tx_soroban_invalid';
}

export function isValidExtension({ readOnly, readWrite }: xdr.LedgerFootprint, extendTo: number): boolean {
  return readWrite.length === 0 && readOnly.every(isContractKey) && extendTo < STATE_ARCHIVAL.maxEntryTtl;
}

export function isValidRestoration({ readOnly, readWrite }: xdr.LedgerFootprint): boolean {
  return readOnly.length === 0 && readWrite.every(isPersistentKey);
}

function isValidFootprint(data: xdr.SorobanTransactionData): boolean {
  const { readOnly, readWrite } = data.resources.footprint;
  const keys = [...readOnly, ...readWrite];
  return (
    keys.every((key) => isContractKey(key) || key.type === 'account' || key.type === 'trustline') &&
    new Set(keys.map((key) => key.toXdr('base64'))).size === keys.length &&
    getArchivedIndices(data).every((index) => isPersistentKey(readWrite[index]))
  );
}

function isPersistentKey(key: xdr.LedgerKey | undefined): boolean {
  if (key?.type === 'contractData')
    return key.contractData.durability === xdr.ContractDataDurability.persistent;
  return key?.type === 'contractCode';
}
