import { EMPTY_DRAFT, type AgreementDraft } from '../agreements/agreement-draft';
import { getServices } from '../services/registry';
import { createWalletStore } from './create-wallet-store';

interface AgreementDraftState {
  draft: AgreementDraft;
  agreementId: string | null;
}

export const useAgreementDraftStore = createWalletStore<AgreementDraftState>(
  { name: 'agreement-draft', version: 1 },
  () => ({
    draft: EMPTY_DRAFT,
    agreementId: null,
  }),
);

export function updateAgreementDraft(changes: Partial<AgreementDraft>): void {
  useAgreementDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes }, agreementId: null }));
}

/** Returns the same id until the draft changes, so that a retry after a lost response creates one agreement. */
export function reserveAgreementId(): string {
  const agreementId = useAgreementDraftStore.getState().agreementId ?? getServices().random.createUuid();
  useAgreementDraftStore.setState({ agreementId });
  return agreementId;
}
