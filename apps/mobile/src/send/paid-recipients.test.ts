import { buildAddress } from '../../test/wallet-fixtures';
import { findSimilarAddress, mergePaidRecipients } from './paid-recipients';

describe('findSimilarAddress', () => {
  it('finds a known address with the same ends', () => {
    expect(findSimilarAddress('GAB222XYZ', ['GCC111AAA', 'GAB111XYZ'])).toBe('GAB111XYZ');
  });

  it('ignores an address that shares only its start', () => {
    expect(findSimilarAddress('GAB111AAA', ['GAB111XYZ'])).toBeUndefined();
  });

  it('accepts an address that was itself paid before', () => {
    expect(findSimilarAddress('GAB222XYZ', ['GAB111XYZ', 'GAB222XYZ'])).toBeUndefined();
  });
});

describe('mergePaidRecipients', () => {
  const stored = { address: buildAddress(8), memo: null, paidAt: '2027-01-01T00:00:00Z' };
  const address = buildAddress(9);
  const payment = {
    kind: 'sent',
    status: 'confirmed',
    amount: '5',
    counterparty: address,
    memo: null,
    at: '2027-01-02T00:00:00Z',
  } as const;

  it('lists a recipient who was paid from another device once, by the time of payment', () => {
    const { recentRecipients } = mergePaidRecipients([stored], [payment, payment]);

    expect(recentRecipients).toEqual([{ address, memo: null, paidAt: payment.at }, stored]);
  });

  it('knows, but does not list, a recipient whose memo has an unknown type', () => {
    const recipients = mergePaidRecipients([], [{ ...payment, memo: '7' }]);

    expect(recipients).toEqual({ addresses: [address], recentRecipients: [] });
  });

  it.each([
    ['a sender', { kind: 'received' }],
    ['a pending payment', { status: 'pending' }],
    ['a transfer of zero', { amount: '0' }],
  ] as const)('ignores %s', (_description, changes) => {
    expect(mergePaidRecipients([], [{ ...payment, ...changes }]).addresses).toEqual([]);
  });

  it('ignores a look-alike of a stored recipient', () => {
    const storedAddress = `${address.slice(0, 3)}222${address.slice(-3)}`;

    const { addresses } = mergePaidRecipients([{ ...stored, address: storedAddress }], [payment]);

    expect(addresses).toEqual([storedAddress]);
  });
});
