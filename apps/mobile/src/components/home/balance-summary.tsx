import { getAssetCode, sumAmounts, toStroops } from '@tramo/domain';
import type { AgreementOverview } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useFormat } from '../../hooks/use-format';
import { useSettingsStore } from '../../stores/settings-store';
import type { Holding } from '../../utils/holdings';
import { Amount, Icon, Text, Touchable } from '../ui';

interface BalanceSummaryProps {
  holdings: Holding[];
  heldAmounts: AgreementOverview['heldAmounts'];
}

function HeldAmountsCaption({ heldAmounts }: Pick<BalanceSummaryProps, 'heldAmounts'>): ReactNode {
  const { formatAmount } = useFormat();
  const maskAmount = useBalanceMask();
  const totals = [...new Set(heldAmounts.map(({ assetId }) => assetId))].map((assetId) => {
    const amounts = heldAmounts
      .filter((held) => held.assetId === assetId)
      .map(({ amount }) => toStroops(amount));
    return `${maskAmount(formatAmount(sumAmounts(amounts)))} ${getAssetCode(assetId)}`;
  });
  return (
    <Text variant="caption" color="secondary" align="center">
      {totals.join(' + ')} more is protected in agreements
    </Text>
  );
}

export function BalanceSummary({ holdings, heldAmounts }: BalanceSummaryProps): ReactNode {
  const { formatAmount } = useFormat();
  const maskAmount = useBalanceMask();
  const estimateFiat = useFiatEstimate();
  const hideBalances = useSettingsStore((settings) => settings.hideBalances);

  const amounts = holdings
    .map(({ assetId, balance }) => ({ assetId, amount: toStroops(balance) }))
    .filter(({ amount }) => amount > 0n);
  const fiatText = estimateFiat(...amounts);
  // A total that leaves out an asset would mislead, so without every rate the first balance is shown.
  const shownAmount = fiatText === null ? amounts[0] : undefined;
  const code = shownAmount && getAssetCode(shownAmount.assetId);

  return (
    <View>
      <Touchable
        label={hideBalances ? 'Show balances' : 'Hide balances'}
        haptic="light"
        onPress={() => useSettingsStore.setState({ hideBalances: !hideBalances })}
        style={styles.toggle}
      >
        <Text variant="caption" color="secondary">
          {code ?? 'Estimated'} balance
        </Text>
        <Icon name={hideBalances ? 'eye-off-outline' : 'eye-outline'} size="small" color="secondary" />
      </Touchable>
      <Amount
        text={maskAmount(fiatText ?? formatAmount(shownAmount?.amount ?? 0n))}
        unit={code}
        isFractionMuted
      />
      {heldAmounts.length > 0 && <HeldAmountsCaption heldAmounts={heldAmounts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.md,
    zIndex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
