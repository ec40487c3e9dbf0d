import { BASE_RESERVE, MIN_STARTING_BALANCE, toStroops } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useAgreementOverviewQuery } from '../../hooks/use-agreement-queries';
import { useFormat } from '../../hooks/use-format';
import { useIsOnline } from '../../hooks/use-is-online';
import { startSend } from '../../send/start-send';
import type { Holding } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import {
  Address,
  Amount,
  AssetIcon,
  Button,
  ButtonRow,
  KeyValueRow,
  Notice,
  RowGroup,
  Screen,
  Text,
} from '../ui';
import { AssetActivity } from './asset-activity';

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
  const isOnline = useIsOnline();
  const heldAmounts = useAgreementOverviewQuery().data?.heldAmounts ?? [];
  const { id: assetId, code, name, issuer } = holding.asset;
  const fiatText = estimateFiat({ assetId, amount: toStroops(holding.balance) });
  const formatValue = (amount: string): string => `${maskAmount(formatAmount(amount))} ${code}`;

  const footer = (
    <ButtonRow>
      <Button
        label="Receive"
        icon="arrow-down"
        variant="secondary"
        onPress={() => router.navigate('/receive')}
      />
      <Button
        label={isSendOffered ? 'Send' : 'Move out'}
        icon="arrow-up"
        isDisabled={!isOnline}
        onPress={() => startSend({ initialAssetId: assetId, isMoveOut: !isSendOffered })}
      />
    </ButtonRow>
  );

  return (
    <Screen headerCenter={name} footer={holding.isAuthorized && footer}>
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
        {toStroops(holding.reserved) > 0n && (
          <KeyValueRow label="Reserved" value={formatValue(holding.reserved)} />
        )}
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
      <AssetActivity assetId={assetId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
