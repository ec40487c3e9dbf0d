import { xdr } from '@stellar/stellar-sdk';
import { z } from 'zod';
import type { History } from '../ledger/history.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { PROTOCOL_VERSION } from '../settings/mainnet.ts';
import type { Submission, TransactionQueue } from '../transactions/queue.ts';
import { encodeResult } from '../transactions/results.ts';
import { parseTransaction } from '../transactions/transaction.ts';
import { getEvents } from './get-events.ts';
import { getLedgerEntries } from './get-ledger-entries.ts';
import { describeLedgerRange } from './ledger-range.ts';
import { decodeParameter, METHOD_NOT_FOUND, RpcError } from './rpc-error.ts';
import { simulateTransaction } from './simulate-transaction.ts';

const FEE_PERCENTILES = [10, 20, 30, 40, 50, 60, 70, 80, 90, 95, 99];

const sendParamsSchema = z.object({ transaction: z.string() });
const lookupParamsSchema = z.object({ hash: z.hash('sha256').toLowerCase() });

export interface MethodContext {
  ledger: Ledger;
  queue: TransactionQueue;
  /** Makes `sendTransaction` answer TRY_AGAIN_LATER. */
  isQueueFull: boolean;
}

/**
 * Runs a Stellar RPC method. `getLatestLedger` is left out on purpose: stellar-sdk 17.2 cannot decode
 * the header that a protocol 30 network returns, so code that calls it must fail here too.
 */
export function callMethod(context: MethodContext, method: string, params: unknown): object {
  const { ledger } = context;
  const { history } = ledger;
  switch (method) {
    case 'getHealth':
      return {
        status: 'healthy',
        ...describeLedgerRange(history),
        ledgerRetentionWindow: history.retentionLedgers,
      };
    case 'getNetwork':
      return { passphrase: ledger.passphrase, protocolVersion: PROTOCOL_VERSION };
    case 'getFeeStats':
      return getFeeStats(context);
    case 'getLedgerEntries':
      return getLedgerEntries(ledger, params);
    case 'getEvents':
      return getEvents(history, params);
    case 'getTransaction':
      return getTransaction(history, params);
    case 'simulateTransaction':
      return simulateTransaction(ledger, params);
    case 'sendTransaction':
      return sendTransaction(context, params);
    default:
      throw new RpcError(METHOD_NOT_FOUND, `method ${method} is not supported by the local network`);
  }
}

/** Every included transaction pays the same base fee, so all percentiles equal it. */
function getFeeStats({ ledger, queue }: MethodContext): object {
  const names = ['max', 'min', 'mode', ...FEE_PERCENTILES.map((percentile) => `p${percentile}`)];
  const fees = Object.fromEntries(names.map((name) => [name, String(queue.baseFee)]));
  const describeWindow = (ledgerCount: number): object => ({
    ...fees,
    transactionCount: String(ledger.history.countRecentTransactions(ledgerCount)),
    ledgerCount,
  });
  return {
    sorobanInclusionFee: describeWindow(50),
    inclusionFee: describeWindow(10),
    latestLedger: ledger.history.latest.sequence,
  };
}

function getTransaction(history: History, params: unknown): object {
  const { hash } = lookupParamsSchema.parse(params);
  return {
    status: 'NOT_FOUND',
    txHash: hash,
    ...describeLedgerRange(history),
    ...history.findTransaction(hash),
  };
}

function sendTransaction({ ledger, queue, isQueueFull }: MethodContext, params: unknown): object {
  const { transaction: envelope } = sendParamsSchema.parse(params);
  const transaction = decodeParameter(
    () => parseTransaction(ledger.passphrase, xdr.TransactionEnvelope.fromXdr(envelope, 'base64')),
    'invalid_xdr',
  );
  const submission: Submission = isQueueFull
    ? { status: 'TRY_AGAIN_LATER' }
    : queue.submitTransaction(transaction);
  const { sequence, closeTime } = ledger.history.latest;
  return {
    status: submission.status,
    hash: transaction.outer.hash,
    latestLedger: sequence,
    latestLedgerCloseTime: String(closeTime),
    ...(submission.status === 'ERROR' && {
      errorResultXdr: encodeResult(transaction, submission.result, transaction.outer.fee),
    }),
  };
}
