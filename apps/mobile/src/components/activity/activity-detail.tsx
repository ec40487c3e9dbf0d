import { getAssetCode } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeActivity } from '../../activity/activity-text';
import { getAgreementRoute } from '../../agreements/routes';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { usePaidRecipients } from '../../hooks/use-paid-recipients';
import { findSimilarAddress } from '../../send/paid-recipients';
import { ReceiptButton } from '../agreements/receipt-button';
import {
  Address,
  Amount,
  CopyButton,
  IconCircle,
  KeyValueRow,
  ListRow,
  Notice,
  RowGroup,
  StatusPill,
  TransactionHashRow,
} from '../ui';
import { ActivityFees } from './activity-fees';
import { AddressNameRow } from './address-name-row';

function AgreementLink({ id, title, milestoneIndex }: NonNullable<ActivityItem['agreement']>): ReactNode {
  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone="accent"
      title={title}
      subtitle={
        milestoneIndex === null
          ? 'Open the agreement'
          : `Milestone ${milestoneIndex + 1} · open the agreement`
      }
      onPress={() => router.navigate(getAgreementRoute(id))}
    />
  );
}

function SimilarSenderNotice({ address }: { address: string }): ReactNode {
  const { addresses } = usePaidRecipients();
  if (!findSimilarAddress(address, addresses)) return null;
  return (
    <Notice title="Don’t copy this address">
      It only looks like one that you paid before. Scammers send small payments so that you pay them by
      mistake.
    </Notice>
  );
}

export function ActivityDetail({ item }: { item: ActivityItem }): ReactNode {
  const { formatAmount, formatDate, formatTime } = useFormat();
  const { icon, tone, counterpartyLabel, sign, amountColor } = describeActivity(item);
  const { agreement, counterparty, memo } = item;
  const code = getAssetCode(item.assetId);
  const isPayment = item.type === 'payment';
  const isPending = item.status === 'pending';

  return (
    <>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone === 'neutral' ? 'accent' : tone} />
        <Amount text={sign + formatAmount(item.amount)} unit={code} color={amountColor} />
        <StatusPill
          label={isPending ? 'Waiting for confirmation' : 'Confirmed'}
          tone={isPending ? 'warning' : 'success'}
        />
      </View>
      {item.kind === 'received' && <SimilarSenderNotice address={counterparty} />}
      <RowGroup>
        {agreement && <AgreementLink {...agreement} />}
        {isPayment && <AddressNameRow address={counterparty} />}
        {isPayment && (
          <KeyValueRow
            label={counterpartyLabel}
            trailing={<CopyButton value={counterparty} label="Copy address" />}
          >
            <Address address={counterparty} />
          </KeyValueRow>
        )}
        {memo !== null && <KeyValueRow label="Memo" value={memo} />}
        <KeyValueRow label="Date" value={`${formatDate(item.at)} at ${formatTime(item.at)}`} />
      </RowGroup>
      <ActivityFees item={item} />
      <RowGroup>
        <TransactionHashRow label="Transaction hash" hash={item.txHash} />
      </RowGroup>
      {agreement && agreement.milestoneIndex !== null && (
        <ReceiptButton agreementId={agreement.id} milestoneIndex={agreement.milestoneIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
