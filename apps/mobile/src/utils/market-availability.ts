import {
  checkAvailability,
  describeUnavailableReason,
  listSendSubjects,
  type AvailabilitySubject,
  type Market,
} from '@tramo/domain';
import type { Asset, AvailabilityConfig } from '@tramo/domain/schemas';

/** The operator's rules, evaluated for one country and platform. */
export interface MarketAvailability {
  config: AvailabilityConfig;
  market: Market;
  offeredAssets: Asset[];
  hiddenAssets: Asset[];
  isOffered: (subject: AvailabilitySubject) => boolean;
  /** If false, the balance can only be moved out whole. */
  isSendOffered: (assetId: string) => boolean;
  /** Returns a caption such as "Not offered in Mexico", or null if `subject` is offered. */
  describeRestriction: (subject: AvailabilitySubject) => string | null;
}

export function createMarketAvailability(config: AvailabilityConfig, market: Market): MarketAvailability {
  function isOffered(subject: AvailabilitySubject): boolean {
    return checkAvailability(config, subject, market).isOffered;
  }

  return {
    config,
    market,
    offeredAssets: config.assets.filter((asset) => isOffered({ assetId: asset.id })),
    hiddenAssets: config.assets.filter((asset) => !isOffered({ assetId: asset.id })),
    isOffered,
    isSendOffered: (assetId) => listSendSubjects(assetId).every(isOffered),
    describeRestriction: (subject) => {
      const availability = checkAvailability(config, subject, market);
      return availability.isOffered ? null : describeUnavailableReason(availability.reason, market);
    },
  };
}
