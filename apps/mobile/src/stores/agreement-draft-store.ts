import type { AgreementInput } from '@tramo/domain/schemas';
import { EMPTY_DRAFT, type AgreementDraft } from '../agreements/agreement-draft';
import { getServices } from '../services/registry';
import { createWalletStore } from './create-wallet-store';

interface AgreementDraftState {
  draft: AgreementDraft;
  /** The latest attempt to save `draft`, whose response may have been lost. */
  attempt: { agreementId: string; inputJson: string } | null;
}

export const useAgreementDraftStore = createWalletStore<AgreementDraftState>(
  { name: 'agreement-draft', version: 1 },
  () => ({ draft: EMPTY_DRAFT, attempt: null }),
);

export function updateAgreementDraft(changes: Partial<AgreementDraft>): void {
  useAgreementDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

export function replaceAgreementDraft(draft: AgreementDraft): void {
  useAgreementDraftStore.setState({ draft, attempt: null });
}

/**
 * The server answers a known id with the stored agreement. An equal `input` therefore keeps its id,
 * so that a retry creates one agreement, and an edited one gets a new id, so that no edit is dropped.
 */
export function reserveAgreementId(input: AgreementInput): string {
  const { attempt } = useAgreementDraftStore.getState();
  const inputJson = JSON.stringify(input);
  if (attempt?.inputJson === inputJson) return attempt.agreementId;

  const agreementId = getServices().random.createUuid();
  useAgreementDraftStore.setState({ attempt: { agreementId, inputJson } });
  return agreementId;
}
