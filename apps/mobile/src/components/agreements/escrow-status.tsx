import { getAssetCode } from '@tramo/domain';
import type { Agreement, Escrow } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';
import { Notice } from '../ui';
import { ProofSheet } from './proof-sheet';
import { ProtectedCard } from './protected-card';

export function EscrowStatus({ agreement, escrow }: { agreement: Agreement; escrow: Escrow }): ReactNode {
  const [isProofOpen, setIsProofOpen] = useState(false);
  const openProof = (): void => setIsProofOpen(true);
  const issuer = `The issuer of ${getAssetCode(agreement.assetId)}`;
  const isFrozen = escrow.problem === 'frozen';

  return (
    <>
      {agreement.isProtected ? (
        <ProtectedCard agreement={agreement} escrow={escrow} onPress={openProof} />
      ) : (
        <Notice
          tone="danger"
          icon={isFrozen ? 'snow-outline' : undefined}
          title={isFrozen ? 'The funds are frozen' : 'The contract holds too little'}
          action={{ label: 'See the contract', onPress: openProof }}
        >
          {isFrozen
            ? `${issuer} froze the contract’s balance. Nothing can be paid or refunded until they lift the freeze, so pause the work.`
            : `${issuer} took money out of the contract, and it no longer covers the unpaid milestones. Pause the work.`}
        </Notice>
      )}
      <ProofSheet
        agreement={agreement}
        escrow={escrow}
        isOpen={isProofOpen}
        onClose={() => setIsProofOpen(false)}
      />
    </>
  );
}
