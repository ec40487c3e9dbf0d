import type { Agreement, Escrow } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';
import { describeEscrowProblem } from '../../agreements/protection-text';
import { useTextContext } from '../../hooks/use-text-context';
import { Notice } from '../ui';
import { ProofSheet } from './proof-sheet';
import { ProtectedCard } from './protected-card';

export function EscrowStatus({ agreement, escrow }: { agreement: Agreement; escrow: Escrow }): ReactNode {
  const [isProofOpen, setIsProofOpen] = useState(false);
  const problem = describeEscrowProblem(agreement, escrow, useTextContext(agreement));
  const openProof = (): void => setIsProofOpen(true);

  return (
    <>
      {agreement.isProtected && <ProtectedCard agreement={agreement} escrow={escrow} onPress={openProof} />}
      {problem && (
        <Notice {...problem} action={{ label: 'See the deposit', onPress: openProof }}>
          {problem.message}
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
