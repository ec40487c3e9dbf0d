import { verify } from 'node:crypto';
import { StrKey, type xdr } from '@stellar/stellar-sdk';
import { findAccount } from '../ledger/accounts.ts';
import type { EntryStore } from '../ledger/entry-store.ts';
import type { SignedPart } from './transaction.ts';

/** Checks an envelope's signatures, and tracks which were needed: the network refuses any other. */
export class SignatureChecker {
  private readonly signatureByAccount = new Map<string, xdr.DecoratedSignature>();

  constructor(
    private readonly store: EntryStore,
    private readonly part: SignedPart,
  ) {}

  /** An account that does not exist yet signs with its master key. */
  isSignedBy(address: string): boolean {
    if (this.signatureByAccount.has(address)) return true;
    const signerKeys = (findAccount(this.store, address)?.signers ?? []).flatMap(({ key }) =>
      key.type === 'signerKeyTypeEd25519' ? [key.ed25519.toBytes()] : [],
    );
    const publicKeys = [StrKey.decodeEd25519PublicKey(address), ...signerKeys];
    const signature = this.part.signatures.find((candidate) =>
      publicKeys.some((publicKey) => verifySignature(this.part.hash, publicKey, candidate)),
    );
    if (signature) this.signatureByAccount.set(address, signature);
    return signature !== undefined;
  }

  hasUnusedSignature(): boolean {
    return new Set(this.signatureByAccount.values()).size < this.part.signatures.length;
  }
}

function verifySignature(
  hash: string,
  publicKey: Uint8Array,
  { hint, signature }: xdr.DecoratedSignature,
): boolean {
  if (Buffer.compare(publicKey.subarray(-4), hint.toBytes()) !== 0) return false;
  const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey).toString('base64url') };
  return verify(null, Buffer.from(hash, 'hex'), { key, format: 'jwk' }, signature.toBytes());
}
