import { getAssetCode, toStroops } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeActivity } from '../../activity/activity-text';
import { getAgreementRoute } from '../../agreements/routes';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { ReceiptButton } from '../agreements/receipt-button';
import {
  Address,
  Amount,
  CopyButton,
  IconCircle,
  KeyValueRow,
  ListRow,
  RowGroup,
  StatusPill,
  TransactionHashRow,
} from '../ui';

function AgreementLink({ id, title, milestoneIndex }: NonNullable<ActivityItem['agreement']>): ReactNode {
  return (
    <RowGroup>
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
    </RowGroup>
  );
}

export function ActivityDetail({ item }: { item: ActivityItem }): ReactNode {
  const { formatAmount, formatDate, formatTime } = useFormat();
  const { icon, tone, counterpartyLabel, sign, amountColor } = describeActivity(item);
  const { agreement, counterparty, memo, operatorFee, networkFee } = item;
  const code = getAssetCode(item.assetId);
  const isPending = item.status === 'pending';

  return (
    <>
      <View style={styles.summary}>
        <IconCircle size="hero" icon={icon} tone={tone === 'neutral' ? 'accent' : tone} />
        <Amount text={sign + formatAmount(item.amount)} unit={code} color={amountColor} />
        <StatusPill
          label={isPending ? 'Waiting for confirmation' : 'Confirmed'}
          tone={isPending ? 'warning' : 'success'}
        />
      </View>
      {agreement && <AgreementLink {...agreement} />}
      <RowGroup>
        <KeyValueRow
          label={
            item.type === 'contract' ? `${counterpartyLabel} the agreement’s contract` : counterpartyLabel
          }
          trailing={<CopyButton value={counterparty} label="Copy address" />}
        >
          <Address address={counterparty} />
        </KeyValueRow>
        {memo !== null && <KeyValueRow label="Memo" value={memo} />}
        <KeyValueRow label="Date" value={`${formatDate(item.at)} at ${formatTime(item.at)}`} />
      </RowGroup>
      <RowGroup>
        <KeyValueRow
          label="Operator fee"
          value={toStroops(operatorFee) > 0n ? formatAmount(operatorFee, code) : 'None'}
        />
        <KeyValueRow
          label="Network fee"
          value={
            toStroops(networkFee) > 0n
              ? `${isPending ? 'up to ' : ''}${formatAmount(networkFee, 'XLM')}`
              : 'None'
          }
        />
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
