import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { buildReceiptHtml } from '../../agreements/receipt-html';
import { useAgreementQuery } from '../../hooks/use-agreement-queries';
import { useFormat } from '../../hooks/use-format';
import { getServices } from '../../services/registry';
import { Button, Notice } from '../ui';

interface ReceiptButtonProps {
  agreementId: string;
  milestoneIndex: number;
}

/** Renders nothing unless the milestone is Released. */
export function ReceiptButton({ agreementId, milestoneIndex }: ReceiptButtonProps): ReactNode {
  const format = useFormat();
  const agreement = useAgreementQuery(agreementId).data;
  const milestone = agreement?.milestones[milestoneIndex];
  const receiptExport = useMutation({
    mutationFn: (html: string) =>
      getServices().sharing.sharePdf({
        name: `tramo-receipt-${agreementId.slice(0, 8)}-${milestoneIndex + 1}.pdf`,
        html,
      }),
  });
  if (!agreement || milestone?.status !== 'Released') return null;

  return (
    <>
      {receiptExport.isError && <Notice tone="danger" title="The receipt couldn’t be created. Try again." />}
      <Button
        label="Save PDF receipt"
        icon="receipt-outline"
        variant="secondary"
        isLoading={receiptExport.isPending}
        onPress={() => receiptExport.mutate(buildReceiptHtml(agreement, milestone, format))}
      />
    </>
  );
}
