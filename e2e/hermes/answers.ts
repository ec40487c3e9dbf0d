import {
  buildTransaction,
  createKeypair,
  decodeMnemonic,
  decodeStrKey,
  deriveKeypair,
  encodeMnemonic,
  type Keypair,
  signMessage,
  signTransaction,
  type TransactionAction,
} from '@tramo/stellar';

// Test case 3 of SEP-5, and the first test case of SEP-53.
export const MNEMONIC =
  'bench hurt jump file august wise shallow faculty impulse spring exact slush thunder author capable act ' +
  'festival slice deposit sauce coconut afford frown better';
const MESSAGE_SEED = 'SAKICEVQLYWGSOJS4WW7HZJWAHZVEEBS527LHK5V4MLJALYKICQCJXMW';

function createPublicKey(seedByte: number) {
  return createKeypair(new Uint8Array(32).fill(seedByte)).publicKey;
}

function signAction(action: TransactionAction, keypair: Keypair) {
  const network = {
    passphrase: 'Test SDF Network ; September 2015',
    escrowWasmHash: 'ab'.repeat(32),
    arbiterAccount: createPublicKey(1),
    feeAccount: createPublicKey(2),
    maxNetworkFee: 10_000n,
  };
  const signer = keypair.publicKey;
  const parameters = {
    source: signer,
    sequence: '281893443964239873',
    fee: '200',
    expiresAt: 1_800_000_000,
    sorobanData: null,
  };
  return signTransaction(buildTransaction({ ...action, network, signer }, parameters), keypair);
}

/** Runs unchanged on Hermes and on Node. */
export function computeAnswers() {
  const keypair = deriveKeypair(MNEMONIC);
  const recipient = createPublicKey(3);
  // The amount exceeds 2^53, and the memo has characters of two and four bytes.
  const amount = 9_223_372_036_854_775_807n;
  const memo = { type: 'text', value: 'Café 🎨' } as const;
  const payment = { assetId: `USDC:${createPublicKey(4)}`, operatorFee: 1n };
  const terms = { termsHash: 'cd'.repeat(32), provider: recipient, reviewDays: 3, autoRelease: true };
  const milestones = [{ amount, deadline: 1_900_000_000 }];
  return {
    publicKey: keypair.publicKey,
    restoredMnemonic: encodeMnemonic(decodeMnemonic(MNEMONIC)),
    messageSignature: signMessage(createKeypair(decodeStrKey('seed', MESSAGE_SEED)), 'Hello, World!'),
    sendEnvelope: signAction(
      { type: 'send', ...payment, destination: recipient, amount, memo, createsAccount: false },
      keypair,
    ),
    fundEnvelope: signAction({ type: 'fund', ...payment, ...terms, milestones }, keypair),
  };
}
