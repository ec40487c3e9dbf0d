import { getAssetCode } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { getViewerSide } from '../agreements/parties';
import type { TextContext } from '../agreements/text-context';
import { useNetworkTime } from './use-network-time';
import { useFormat } from './use-format';

/** Re-renders the caller every second, which keeps its countdowns and available actions current. */
export function useTextContext(
  agreement: Pick<Agreement, 'viewerRole' | 'creatorRole' | 'assetId' | 'autoRelease'>,
): TextContext {
  return {
    format: useFormat(),
    now: useNetworkTime(),
    role: getViewerSide(agreement),
    assetCode: getAssetCode(agreement.assetId),
    autoRelease: agreement.autoRelease,
  };
}
