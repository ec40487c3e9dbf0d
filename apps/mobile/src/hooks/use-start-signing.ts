import { useRouter } from 'expo-router';

import type { SigningRequest } from '../services/signing/signing-request';
import { useSigningStore } from '../stores/signing-store';

export function useStartSigning(): (request: SigningRequest) => void {
  const router = useRouter();
  return (request) => {
    useSigningStore.setState({ request });
    // Unlike `push`, `navigate` opens one screen on a double tap.
    router.navigate('/sign/review');
  };
}
