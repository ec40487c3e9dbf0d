import { create } from 'zustand';

import type { SigningRequest } from '../services/signing/signing-request';

/** The request under review. It is not a route parameter, so that a link cannot open Review & sign. */
export const useSigningStore = create<{ request: SigningRequest | null }>(() => ({ request: null }));
