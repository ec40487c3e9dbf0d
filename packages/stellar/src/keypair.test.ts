import { describe, expect, it } from 'vitest';
import { deriveKeypair } from './keypair.ts';
import { MnemonicError } from './mnemonic.ts';

// Test cases 1 and 3 of SEP-5.
const SHORT_MNEMONIC = 'illness spike retreat truth genius clock brain pass fit cave bargain toe';
const LONG_MNEMONIC =
  'bench hurt jump file august wise shallow faculty impulse spring exact slush thunder author capable act ' +
  'festival slice deposit sauce coconut afford frown better';

describe('deriveKeypair', () => {
  it('opens the SEP-5 account of 12 words from another wallet', () => {
    expect(deriveKeypair(SHORT_MNEMONIC).publicKey).toBe(
      'GDRXE2BQUC3AZNPVFSCEZ76NJ3WWL25FYFK6RGZGIEKWE4SOOHSUJUJ6',
    );
  });

  it('opens the SEP-5 account of 24 words', () => {
    expect(deriveKeypair(LONG_MNEMONIC).publicKey).toBe(
      'GC3MMSXBWHL6CPOAVERSJITX7BH76YU252WGLUOM5CJX3E7UCYZBTPJQ',
    );
  });

  it('derives the same account from capitals and line breaks', () => {
    const pastedText = SHORT_MNEMONIC.toUpperCase().replaceAll(' ', '\n');

    expect(deriveKeypair(pastedText).publicKey).toBe(deriveKeypair(SHORT_MNEMONIC).publicKey);
  });

  it('derives no account from an invalid mnemonic', () => {
    expect(() => deriveKeypair(SHORT_MNEMONIC.replace('toe', 'zoo'))).toThrow(MnemonicError);
  });

  it('serializes without the secret', () => {
    const keypair = deriveKeypair(SHORT_MNEMONIC);

    expect(JSON.parse(JSON.stringify(keypair))).toEqual({ publicKey: keypair.publicKey });
  });
});
