import { xdr } from '@stellar/stellar-sdk';
import { describe, expect, it } from 'vitest';
import { classifyResult, classifySimulationError } from './classify-failure.ts';

const FAILED_PAYMENT = {
  tx_failed: [{ op_inner: { payment: 'success' } }, { op_inner: { payment: 'no_trust' } }],
};

const SEND = { type: 'send', feePayer: 'user' } as const;

function createResult(result: xdr.JsonValue) {
  return xdr.TransactionResult.fromJson({ fee_charged: '100', result, ext: 'v0' });
}

describe('classifyResult', () => {
  it('reports the operation that failed', () => {
    expect(classifyResult(createResult(FAILED_PAYMENT), SEND)).toBe('recipient_no_trustline');
  });

  it('reads the inner result of a fee bump', () => {
    const pair = {
      transaction_hash: '00'.repeat(32),
      result: { fee_charged: '0', result: FAILED_PAYMENT, ext: 'v0' },
    };

    expect(classifyResult(createResult({ tx_fee_bump_inner_failed: pair }), SEND)).toBe(
      'recipient_no_trustline',
    );
  });

  it.each([
    ['user', 'insufficient_balance'],
    ['operator', 'fee_account_empty'],
  ] as const)('attributes a short balance to the %s who pays the fee', (feePayer, expectedCode) => {
    expect(classifyResult(createResult('tx_insufficient_balance'), { ...SEND, feePayer })).toBe(expectedCode);
  });

  it.each([
    ['addAsset', 'insufficient_balance'],
    ['activate', 'fee_account_empty'],
  ] as const)(
    'attributes a low reserve in a covered %s to the account that holds it',
    (type, expectedCode) => {
      const result = createResult({ tx_failed: [{ op_inner: { change_trust: 'low_reserve' } }] });

      expect(classifyResult(result, { type, feePayer: 'operator' })).toBe(expectedCode);
    },
  );

  it('falls back to unknown', () => {
    expect(classifyResult(createResult('tx_internal_error'), SEND)).toBe('unknown');
  });
});

describe('classifySimulationError', () => {
  it.each([
    ['HostError: Error(Contract, #13)', 'recipient_no_trustline'],
    ['HostError: Error(Contract, #111)', 'state_changed'],
    ['HostError: Error(Storage, ExistingValue)', 'state_changed'],
    ['HostError: Error(Budget, ExceededLimit)', 'unknown'],
  ])('maps %s to %s', (error, expectedCode) => {
    expect(classifySimulationError(error)).toBe(expectedCode);
  });
});
