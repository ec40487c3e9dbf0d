import { getAssetCode } from './asset.ts';
import type {
  AvailabilitySubject,
  Feature,
  Market,
  Platform,
  UnavailableReason,
  UnavailableSubject,
} from './availability.ts';
import { getCountryName } from './countries.ts';

export const FEATURE_NAMES: Record<Feature, string> = {
  agreements: 'Protected agreements',
  autoRelease: 'Automatic release',
  send: 'Send',
  remittances: 'Remittances',
  cashWithdrawal: 'Cash withdrawal',
  localServices: 'Local services',
};

export const PLATFORM_NAMES: Record<Platform, string> = { ios: 'iOS', android: 'Android' };

export function getSubjectName(subject: AvailabilitySubject): string {
  return 'feature' in subject ? FEATURE_NAMES[subject.feature] : getAssetCode(subject.assetId);
}

/** Returns a caption such as "Not offered in Mexico". */
export function describeUnavailableReason(reason: UnavailableReason, market: Market): string {
  const countryName = getCountryName(market.country);
  const captions: Record<UnavailableReason, string> = {
    disabled: 'Not offered right now',
    country: `Not offered in ${countryName}`,
    platform: `Not offered on ${PLATFORM_NAMES[market.platform]}`,
    noAsset: `No asset is offered in ${countryName}`,
    noPartner: `No partner serves ${countryName} yet`,
    noLiquidity: 'No partner has funds available now',
  };
  return captions[reason];
}

/** Returns a message such as "EURC: Not offered in Mexico." */
export function describeUnavailableSubject({ subject, reason }: UnavailableSubject, market: Market): string {
  return `${getSubjectName(subject)}: ${describeUnavailableReason(reason, market)}.`;
}
