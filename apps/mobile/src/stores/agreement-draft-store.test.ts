import type { AgreementInput } from '@tramo/domain/schemas';
import { registerFakeServices } from '../../test/fake-services';
import { EMPTY_DRAFT } from '../agreements/agreement-draft';
import { replaceAgreementDraft, reserveAgreementId, updateAgreementDraft } from './agreement-draft-store';

const INPUT: AgreementInput = { ...EMPTY_DRAFT, title: 'Brand', assetId: 'native', milestones: [] };

beforeEach(() => {
  registerFakeServices();
  replaceAgreementDraft(EMPTY_DRAFT);
});

it('keeps the id across an update that leaves the input equal', () => {
  const firstId = reserveAgreementId(INPUT);

  updateAgreementDraft({ assetId: 'native' });

  expect(reserveAgreementId({ ...INPUT })).toBe(firstId);
});

it('gives an edited input a new id', () => {
  const firstId = reserveAgreementId(INPUT);

  expect(reserveAgreementId({ ...INPUT, reviewDays: 7 })).not.toBe(firstId);
});

it('gives a new draft with equal terms a new id', () => {
  const firstId = reserveAgreementId(INPUT);

  replaceAgreementDraft(EMPTY_DRAFT);

  expect(reserveAgreementId(INPUT)).not.toBe(firstId);
});
