import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/use-announcement';
import { getErrorMessage } from '../../services/api/api-error';
import { signOutOtherPhones } from '../../services/auth';
import { ConfirmSheet, ListRow } from '../ui';

export function OtherPhonesRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: signOutOtherPhones,
    onSuccess: () => setIsConfirming(false),
  });
  const result = isSuccess ? 'Other phones are signed out' : null;
  useAnnouncement(result);

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title="Sign out other phones"
        subtitle={result ?? 'If one was lost or stolen'}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out other phones?"
        message="They stop receiving your balances and agreements. Your wallet stays on them, so if someone else can unlock one, also send your money to a new wallet."
        confirmLabel="Yes, sign them out"
        onConfirm={mutate}
        isLoading={isPending}
        error={error && getErrorMessage(error)}
      />
    </>
  );
}
