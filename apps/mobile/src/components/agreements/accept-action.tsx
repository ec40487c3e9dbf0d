import { listAgreementSubjects } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getAgreementRoute } from '../../agreements/routes';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { useAcceptAgreementMutation } from '../../hooks/use-agreement-mutations';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { getErrorMessage } from '../../services/api/api-error';
import { formatCount } from '../../utils/text';
import { Button, ConfirmSheet, KeyValueRow, Notice, RowGroup } from '../ui';

export function AcceptAction({ agreement }: { agreement: Agreement }): ReactNode {
  const { format, role, assetCode } = useTextContext(agreement);
  const [isConfirming, setIsConfirming] = useState(false);
  const offlineReason = useOfflineReason();
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  const acceptance = useAcceptAgreementMutation(agreement.id);

  function acceptTerms(): void {
    acceptance.mutate(
      { shareCode: agreement.shareCode },
      {
        onSuccess: () => {
          setIsConfirming(false);
          router.replace(getAgreementRoute(agreement.id));
        },
      },
    );
  }

  if (unavailableReason) {
    return (
      <Notice
        tone="danger"
        icon="globe-outline"
        title="You can’t accept this agreement"
        action={{ label: 'See what is offered', onPress: () => router.navigate('/availability') }}
      >
        {unavailableReason} Ask the sender for terms that you can use.
      </Notice>
    );
  }

  return (
    <>
      <Button label="Accept terms" disabledReason={offlineReason} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Accept these terms?"
        message="They can’t change afterwards, and you’ll see each other’s email. Accepting moves no money."
        confirmLabel={`Accept as ${role}`}
        onConfirm={acceptTerms}
        isLoading={acceptance.isPending}
        error={acceptance.error && getErrorMessage(acceptance.error)}
      >
        <RowGroup>
          <KeyValueRow
            label={role === 'client' ? 'You pay' : 'You get'}
            value={format.formatAmount(agreement.total, assetCode)}
            caption={
              role === 'client'
                ? `plus ${format.formatPercent(agreement.operatorFeeRate)} and the network fee`
                : null
            }
          />
          <KeyValueRow
            label="Review"
            value={`${formatCount(agreement.reviewDays, 'day')}, ${agreement.autoRelease ? 'then automatic' : 'approval needed'}`}
          />
        </RowGroup>
      </ConfirmSheet>
    </>
  );
}
