export function getAgreementRoute(agreementId: string): `/agreement/${string}` {
  return `/agreement/${agreementId}`;
}

export function getMilestoneRoute(
  agreementId: string,
  milestoneIndex: number,
): `/agreement/${string}/milestone/${number}` {
  return `${getAgreementRoute(agreementId)}/milestone/${milestoneIndex}`;
}
