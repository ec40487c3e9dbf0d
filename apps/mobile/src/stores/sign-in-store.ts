import { create } from 'zustand';

import { getDeviceCountry } from '../services/country-search';

interface SignInDraft {
  email: string;
  country: string | null;
  /** Unix milliseconds from which another code may be requested. */
  resendAt: number;
  /** A code works once, so its token is kept in case the wallet proof has to be repeated. */
  emailToken: string | null;
}

export const useSignInStore = create<SignInDraft>(() => ({
  email: '',
  country: getDeviceCountry(),
  resendAt: 0,
  emailToken: null,
}));
