import { createHmac } from 'node:crypto';
import { Keypair } from '@stellar/stellar-sdk';

/** Derives the keys of channels 0 to `channelCount` − 1. Raising the count keeps the existing keys. */
export function deriveChannelKeypairs(channelSecret: string, channelCount: number): Keypair[] {
  const rootSeed = Keypair.fromSecret(channelSecret).rawSecretKey();
  return Array.from({ length: channelCount }, (_, index) =>
    Keypair.fromRawEd25519Seed(createHmac('sha256', rootSeed).update(`tramo-channel:${index}`).digest()),
  );
}
