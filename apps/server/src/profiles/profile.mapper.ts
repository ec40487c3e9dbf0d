import type { Profile } from '@tramo/domain/schemas';
import type { ProfileEntity } from './profile.entity.ts';

export function toProfile(profile: ProfileEntity, sessionEmail: string | null): Profile {
  return {
    publicKey: profile.publicKey,
    userId: sessionEmail === null ? null : profile.userId,
    email: sessionEmail,
    displayName: profile.displayName,
    country: profile.country,
    fiatCurrency: profile.fiatCurrency,
    notificationPreferences: profile.notificationPreferences,
  };
}
