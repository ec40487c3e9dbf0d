import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useLockStore } from '../stores/lock-store';
import { usePendingLinkStore } from '../stores/pending-link-store';
import { useSession } from './use-session';

/** Opens the agreement link that arrived earlier, once the main screens are in front and unlocked. */
export function usePendingLink(): void {
  const { shareCode } = usePendingLinkStore();
  const { isSignedIn } = useSession();
  const isLocked = useLockStore((state) => state.isLocked);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!shareCode || isLocked || !isFocused) return;
    usePendingLinkStore.setState({ shareCode: null });
    router.push(`/invitation/${shareCode}`);
    // Sign-in removes itself from the stack when it succeeds, which reveals the invitation.
    if (!isSignedIn) router.push('/sign-in');
  }, [shareCode, isSignedIn, isLocked, isFocused]);
}
