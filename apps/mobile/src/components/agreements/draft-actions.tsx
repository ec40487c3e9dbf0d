import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getAgreementRoute } from '../../agreements/routes';
import { useCancelAgreementMutation } from '../../hooks/use-agreement-mutations';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { getErrorMessage } from '../../services/api/api-error';
import { Button, ConfirmSheet } from '../ui';

export function DraftActions({ agreement }: { agreement: Agreement }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const offlineReason = useOfflineReason();
  const cancellation = useCancelAgreementMutation(agreement.id);

  return (
    <>
      <Button
        label="Share the terms"
        icon="share-outline"
        onPress={() => router.navigate(`${getAgreementRoute(agreement.id)}/share`)}
      />
      <Button
        label="Cancel draft"
        variant="secondary"
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Cancel this draft?"
        message="Its link stops working. You can still duplicate it as a new draft."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep draft"
        isDestructive
        onConfirm={() => cancellation.mutate()}
        isLoading={cancellation.isPending}
        error={cancellation.error && getErrorMessage(cancellation.error)}
      />
    </>
  );
}
