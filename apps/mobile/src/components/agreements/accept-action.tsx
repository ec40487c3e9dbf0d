import { calculateOperatorFee, listAgreementSubjects, toStroops } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';
import { useAcceptAgreementMutation } from '../../hooks/use-agreement-mutations';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { getErrorMessage } from '../../services/api/api-error';
import { formatCount } from '../../utils/text';
import { Button, ConfirmSheet, KeyValueRow, RowGroup } from '../ui';

export function AcceptAction({ agreement }: { agreement: Agreement }): ReactNode {
  const { format, role, assetCode } = useTextContext(agreement);
  const [isConfirming, setIsConfirming] = useState(false);
  const offlineReason = useOfflineReason();
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  const acceptance = useAcceptAgreementMutation(agreement.id);
  const total = toStroops(agreement.total);
  const fiatEstimate = useFiatEstimate()({ assetId: agreement.assetId, amount: total });
  const operatorFee = format.formatAmount(calculateOperatorFee(total, agreement.operatorFeeRate), assetCode);

  return (
    <>
      <Button
        label="Accept terms"
        isDisabled={unavailableReason !== null}
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Accept these terms?"
        message="They can’t change afterwards, and you’ll see each other’s email. Accepting moves no money."
        confirmLabel={`Accept as ${role}`}
        onConfirm={() => acceptance.mutate({ shareCode: agreement.shareCode })}
        isLoading={acceptance.isPending}
        error={acceptance.error && getErrorMessage(acceptance.error)}
      >
        <RowGroup>
          <KeyValueRow
            label={role === 'client' ? 'You pay' : 'You get'}
            value={format.formatAmount(total, assetCode)}
            caption={
              role === 'client'
                ? `+ ${operatorFee} operator fee + network fee`
                : fiatEstimate && `≈ ${fiatEstimate}`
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
