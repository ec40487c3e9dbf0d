import { getAssetCode } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityRow } from '../../activity/activity-rows';
import { describeActivity } from '../../activity/activity-text';
import { RADII, SPACING } from '../../constants/theme';
import { cacheActivityItem } from '../../hooks/use-activity-queries';
import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFormat } from '../../hooks/use-format';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useTheme } from '../../hooks/use-theme';
import { useAddressName } from '../../stores/address-names-store';
import { truncateAmount } from '../../utils/amount-rounding';
import { Divider, ListRow, SectionLabel } from '../ui';

export function ActivityListItem({ row, now }: { row: ActivityRow; now: Date }): ReactNode {
  const { colors } = useTheme();
  const { formatAmount, formatDay, formatTime } = useFormat();
  const isCompact = useIsCompact();
  const maskAmount = useBalanceMask();
  const { item, day, isFirstOfDay, isLastOfDay } = row;
  const counterpartyName = useAddressName(item.counterparty);
  const { title, icon, tone, subject, sign, amountColor } = describeActivity(item, counterpartyName);

  function openDetail(): void {
    cacheActivityItem(item);
    router.navigate(`/activity/${item.id}`);
  }

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionLabel>{formatDay(day, now)}</SectionLabel>
        </View>
      )}
      <View
        style={[
          styles.cell,
          isFirstOfDay && styles.firstCell,
          isLastOfDay && styles.lastCell,
          { backgroundColor: colors.card },
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={isCompact ? subject : `${subject} · ${formatTime(item.at)}`}
          value={maskAmount(sign + formatAmount(truncateAmount(item.amount)))}
          valueCaption={getAssetCode(item.assetId)}
          valueColor={amountColor}
          onPress={openDetail}
        />
      </View>
    </View>
  );
}

// The rows of a day are separate list cells, which together look like one card.
const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.md },
  cell: { paddingHorizontal: SPACING.lg },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: SPACING.md,
  },
});
