import type { OperationsReport, PayoutProblem } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { IoAlert, IoCheckmark } from 'react-icons/io5';
import { Avatar, Card, ListRow, Stack, Text } from '../../components/ui/index.ts';
import { formatAssetAmount, formatCount, formatNumber } from '../../format.ts';
import styles from './operations-page.module.css';

const PROBLEM_TEXTS: Record<PayoutProblem, string> = {
  accountMissing: 'The recipient’s account is not active.',
  trustlineMissing: 'The recipient has to add the asset again.',
  trustlineFull: 'The payout exceeds the recipient’s trustline limit.',
  recipientFrozen: 'The issuer froze the recipient’s balance.',
  escrowFrozen: 'The issuer froze the contract’s balance.',
  networkFailure: 'The transaction failed. Check the fee account.',
};

export function FailingPayouts({
  report: { failingPayouts, failingPayoutCount },
}: {
  report: OperationsReport;
}): ReactNode {
  const unlistedCount = failingPayoutCount - failingPayouts.length;
  return (
    <Card as="ul" aria-label="Failing payouts">
      {failingPayouts.length === 0 && (
        <ListRow
          leading={
            <Avatar tone="success">
              <IoCheckmark />
            </Avatar>
          }
          title="No payout is failing"
          caption="One that fails is listed here and retried until it is paid."
        />
      )}
      {failingPayouts.map((payout) => (
        <ListRow
          key={payout.milestoneId}
          leading={
            <Avatar tone="danger">
              <IoAlert />
            </Avatar>
          }
          title={
            <>
              <bdi>{payout.agreementTitle}</bdi> · milestone {payout.milestoneIndex + 1}
            </>
          }
          caption={PROBLEM_TEXTS[payout.problem]}
          trailing={
            <Stack gap="none" className={styles.payoutAmount}>
              <Text variant="rowTitle">{formatAssetAmount(payout.amount, payout.assetId)}</Text>
              <Text variant="caption">{formatCount(payout.attemptCount, 'attempt')}</Text>
            </Stack>
          }
        />
      ))}
      {unlistedCount > 0 && <ListRow title={`And ${formatNumber(unlistedCount)} more`} />}
    </Card>
  );
}
