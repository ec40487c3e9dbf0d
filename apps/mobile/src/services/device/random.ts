import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './types';

export const random: RandomSource = {
  // expo-crypto's getRandomBytes can fall back to Math.random in a debug build; getRandomValues cannot.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => randomUUID(),
};
