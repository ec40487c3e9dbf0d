import { getAssetCode, GRACE_PERIOD_DAYS } from '@tramo/domain';
import type { Agreement, Escrow } from '@tramo/domain/schemas';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Notice } from '../ui';
import { ProofSheet } from './proof-sheet';
import { ProtectedCard } from './protected-card';

function describeProblem(
  problem: NonNullable<Escrow['problem']>,
  assetCode: string,
): ComponentProps<typeof Notice> {
  const notices = {
    frozen: {
      icon: 'snow-outline',
      title: 'The funds are frozen',
      children: `The issuer of ${assetCode} froze the contract’s balance. Nothing can be paid or refunded until they lift the freeze, so pause the work.`,
    },
    shortfall: {
      title: 'The contract holds too little',
      children: `The issuer of ${assetCode} took money out of the contract, and it no longer covers the unpaid milestones. Pause the work.`,
    },
    unverified: {
      title: 'The deposit couldn’t be verified',
      children: `The contract was funded while Tramo was offline, so we can’t vouch for it. Don’t start work. The provider can refund each milestone now, or the client can take it back ${GRACE_PERIOD_DAYS} days after its deadline.`,
    },
  } as const;
  return notices[problem];
}

export function EscrowStatus({ agreement, escrow }: { agreement: Agreement; escrow: Escrow }): ReactNode {
  const [isProofOpen, setIsProofOpen] = useState(false);
  const openProof = (): void => setIsProofOpen(true);

  return (
    <>
      {agreement.isProtected ? (
        <ProtectedCard agreement={agreement} escrow={escrow} onPress={openProof} />
      ) : (
        escrow.problem && (
          <Notice
            {...describeProblem(escrow.problem, getAssetCode(agreement.assetId))}
            tone="danger"
            action={{ label: 'See the contract', onPress: openProof }}
          />
        )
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
