import { BASE_RESERVE, MIN_STARTING_BALANCE, toStroops } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useAgreementOverviewQuery } from '../../hooks/use-agreement-queries';
import { useFormat } from '../../hooks/use-format';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { startSend } from '../../send/start-send';
import type { Holding } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import { Address, Amount, AssetIcon, Button, KeyValueRow, Notice, RowGroup, Screen, Text } from '../ui';

const HELD_AMOUNT_LABELS = { client: 'Locked by you', provider: 'Protected for you' };

export function AssetScreen({
  holding,
  isSendOffered,
}: {
  holding: Holding;
  isSendOffered: boolean;
}): ReactNode {
  const { formatAmount } = useFormat();
  const maskAmount = useBalanceMask();
  const estimateFiat = useFiatEstimate();
  const offlineReason = useOfflineReason();
  const heldAmounts = useAgreementOverviewQuery().data?.heldAmounts ?? [];
  const { id: assetId, code, name, issuer } = holding.asset;
  const fiatText = estimateFiat({ assetId, amount: toStroops(holding.balance) });
  const formatValue = (amount: string): string => `${maskAmount(formatAmount(amount))} ${code}`;

  const footer = (
    <>
      <Button
        label={`${isSendOffered ? 'Send' : 'Move out'} ${code}`}
        icon="arrow-up"
        disabledReason={holding.isAuthorized ? offlineReason : 'A frozen balance can’t be sent.'}
        onPress={() => startSend({ assetId, isMoveOut: !isSendOffered })}
      />
      <Button
        label={`Receive ${code}`}
        icon="arrow-down"
        variant="secondary"
        onPress={() => router.navigate('/receive')}
      />
    </>
  );

  return (
    <Screen headerCenter={name} footer={footer}>
      <ConnectionBanner />
      <View style={styles.balance}>
        <AssetIcon code={code} isMuted={!holding.isAuthorized} />
        <Amount text={maskAmount(formatAmount(holding.balance))} unit={code} isFractionMuted />
        {fiatText && <Text color="secondary">≈ {maskAmount(fiatText)}</Text>}
      </View>
      {!holding.isAuthorized && (
        <Notice title={`Your ${code} is frozen`} icon="snow-outline">
          You can’t send or receive it until its issuer allows it. Tramo can’t change this.
        </Notice>
      )}
      <RowGroup>
        <KeyValueRow label="Available" value={formatValue(holding.available)} />
        <KeyValueRow label="Reserved" value={formatValue(holding.reserved)} />
        {heldAmounts
          .filter((held) => held.assetId === assetId)
          .map(({ role, amount }) => (
            <KeyValueRow
              key={role}
              label={HELD_AMOUNT_LABELS[role]}
              value={formatValue(amount)}
              caption="in agreements"
            />
          ))}
        {issuer && (
          <KeyValueRow label="Issued by">
            <Address address={issuer} />
          </KeyValueRow>
        )}
      </RowGroup>
      <Text variant="caption" color="secondary" align="center">
        {issuer
          ? `The issuer, not Tramo, stands behind ${code} and may be able to freeze it.`
          : `The network reserves ${formatAmount(MIN_STARTING_BALANCE, code)} for your wallet and ${formatAmount(BASE_RESERVE, code)} for each asset that you add.`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
