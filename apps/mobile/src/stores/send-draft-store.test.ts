import type { Destination } from '@tramo/stellar';

import { buildAddress, EURC, USDC } from '../../test/wallet-fixtures';
import { applyDestination, resetSendDraft, useSendDraftStore } from './send-draft-store';

const PLAIN_ADDRESS: Destination = { address: buildAddress(8), assetId: null, amount: null, memo: null };
const REQUEST: Destination = {
  address: buildAddress(9),
  assetId: USDC,
  amount: 125_000_000n,
  memo: { type: 'id', value: '7' },
};

beforeEach(() => resetSendDraft());

it('drops the memo of a request when another address replaces it', () => {
  applyDestination(REQUEST);
  applyDestination(PLAIN_ADDRESS);

  expect(useSendDraftStore.getState().memo).toBeNull();
});

it('keeps the memo of a request when the same address is entered again', () => {
  applyDestination(REQUEST);
  applyDestination({ ...PLAIN_ADDRESS, address: REQUEST.address });

  expect(useSendDraftStore.getState().memo).toEqual(REQUEST.memo);
});

it('keeps a memo that was typed before the address', () => {
  const memo = { type: 'text', value: 'Rent' } as const;
  useSendDraftStore.setState({ memo });

  applyDestination(PLAIN_ADDRESS);

  expect(useSendDraftStore.getState().memo).toEqual(memo);
});

it('keeps the asset of a move-out when a request names another', () => {
  resetSendDraft({ assetId: EURC, isMoveOut: true });

  applyDestination(REQUEST);

  expect(useSendDraftStore.getState().assetId).toBe(EURC);
});
