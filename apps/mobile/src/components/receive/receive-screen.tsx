import type { Asset } from '@tramo/domain/schemas';
import { buildPaymentUri } from '@tramo/stellar';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { getServices } from '../../services/registry';
import { listOfferedHoldings, type WalletData } from '../../utils/holdings';
import { ActivationNotice } from '../assets/activation-notice';
import { Address, Button, ButtonRow, Chip, ChipRow, CopyButton, QrCard, Screen } from '../ui';
import { ReceivableAssets } from './receivable-assets';
import { RequestSheet, type PaymentRequest } from './request-sheet';
import { ShareSheet } from './share-sheet';

interface ReceiveScreenProps {
  address: string;
  /** The address is shown without it, so that receiving never depends on the server. */
  wallet: WalletData | undefined;
}

function encodeRequest(address: string, { asset, amount }: PaymentRequest): string {
  return buildPaymentUri({ address, assetId: asset.id, amount }, getServices().config.networkPassphrase);
}

function listRequestableAssets(wallet: WalletData): Asset[] {
  if (!wallet.account.isActive)
    return wallet.availability.offeredAssets.filter((asset) => asset.issuer === null);
  return listOfferedHoldings(wallet).flatMap((holding) => (holding.isAuthorized ? holding.asset : []));
}

export function ReceiveScreen({ address, wallet }: ReceiveScreenProps): ReactNode {
  const { formatAmount } = useFormat();
  const qrRef = useRef<Svg | null>(null);
  const [request, setRequest] = useState<PaymentRequest | null>(null);
  const [openSheet, setOpenSheet] = useState<'request' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const qrText = request ? encodeRequest(address, request) : address;
  const assets = wallet ? listRequestableAssets(wallet) : [];
  const codes = request?.asset.code ?? assets.map((asset) => asset.code).join(', ');

  return (
    <Screen
      headerCenter="Receive"
      footer={
        <ButtonRow>
          <CopyButton variant="button" value={qrText} label="Copy" />
          <Button label="Share" icon="share-outline" onPress={() => setOpenSheet('share')} />
        </ButtonRow>
      }
    >
      {wallet && <ActivationNotice account={wallet.account} />}
      <QrCard
        value={qrText}
        label={`QR code of your ${request ? 'request' : 'address'}`}
        title={request ? `Requesting ${formatAmount(request.amount, request.asset.code)}` : 'Your address'}
        caption={codes ? `${codes} · Stellar network only` : 'Stellar network only'}
        qrRef={(svg) => {
          qrRef.current = svg;
        }}
      >
        <View style={styles.address}>
          <Address address={address} align="center" />
        </View>
      </QrCard>
      <ChipRow style={styles.chips}>
        {request && <Chip icon="close" label="Remove amount" onPress={() => setRequest(null)} />}
        {!request && assets.length > 0 && (
          <Chip icon="add" label="Request an amount" onPress={() => setOpenSheet('request')} />
        )}
      </ChipRow>
      {wallet && <ReceivableAssets wallet={wallet} />}
      <RequestSheet
        assets={assets}
        isOpen={openSheet === 'request'}
        onClose={closeSheet}
        onCreate={setRequest}
      />
      <ShareSheet
        text={qrText}
        renderQrImage={() => new Promise((resolve) => qrRef.current?.toDataURL(resolve))}
        isOpen={openSheet === 'share'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { paddingTop: SPACING.xs },
  chips: { justifyContent: 'center' },
});
