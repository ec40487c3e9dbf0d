import { createHash } from 'node:crypto';
import { xdr } from '@stellar/stellar-sdk';
import type { Execution } from '../ledger/contract-runner.ts';
import { EVENTS } from '../settings/mainnet.ts';
import type { Operation } from '../transactions/transaction.ts';
import type { OperationContext, OperationEffects } from './context.ts';

export function applySorobanOperation(context: OperationContext, operation: Operation): OperationEffects {
  const { ledger, store, header, transaction } = context;
  const data = transaction.sorobanData;
  if (!data) throw new Error(`operation ${operation.body.type} has no Soroban transaction data`);
  const prngSeed = Buffer.from(transaction.inner.hash, 'hex');
  const execution = ledger.contracts.executeOperation({ store, header, operation }, data, prngSeed);

  if (execution.failure) {
    const diagnosticEvents = execution.diagnosticEvents.map((event) =>
      xdr.DiagnosticEvent.fromXdr(event, 'base64'),
    );
    return { code: execution.failure, diagnosticEvents };
  }
  if (exceedsResources(execution, data.resources)) return { code: 'resource_limit_exceeded' };
  const refundableFee = BigInt(execution.rentFee + execution.eventFee);
  if (refundableFee > context.refundableFee) return { code: 'insufficient_refundable_fee' };

  store.applyChanges(execution.changes);
  const events = execution.events.map((event) => xdr.ContractEvent.fromXdr(event, 'base64'));
  const returnValue = execution.returnValue ? xdr.ScVal.fromXdr(execution.returnValue, 'base64') : null;
  return {
    code: returnValue ? { success: hashInvocationOutput(returnValue, events) } : 'success',
    events,
    soroban: { returnValue, refundableFee, rentFee: BigInt(execution.rentFee) },
  };
}

function exceedsResources(execution: Execution, declared: xdr.SorobanResources): boolean {
  return (
    execution.diskReadBytes > declared.diskReadBytes ||
    execution.writeBytes > declared.writeBytes ||
    execution.eventBytes > EVENTS.txMaxContractEventsSizeBytes
  );
}

function hashInvocationOutput(returnValue: xdr.ScVal, events: xdr.ContractEvent[]): string {
  const preimage = new xdr.InvokeHostFunctionSuccessPreImage({ returnValue, events });
  return createHash('sha256').update(preimage.toXdr()).digest('hex');
}
