import {
  type AvailabilityRules,
  checkAvailability,
  findUnavailableSubject,
  listAgreementSubjects,
  listSubjectRules,
  type Market,
} from '@tramo/domain';
import type { MarketSize, RuleImpact } from '@tramo/domain/schemas';

/** Unfunded agreements that have the same requirements. */
export interface AgreementGroup {
  assetId: string;
  autoRelease: boolean;
  /** One for a Draft, two for an accepted agreement. */
  partyMarkets: Market[];
  agreementCount: number;
}

/** Counts the users who are offered something under `from` that they are not offered under `to`. */
function countLosingUsers(from: AvailabilityRules, to: AvailabilityRules, markets: MarketSize[]): number {
  const subjects = listSubjectRules(from).map(({ subject }) => subject);
  return markets
    .filter((market) => {
      const offeredSubjects = subjects.filter(
        (subject) => checkAvailability(from, subject, market).isOffered,
      );
      return findUnavailableSubject(to, offeredSubjects, market) !== null;
    })
    .reduce((total, market) => total + market.userCount, 0);
}

function isFundable(rules: AvailabilityRules, group: AgreementGroup): boolean {
  const subjects = listAgreementSubjects(group);
  return group.partyMarkets.every((market) => findUnavailableSubject(rules, subjects, market) === null);
}

export function calculateImpact(
  currentRules: AvailabilityRules,
  changedRules: AvailabilityRules,
  markets: MarketSize[],
  agreementGroups: AgreementGroup[],
): RuleImpact {
  return {
    losingUserCount: countLosingUsers(currentRules, changedRules, markets),
    gainingUserCount: countLosingUsers(changedRules, currentRules, markets),
    blockedAgreementCount: agreementGroups
      .filter((group) => isFundable(currentRules, group) && !isFundable(changedRules, group))
      .reduce((total, group) => total + group.agreementCount, 0),
  };
}
