import { getAssetCode, getAssetIssuer } from '@tramo/domain';
import type { Agreement, Escrow } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/use-format';
import { Address, CopyButton, KeyValueRow, ListRow, RowGroup, Sheet, Text, TransactionHashRow } from '../ui';

interface ProofSheetProps {
  agreement: Agreement;
  escrow: Escrow;
  isOpen: boolean;
  onClose: () => void;
}

export function ProofSheet({
  agreement: { assetId, contractId, isProtected },
  escrow,
  ...sheetProps
}: ProofSheetProps): ReactNode {
  const format = useFormat();
  const assetCode = getAssetCode(assetId);
  const issuerRisk = getAssetIssuer(assetId)
    ? ` The company behind ${assetCode} can freeze it or take it back.`
    : '';

  return (
    <Sheet title={isProtected ? 'Proof of deposit' : 'This deposit is not protected'} {...sheetProps}>
      <Text color="secondary">
        This money is held by a contract on the Stellar network, not by Tramo. Anyone can check it.
      </Text>
      <RowGroup>
        <KeyValueRow label="Contract balance" value={format.formatAmount(escrow.balance, assetCode)} />
        {contractId ? (
          <KeyValueRow
            label="Contract address"
            trailing={<CopyButton value={contractId} label="Copy contract address" />}
          >
            <Address address={contractId} />
          </KeyValueRow>
        ) : null}
        {escrow.fundingTxHash ? (
          <TransactionHashRow
            label={`Deposit · ${format.formatDateTime(escrow.fundedAt)}`}
            hash={escrow.fundingTxHash}
          />
        ) : null}
      </RowGroup>
      <RowGroup>
        {isProtected && (
          <ListRow
            icon="checkmark"
            tone="success"
            title="What protection covers"
            subtitle="The contract pays only the client or the provider, and only by the agreed rules."
          />
        )}
        <ListRow
          icon="close"
          tone="warning"
          title="What it doesn’t cover"
          subtitle={`It doesn’t guarantee delivery, quality or the outcome of a dispute.${issuerRisk} Tramo is payment software, not a bank.`}
        />
      </RowGroup>
    </Sheet>
  );
}
