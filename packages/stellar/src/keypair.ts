import { ed25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { uint32 } from '@stellar/js-xdr';
import { mnemonicToSeedSync } from 'bip39';
import { parseMnemonic } from './mnemonic.ts';
import { encodeStrKey } from './strkey.ts';

/** m/44'/148'/0', the primary account of SEP-5. */
const DERIVATION_PATH = [44, 148, 0];
const HARDENED_OFFSET = 0x80000000;

/** The seed lives only in the closure of `sign`, so serializing or logging a keypair cannot reveal it. */
export interface Keypair {
  publicKey: string;
  sign(data: Uint8Array): Uint8Array;
}

export function createKeypair(seed: Uint8Array): Keypair {
  return {
    publicKey: encodeStrKey('account', ed25519.getPublicKey(seed)),
    sign: (data) => ed25519.sign(data, seed),
  };
}

/** Returns the Ed25519 seed by SLIP-10, in which each node is a 32-byte key followed by its chain code. */
export function deriveSeed(mnemonic: string): Uint8Array {
  const masterSeed = Uint8Array.from(mnemonicToSeedSync(parseMnemonic(mnemonic)));
  let node = hmac(sha512, utf8ToBytes('ed25519 seed'), masterSeed);
  for (const index of DERIVATION_PATH) {
    const data = concatBytes(Uint8Array.of(0), node.slice(0, 32), uint32().encode(HARDENED_OFFSET + index));
    node = hmac(sha512, node.slice(32), data);
  }
  return node.slice(0, 32);
}

export function deriveKeypair(mnemonic: string): Keypair {
  return createKeypair(deriveSeed(mnemonic));
}
