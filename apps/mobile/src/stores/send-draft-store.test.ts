import type { Destination } from '@tramo/stellar';

import { buildAddress, USDC } from '../../test/wallet-fixtures';
import {
  applyDestination,
  applyTypedMemo,
  getDraftMemo,
  resetSendDraft,
  useSendDraftStore,
} from './send-draft-store';

const PLAIN_ADDRESS: Destination = { address: buildAddress(8), assetId: null, amount: null, memo: null };
const REQUEST: Destination = {
  address: buildAddress(9),
  assetId: USDC,
  amount: 125_000_000n,
  memo: { type: 'id', value: '7' },
};
const TYPED_MEMO = { type: 'text', value: 'Rent' } as const;

beforeEach(() => resetSendDraft());

it('drops the memo, asset and amount of a request when another address replaces it', () => {
  applyDestination(REQUEST);
  applyDestination(PLAIN_ADDRESS);

  expect(useSendDraftStore.getState()).toMatchObject({ memo: null, assetId: null, amountText: '' });
});

it('keeps the memo of a request when the same address is entered again', () => {
  applyDestination(REQUEST);
  applyDestination({ ...PLAIN_ADDRESS, address: REQUEST.address });

  expect(useSendDraftStore.getState().memo).toEqual(REQUEST.memo);
});

it('drops the memo of a request when the same address makes a request without one', () => {
  applyDestination(REQUEST);
  applyDestination({ ...REQUEST, memo: null });

  expect(getDraftMemo()).toBeNull();
});

it('drops a memo that was typed for another address', () => {
  applyDestination(PLAIN_ADDRESS);
  applyTypedMemo(TYPED_MEMO);

  applyDestination({ ...PLAIN_ADDRESS, address: buildAddress(10) });

  expect(getDraftMemo()).toBeNull();
});

it('keeps a memo that was typed before the address', () => {
  applyTypedMemo(TYPED_MEMO);

  applyDestination(PLAIN_ADDRESS);

  expect(getDraftMemo()).toEqual(TYPED_MEMO);
});

it('keeps a memo that was typed after the previous address was erased', () => {
  applyDestination(REQUEST);
  useSendDraftStore.setState({ addressText: '' });
  applyTypedMemo(TYPED_MEMO);

  applyDestination(PLAIN_ADDRESS);

  expect(useSendDraftStore.getState()).toMatchObject({ memo: TYPED_MEMO, amountText: '' });
});

it('does not trim the memo of a request', () => {
  applyDestination({ ...REQUEST, memo: { type: 'text', value: ' 7 ' } });

  expect(getDraftMemo()?.value).toBe(' 7 ');
});
