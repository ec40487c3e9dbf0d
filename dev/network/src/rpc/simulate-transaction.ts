import { xdr } from '@stellar/stellar-sdk';
import { z } from 'zod';
import type { Simulation } from '../ledger/contract-runner.ts';
import type { Ledger } from '../ledger/ledger.ts';
import { parseTransaction } from '../transactions/transaction.ts';

const EMPTY_FOOTPRINT = new xdr.LedgerFootprint({ readOnly: [], readWrite: [] });

const paramsSchema = z.object({
  transaction: z.string(),
  authMode: z.enum(['enforce', 'record', 'record_allow_nonroot']).optional(),
  useUpgradedAuth: z.boolean().default(false),
  resourceConfig: z.never('resourceConfig is not supported').optional(),
});

/** As in Stellar RPC, every failure, malformed XDR included, is an `error` in a successful response. */
export function simulateTransaction(
  ledger: Ledger,
  rawParams: unknown,
): Simulation & { latestLedger: number } {
  const params = paramsSchema.parse(rawParams);
  const latestLedger = ledger.history.latest.sequence;
  try {
    return { ...runSimulation(ledger, params), latestLedger };
  } catch (error) {
    return { error: (error as Error).message, events: [], latestLedger };
  }
}

function runSimulation(ledger: Ledger, params: z.infer<typeof paramsSchema>): Simulation {
  const envelope = xdr.TransactionEnvelope.fromXdr(params.transaction, 'base64');
  const { operations, body, sorobanData } = parseTransaction(ledger.passphrase, envelope);
  const [operation] = operations;
  if (!operation || operations.length > 1) {
    throw new Error(`transaction must contain exactly one operation, got ${operations.length}`);
  }
  if (body.memo.type !== 'memoNone') throw new Error('Soroban transactions do not support memos');
  const hasAuthEntries = operation.body.type === 'invokeHostFunction' && operation.body.value.auth.length > 0;
  return ledger.contracts.simulateOperation(
    { store: ledger.entries, header: ledger.getOpenHeader(), operation },
    {
      footprint: sorobanData?.resources.footprint ?? EMPTY_FOOTPRINT,
      authMode: params.authMode ?? (hasAuthEntries ? 'enforce' : 'record'),
      useUpgradedAuth: params.useUpgradedAuth,
    },
  );
}
