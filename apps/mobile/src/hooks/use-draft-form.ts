import type { FieldErrors } from '@tramo/domain';
import type { AgreementInput } from '@tramo/domain/schemas';
import { parseDraft, type OfferedDraft } from '../agreements/agreement-draft';
import { useAgreementDraftStore } from '../stores/agreement-draft-store';
import type { MarketAvailability } from '../utils/market-availability';
import { useNetworkTime } from './use-network-time';
import { useFormat } from './use-format';

const DEADLINE_CHECK_INTERVAL_MS = 60_000;

export interface DraftForm {
  draft: OfferedDraft;
  input: AgreementInput;
  errors: FieldErrors;
  availability: MarketAvailability;
  now: Date;
}

/** Returns the stored draft reduced to what is offered, and validated. Null until an asset is offered. */
export function useDraftForm(availability: MarketAvailability | undefined): DraftForm | null {
  const storedDraft = useAgreementDraftStore((state) => state.draft);
  const { locale } = useFormat();
  const now = useNetworkTime(DEADLINE_CHECK_INTERVAL_MS);
  if (!availability) return null;

  const { offeredAssets } = availability;
  // An issued asset is the default because the price of XLM can move a lot during an agreement.
  const asset =
    offeredAssets.find(({ id }) => id === storedDraft.assetId) ??
    offeredAssets.find(({ issuer }) => issuer) ??
    offeredAssets[0];
  if (!asset) return null;

  const autoRelease = storedDraft.autoRelease && availability.isOffered({ feature: 'autoRelease' });
  const draft = { ...storedDraft, assetId: asset.id, autoRelease };
  return { draft, availability, now, ...parseDraft(draft, locale, now) };
}
