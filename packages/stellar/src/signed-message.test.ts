import { describe, expect, it } from 'vitest';
import { createKeypair } from './keypair.ts';
import { signMessage, verifyMessage } from './signed-message.ts';
import { decodeStrKey, encodeStrKey } from './strkey.ts';

// The first test case of SEP-53.
const keypair = createKeypair(
  decodeStrKey('seed', 'SAKICEVQLYWGSOJS4WW7HZJWAHZVEEBS527LHK5V4MLJALYKICQCJXMW'),
);
const MESSAGE = 'Hello, World!';
const SIGNATURE = 'fO5dbYhXUhBMhe6kId/cuVq/AfEnHRHEvsP8vXh03M1uLpi5e46yO2Q8rEBzu3feXQewcQE5GArp88u6ePK6BA==';

describe('signMessage', () => {
  it('gives the SEP-53 signature', () => {
    expect(signMessage(keypair, MESSAGE)).toBe(SIGNATURE);
  });
});

describe('verifyMessage', () => {
  it('accepts the SEP-53 signature', () => {
    expect(verifyMessage(keypair.publicKey, MESSAGE, SIGNATURE)).toBe(true);
  });

  it.each([
    ['another message', keypair.publicKey, 'Hello', SIGNATURE],
    ['another key', createKeypair(new Uint8Array(32)).publicKey, MESSAGE, SIGNATURE],
    ['a malformed key', 'G123', MESSAGE, SIGNATURE],
    ['a malformed signature', keypair.publicKey, MESSAGE, '***'],
  ])('rejects %s', (_description, publicKey, message, signature) => {
    expect(verifyMessage(publicKey, message, signature)).toBe(false);
  });

  it('rejects the identity point as a key', () => {
    const signature = Buffer.alloc(64);
    signature[0] = 1;
    const publicKey = encodeStrKey('account', signature.subarray(0, 32));

    expect(verifyMessage(publicKey, MESSAGE, signature.toString('base64'))).toBe(false);
  });
});
