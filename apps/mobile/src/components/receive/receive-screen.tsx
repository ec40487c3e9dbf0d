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
import { Address, Button, Chip, ChipRow, CopyButton, QrCard, Screen } from '../ui';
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
  const subject = request ? 'request' : 'address';
  const assets = wallet ? listRequestableAssets(wallet) : [];

  return (
    <Screen
      headerCenter="Receive"
      footer={
        <Button label={`Share ${subject}`} icon="share-outline" onPress={() => setOpenSheet('share')} />
      }
    >
      <QrCard
        value={qrText}
        label={`QR code of your ${subject}`}
        title={request ? `Requesting ${formatAmount(request.amount, request.asset.code)}` : 'Your address'}
        caption="Only on the Stellar network"
        qrRef={(svg) => (qrRef.current = svg)}
      >
        <View style={styles.address}>
          <Address address={address} align="center" />
        </View>
      </QrCard>
      <ChipRow style={styles.chips}>
        <CopyButton variant="chip" value={qrText} label={`Copy ${subject}`} text="Copy" />
        {request && <Chip icon="close" label="Remove amount" onPress={() => setRequest(null)} />}
        {!request && assets.length > 0 && (
          <Chip icon="add" label="Request an amount" onPress={() => setOpenSheet('request')} />
        )}
      </ChipRow>
      {wallet && <ActivationNotice account={wallet.account} />}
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
