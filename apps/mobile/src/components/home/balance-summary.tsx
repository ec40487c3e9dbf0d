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
import { truncateAmount } from '../../utils/amount-rounding';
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

  const fundedHoldings = holdings.filter(({ balance }) => toStroops(balance) > 0n);
  const fiatText = estimateFiat(
    ...fundedHoldings.map(({ assetId, balance }) => ({ assetId, amount: toStroops(balance) })),
  );
  // A total that leaves out an asset would mislead, so without every rate the first balance is shown.
  const shownHolding = fiatText === null ? fundedHoldings[0] : undefined;
  const code = shownHolding?.asset.code;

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
        text={maskAmount(fiatText ?? formatAmount(truncateAmount(shownHolding?.balance ?? '0')))}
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
