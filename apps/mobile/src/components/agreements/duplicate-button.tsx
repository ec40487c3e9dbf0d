import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { copyToDraft, hasDraftText } from '../../agreements/agreement-draft';
import { useFormat } from '../../hooks/use-format';
import { getNetworkTime } from '../../services/api/network-time';
import { replaceAgreementDraft, useAgreementDraftStore } from '../../stores/agreement-draft-store';
import { Button, ConfirmSheet, Notice } from '../ui';

interface DuplicateButtonProps {
  agreement: Agreement;
  variant: 'link' | 'secondary';
}

export function DuplicateButton({ agreement, variant }: DuplicateButtonProps): ReactNode {
  const { decimalSeparator } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const [replacesDraft, setReplacesDraft] = useState(false);

  function openConfirmation(): void {
    setReplacesDraft(hasDraftText(useAgreementDraftStore.getState().draft));
    setIsConfirming(true);
  }

  function duplicateAgreement(): void {
    setIsConfirming(false);
    replaceAgreementDraft(copyToDraft(agreement, decimalSeparator, getNetworkTime()));
    router.navigate('/agreement/new');
  }

  return (
    <>
      <Button
        label={agreement.viewerRole ? 'Duplicate as a new draft' : 'Suggest different terms'}
        icon="duplicate-outline"
        variant={variant}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Reuse these terms?"
        message="You get a new draft to edit and share. This agreement stays as it is."
        confirmLabel="Edit the copy"
        onConfirm={duplicateAgreement}
      >
        {replacesDraft && <Notice title="This replaces the agreement you started writing" />}
      </ConfirmSheet>
    </>
  );
}
