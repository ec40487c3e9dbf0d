import { ROLES, shortenAddress } from '@tramo/domain';
import type { CaseDetail } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { CopyButton } from '../../components/copy-button.tsx';
import { Card, DetailList } from '../../components/ui/index.ts';
import { formatAssetAmount, formatCount, formatDateTime } from '../../format.ts';
import { ROLE_NAMES } from './labels.ts';

export function CaseTerms({ detail: { agreement, milestone } }: { detail: CaseDetail }): ReactNode {
  const { contractId } = agreement;
  return (
    <Card as="section" aria-label="Terms">
      <DetailList
        details={[
          ...ROLES.map((role): [string, ReactNode] => [ROLE_NAMES[role], agreement[role]?.email]),
          ['Deadline', formatDateTime(milestone.deadline)],
          ['Review period', formatCount(agreement.reviewDays, 'day')],
          ['Automatic release', agreement.autoRelease ? 'On' : 'Off'],
          ['Agreement total', formatAssetAmount(agreement.total, agreement.assetId)],
          [
            'Contract',
            contractId && <CopyButton value={contractId}>{shortenAddress(contractId)}</CopyButton>,
          ],
        ]}
      />
    </Card>
  );
}
