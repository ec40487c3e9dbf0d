import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useFormat } from '../../hooks/use-format';
import { formatKeypadText, parseKeypadText } from '../../send/keypad-input';
import type { SendProblem } from '../../send/send-checks';
import { truncateAmount } from '../../utils/amount-rounding';
import type { Holding } from '../../utils/holdings';
import { Amount, Shake, Text } from '../ui';

interface AmountDisplayProps {
  amountText: string;
  holding: Holding;
  problem: SendProblem | null;
  /** The amount shakes each time this changes. */
  rejectionCount: number;
}

export function AmountDisplay({
  amountText,
  holding,
  problem,
  rejectionCount,
}: AmountDisplayProps): ReactNode {
  const format = useFormat();
  const estimateFiat = useFiatEstimate();
  const { assetId, asset, available } = holding;
  const amount = parseKeypadText(amountText);
  const fiatText = estimateFiat({ assetId, amount });
  useAnnouncement(problem?.title);

  return (
    <View style={styles.display}>
      <Shake trigger={rejectionCount}>
        <Amount
          text={formatKeypadText(amountText, format)}
          unit={asset.code}
          color={amountText ? 'text' : 'secondary'}
        />
      </Shake>
      <View role={problem ? 'alert' : undefined} style={styles.captions}>
        <Text variant="rowTitle" color={problem ? 'danger' : 'secondary'} align="center">
          {problem ? problem.title : fiatText && `≈ ${fiatText}`}
        </Text>
        <Text variant="caption" color={problem ? 'danger' : 'secondary'} align="center">
          {problem
            ? problem.message
            : `${format.formatAmount(truncateAmount(available), asset.code)} available`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center' },
  captions: { minHeight: TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.caption.lineHeight },
});
