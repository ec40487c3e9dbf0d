import * as sdk from '@stellar/stellar-sdk';
import type { TransactionParameters } from '@tramo/domain/schemas';
import { buildTransaction, createKeypair, signTransaction, type TransactionAction } from '../src/index.ts';

function createPublicKey(seedByte: number) {
  return createKeypair(new Uint8Array(32).fill(seedByte)).publicKey;
}

export const SIGNER_SEED = new Uint8Array(32).fill(1);
export const SIGNER = createKeypair(SIGNER_SEED).publicKey;
export const RECIPIENT = createPublicKey(2);
export const CHANNEL = createPublicKey(3);
export const USDC = new sdk.Asset('USDC', createPublicKey(4));
export const NETWORK = {
  passphrase: sdk.Networks.TESTNET,
  escrowWasmHash: 'ab'.repeat(32),
  arbiterAccount: createPublicKey(5),
  feeAccount: createPublicKey(6),
  maxNetworkFee: 10_000_000n,
};

// The sequence number exceeds 2^53, as those of new mainnet accounts do.
const DEFAULT_PARAMETERS: TransactionParameters = {
  source: SIGNER,
  sequence: '281893443964239873',
  fee: '1200',
  expiresAt: 1_800_000_000,
  sorobanData: null,
};

export function buildEnvelope(action: TransactionAction, overrides: Partial<TransactionParameters> = {}) {
  const plan = { ...action, network: NETWORK, signer: SIGNER };
  return signTransaction(
    buildTransaction(plan, { ...DEFAULT_PARAMETERS, ...overrides }),
    createKeypair(SIGNER_SEED),
  );
}

export function buildSdkEnvelope(
  operations: sdk.xdr.Operation[],
  overrides: Partial<TransactionParameters> = {},
  memo = sdk.Memo.none() as sdk.Memo,
) {
  const { source, sequence, fee, expiresAt, sorobanData } = { ...DEFAULT_PARAMETERS, ...overrides };
  const resourceFee = sorobanData ? new sdk.SorobanDataBuilder(sorobanData).build().resourceFee : 0n;
  const builder = new sdk.TransactionBuilder(new sdk.Account(source, String(BigInt(sequence) - 1n)), {
    fee: String((BigInt(fee) - resourceFee) / BigInt(operations.length)),
    networkPassphrase: NETWORK.passphrase,
    timebounds: { minTime: 0, maxTime: expiresAt },
    sorobanData: sorobanData ?? undefined,
    memo,
  });
  operations.forEach((operation) => builder.addOperation(operation));
  const transaction = builder.build();
  transaction.sign(sdk.Keypair.fromRawEd25519Seed(SIGNER_SEED));
  return transaction.toXdr();
}
