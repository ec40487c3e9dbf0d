import { Injectable } from '@nestjs/common';
import type { Platform } from '@tramo/domain';
import type { Profile, ProfileUpdate } from '@tramo/domain/schemas';
import { EntityManager } from 'typeorm';
import type { Caller } from '../auth/access.decorator.ts';
import { createValidationError } from '../common/validation.ts';
import { acquireTransactionLock } from '../database/advisory-lock.ts';
import { NetworkClock } from '../stellar/network-clock.ts';
import { ProfileEntity } from './profile.entity.ts';
import { toProfile } from './profile.mapper.ts';

interface Registration {
  publicKey: string;
  email: string | null;
  country?: string;
  platform?: Platform;
}

@Injectable()
export class ProfilesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: NetworkClock,
  ) {}

  /** Creates the profile of a new key, or updates a known one with the values that `registration` has. */
  async registerKey(transaction: EntityManager, registration: Registration): Promise<ProfileEntity> {
    const { publicKey } = registration;
    await acquireTransactionLock(transaction, `profile:${publicKey}`);
    const existing = await transaction.findOneBy(ProfileEntity, { publicKey });

    const country = registration.country ?? existing?.country;
    const platform = registration.platform ?? existing?.platform;
    if (!country) throw createValidationError({ country: 'Choose your country.' });
    if (!platform)
      throw createValidationError({ platform: 'Send the X-Tramo-Platform header: ios or android.' });

    const email = registration.email ?? existing?.email;
    const createdAt = existing?.createdAt ?? this.clock.getTime();
    await transaction.upsert(ProfileEntity, { publicKey, email, country, platform, createdAt }, [
      'publicKey',
    ]);
    return transaction.findOneByOrFail(ProfileEntity, { publicKey });
  }

  async getProfile({ publicKey, email }: Caller): Promise<Profile> {
    return toProfile(await this.manager.findOneByOrFail(ProfileEntity, { publicKey }), email);
  }

  updateProfile({ publicKey, email }: Caller, update: ProfileUpdate): Promise<Profile> {
    return this.manager.transaction(async (transaction) => {
      const profile = await transaction.findOneOrFail(ProfileEntity, {
        where: { publicKey },
        lock: { mode: 'for_no_key_update' },
      });
      const notificationPreferences = {
        ...profile.notificationPreferences,
        ...update.notificationPreferences,
      };
      Object.assign(profile, update, { notificationPreferences });
      if (profile.displayName === '') profile.displayName = null;
      return toProfile(await transaction.save(profile), email);
    });
  }

  async clearPushToken(manager: EntityManager, publicKey: string): Promise<void> {
    await manager.update(ProfileEntity, { publicKey }, { pushToken: null });
  }
}
