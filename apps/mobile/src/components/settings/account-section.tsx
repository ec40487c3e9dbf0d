import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSession } from '../../hooks/use-session';
import { getErrorMessage } from '../../services/api/api-error';
import { signOut } from '../../services/auth';
import { ConfirmSheet, ListRow, RowGroup, SectionLabel } from '../ui';

export function AccountSection(): ReactNode {
  const { isSignedIn } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: signOut,
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title="Fees and availability"
          onPress={() => router.push('/availability')}
        />
        {isSignedIn && (
          <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Remove wallet"
          titleColor="danger"
          onPress={() => router.push('/settings/remove-wallet')}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Your wallet stays on this phone, and you can still send and receive. Agreement deadlines keep running, and you’ll need to sign in to see them."
        confirmLabel="Yes, sign out"
        onConfirm={mutate}
        isLoading={isPending}
        error={error && getErrorMessage(error)}
      />
    </>
  );
}
