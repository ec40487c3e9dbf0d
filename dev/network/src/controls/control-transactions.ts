import { Account, SorobanDataBuilder, TransactionBuilder, type xdr } from '@stellar/stellar-sdk';
import { getAccount, updateAccount } from '../ledger/accounts.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { simulateTransaction } from '../rpc/simulate-transaction.ts';
import { applyTransactions } from '../transactions/apply.ts';
import { buildOperationResult, isSuccess } from '../transactions/results.ts';
import { parseTransaction, type Transaction } from '../transactions/transaction.ts';

// A control changes the ledger at once, as an unsigned transaction of the root account. That
// transaction and its events are published when the open ledger closes.

export function runOperation(ledger: Ledger, operation: xdr.Operation, sorobanData?: string): void {
  const transaction = buildTransaction(ledger, operation, sorobanData);
  const options = { header: ledger.getOpenHeader(), baseFee: 0n };
  for (const { result } of applyTransactions(ledger, [transaction], options)) {
    if (!isSuccess(result)) throw new Error(`control transaction failed: ${JSON.stringify(result)}`);
  }
}

/** Runs a Soroban operation that needs no authorization. */
export function runSorobanOperation(ledger: Ledger, operation: xdr.Operation): void {
  const transaction = buildTransaction(ledger, operation).envelope.toXdr('base64');
  const simulation = simulateTransaction(ledger, { transaction });
  if ('error' in simulation) throw new Error(`control simulation failed: ${simulation.error}`);
  runOperation(ledger, operation, simulation.transactionData);
}

/** Records a successful `invocation` that emitted `event`, for a change that the caller made itself. */
export function recordInvocation(ledger: Ledger, invocation: xdr.Operation, event: xdr.ContractEvent): void {
  const transaction = buildTransaction(ledger, invocation, new SorobanDataBuilder().build().toXdr('base64'));
  updateAccount(ledger.entries, ledger.rootAddress, (root) => (root.sequence = transaction.body.seqNum));
  const code = { success: transaction.inner.hash };
  const result = {
    tx_success: transaction.operations.map((operation) => buildOperationResult(operation, code)),
  };
  ledger.addTransactions([
    { transaction, result, effects: [{ code, events: [event] }], initialFee: 0n, refund: 0n },
  ]);
}

function buildTransaction(ledger: Ledger, operation: xdr.Operation, sorobanData?: string): Transaction {
  const { address, sequence } = getAccount(ledger.entries, ledger.rootAddress);
  const options = { fee: '0', networkPassphrase: ledger.passphrase, sorobanData };
  const builder = new TransactionBuilder(new Account(address, String(sequence)), options);
  return parseTransaction(
    ledger.passphrase,
    builder.addOperation(operation).setTimeout(0).build().toEnvelope(),
  );
}
