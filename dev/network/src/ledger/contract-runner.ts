import { hash, type xdr } from '@stellar/stellar-sdk';
import { ContractHost } from '../../host/pkg/contract_host.js';
import { BASE_RESERVE, PROTOCOL_VERSION } from '../settings/mainnet.ts';
import type { Operation } from '../transactions/transaction.ts';
import { toAccountId } from './addresses.ts';
import type { EntryChange, EntryStore } from './entry-store.ts';
import type { LedgerHeader } from './history.ts';

export interface ContractCall {
  store: EntryStore;
  header: LedgerHeader;
  operation: Operation;
}

export interface SimulationOptions {
  /** The entries to extend or restore; an invocation records its own footprint. */
  footprint: xdr.LedgerFootprint;
  authMode: 'enforce' | 'record' | 'record_allow_nonroot';
  useUpgradedAuth: boolean;
}

export type Simulation =
  | {
      transactionData: string;
      minResourceFee: string;
      events: string[];
      results: { auth: string[]; xdr: string }[];
    }
  | { error: string; events: string[] };

/** What an operation did and consumed; `Execution` in host/src/apply.rs. */
export interface Execution {
  failure: 'trapped' | 'resource_limit_exceeded' | 'entry_archived' | null;
  diagnosticEvents: string[];
  returnValue: string | null;
  events: string[];
  changes: EntryChange[];
  diskReadBytes: number;
  writeBytes: number;
  eventBytes: number;
  eventFee: number;
  rentFee: number;
}

/** The typed interface of Stellar's contract host. It reads the ledger and never writes to it. */
export class ContractRunner {
  private readonly host: ContractHost;
  private readonly networkId: number[];

  constructor(passphrase: string, store: EntryStore) {
    this.host = new ContractHost(createReader(store));
    this.networkId = [...hash(Buffer.from(passphrase))];
  }

  simulateOperation(call: ContractCall, options: SimulationOptions): Simulation {
    const request = this.encodeRequest(call, { ...options, footprint: options.footprint.toXdr('base64') });
    return JSON.parse(this.host.simulateOperation(createReader(call.store), request)) as Simulation;
  }

  executeOperation(call: ContractCall, data: xdr.SorobanTransactionData, prngSeed: Uint8Array): Execution {
    const request = this.encodeRequest(call, {
      transactionData: data.toXdr('base64'),
      prngSeed: [...prngSeed],
    });
    return JSON.parse(this.host.applyOperation(createReader(call.store), request)) as Execution;
  }

  computeNonRefundableFee(data: xdr.SorobanTransactionData, envelopeSize: number): bigint {
    return this.host.computeNonRefundableFee(data.toXdr('base64'), envelopeSize);
  }

  private encodeRequest({ header, operation }: ContractCall, fields: object): string {
    return JSON.stringify({
      header: {
        ...header,
        protocolVersion: PROTOCOL_VERSION,
        networkId: this.networkId,
        baseReserve: Number(BASE_RESERVE),
      },
      source: toAccountId(operation.source).toXdr('base64'),
      operation: operation.body.toXdr('base64'),
      ...fields,
    });
  }
}

function createReader(store: EntryStore): { readEntry(key: string): string | undefined } {
  return {
    readEntry(key) {
      const entry = store.get(key);
      return entry && JSON.stringify(entry);
    },
  };
}
