import { deriveEscrowTerms, hashEvidence, toStroops } from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import { getEscrowContractId, type FundAction } from '@tramo/stellar';

import { buildAgreement, buildEvidence, buildMilestone } from '../../../test/agreement-fixtures';
import {
  buildAddress,
  buildPreparedTransaction,
  KEYPAIR,
  NETWORK,
  SEND_ACTION,
  SEND_REQUEST,
  USDC,
} from '../../../test/wallet-fixtures';
import type { SigningRequest } from './signing-request';
import { verifyTransaction } from './verify-transaction';

const ATTACKER = buildAddress(66);
const FEE_TOO_HIGH = expect.objectContaining({ code: 'fee_too_high' });
const MISMATCH = expect.objectContaining({ code: 'mismatch' });

const milestone = buildMilestone();
const agreement = buildAgreement({
  client: { publicKey: KEYPAIR.publicKey, displayName: null, email: null },
  provider: { publicKey: buildAddress(7), displayName: null, email: null },
  milestones: [milestone, buildMilestone({ id: 'milestone-2', index: 1, amount: '15' })],
  total: '25',
});
const fundAction: FundAction = { type: 'fund', ...deriveEscrowTerms(agreement, NETWORK) };
const callTarget = {
  contractId: getEscrowContractId(KEYPAIR.publicKey, fundAction.termsHash, NETWORK.passphrase),
  milestoneIndex: 0,
};

function verifyPrepared(request: SigningRequest, prepared: PreparedTransaction) {
  return verifyTransaction(request, prepared, { network: NETWORK, signer: KEYPAIR.publicKey });
}

describe('a send', () => {
  const prepared = buildPreparedTransaction(SEND_ACTION);

  it('computes the fees and the total instead of repeating the server’s', () => {
    const quote = { operatorFeePct: '0.01', operatorFee: '0', networkFee: '0', total: '5' };

    const verified = verifyPrepared(SEND_REQUEST, { ...prepared, quote });

    expect(verified.quote).toEqual({
      operatorFeePct: '0.01',
      operatorFee: '0.05',
      networkFee: '0.00002',
      total: '5.05002',
    });
  });

  it.each([
    ['destination', { destination: ATTACKER }],
    ['amount', { amount: toStroops('500') }],
    ['asset', { assetId: USDC }],
    ['memo', { memo: null }],
    ['operator fee', { operatorFee: toStroops('1') }],
  ])('is refused when the server changes its %s', (_name, changes) => {
    const tampered = buildPreparedTransaction({ ...SEND_ACTION, ...changes });

    expect(() => verifyPrepared(SEND_REQUEST, tampered)).toThrow(MISMATCH);
  });

  it('is refused when the server names another fee recipient', () => {
    const tampered = buildPreparedTransaction(SEND_ACTION, { ...NETWORK, feeAccount: ATTACKER });

    expect(() => verifyPrepared(SEND_REQUEST, tampered)).toThrow(MISMATCH);
  });

  it('is refused when the server charges an operator fee on a move-out', () => {
    expect(() => verifyPrepared({ ...SEND_REQUEST, isMoveOut: true }, prepared)).toThrow(MISMATCH);
  });

  it('is refused with a network fee one stroop above the maximum', () => {
    const parameters = { ...prepared.parameters, fee: String(NETWORK.maxNetworkFee + 1n) };

    expect(() => verifyPrepared(SEND_REQUEST, { ...prepared, parameters })).toThrow(FEE_TOO_HIGH);
  });

  it('is refused with an operator fee above 10%', () => {
    const overpriced = buildPreparedTransaction({ ...SEND_ACTION, operatorFee: toStroops('0.55') });
    const quote = { ...overpriced.quote, operatorFeePct: '0.11' };

    expect(() => verifyPrepared(SEND_REQUEST, { ...overpriced, quote })).toThrow(FEE_TOO_HIGH);
  });

  it('is refused with a network fee that is not a number', () => {
    const parameters = { ...prepared.parameters, fee: 'free' };

    expect(() => verifyPrepared(SEND_REQUEST, { ...prepared, parameters })).toThrow(MISMATCH);
  });
});

describe('funding', () => {
  it('totals the milestones and ignores the total that the server states', () => {
    const request = { type: 'fund', agreement: { ...agreement, total: '1' } } as const;

    expect(verifyPrepared(request, buildPreparedTransaction(fundAction)).quote.total).toBe('25.25002');
  });

  it('is refused with an operator fee above 10%', () => {
    const overpriced = { ...agreement, operatorFeeRate: '0.11' };
    const prepared = buildPreparedTransaction({ type: 'fund', ...deriveEscrowTerms(overpriced, NETWORK) });

    expect(() => verifyPrepared({ type: 'fund', agreement: overpriced }, prepared)).toThrow(FEE_TOO_HIGH);
  });

  it.each([
    ['provider', buildPreparedTransaction({ ...fundAction, provider: ATTACKER })],
    ['arbiter', buildPreparedTransaction(fundAction, { ...NETWORK, arbiterAccount: ATTACKER })],
    ['Wasm hash', buildPreparedTransaction(fundAction, { ...NETWORK, escrowWasmHash: 'cd'.repeat(32) })],
  ])('is refused when the server changes the %s', (_name, tampered) => {
    expect(() => verifyPrepared({ type: 'fund', agreement }, tampered)).toThrow(MISMATCH);
  });
});

describe('a milestone action', () => {
  it('commits to the normalized text and the files', () => {
    const evidence = buildEvidence('logo');
    const evidenceHash = hashEvidence('Done.', [evidence.sha256]);
    const prepared = buildPreparedTransaction({ type: 'recordDelivery', evidenceHash, ...callTarget });

    const verified = verifyPrepared(
      { type: 'recordDelivery', agreement, milestone, text: ' Done.\n', evidence: [evidence] },
      prepared,
    );

    expect(verified.transaction.hash).toBe(prepared.hash);
  });

  it('is refused when the server displays a smaller amount than the contract holds', () => {
    const understated = { ...milestone, amount: '1' };
    const displayed = {
      ...agreement,
      ...callTarget,
      milestones: [understated, ...agreement.milestones.slice(1)],
    };
    const prepared = buildPreparedTransaction({ type: 'approve', ...callTarget });

    expect(() =>
      verifyPrepared({ type: 'approve', agreement: displayed, milestone: understated }, prepared),
    ).toThrow(MISMATCH);
  });

  it('is refused when the server gives a milestone the index of another', () => {
    const relabeled = { ...milestone, index: 1 };
    const displayed = { ...agreement, milestones: [relabeled, ...agreement.milestones.slice(1)] };
    const prepared = buildPreparedTransaction({ type: 'approve', ...callTarget, milestoneIndex: 1 });

    expect(() =>
      verifyPrepared({ type: 'approve', agreement: displayed, milestone: relabeled }, prepared),
    ).toThrow(MISMATCH);
  });
});
