import type { Party } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { getInitials } from '../../agreements/parties';
import type { Tone } from '../../constants/theme';
import { IconCircle } from '../ui';

interface PartyAvatarProps {
  /** null while nobody has accepted. */
  party: Pick<Party, 'displayName'> | null;
  tone: Tone;
}

export function PartyAvatar({ party, tone }: PartyAvatarProps): ReactNode {
  if (!party) return <IconCircle icon="link" />;
  const initials = getInitials(party.displayName ?? '');
  return initials ? <IconCircle text={initials} tone={tone} /> : <IconCircle icon="person" tone={tone} />;
}
