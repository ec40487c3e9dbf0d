import { getOtherRole, shortenAddress, type Role } from '@tramo/domain';
import type { Agreement, Party } from '@tramo/domain/schemas';

/** Returns the viewer's role or, for the holder of a Draft's link, the role that accepting would give them. */
export function getViewerSide({
  viewerRole,
  creatorRole,
}: Pick<Agreement, 'viewerRole' | 'creatorRole'>): Role {
  return viewerRole ?? getOtherRole(creatorRole);
}

export function getCounterparty(agreement: Agreement): Party | null {
  return agreement[getOtherRole(getViewerSide(agreement))];
}

export function getPartyName({ displayName, publicKey }: Party): string {
  return displayName || shortenAddress(publicKey);
}

/** Rules and events name a party by role, because a display name is unverified. */
export function describeParty(role: Role, viewerRole: Role): string {
  return role === viewerRole ? 'you' : `the ${role}`;
}

export function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
