import { getAssetCode } from '@tramo/domain';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useRecipientForm } from '../../hooks/use-recipient-form';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { applyDestination, useSendDraftStore } from '../../stores/send-draft-store';
import type { WalletData } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, Chip, ChipRow, Screen, TextField } from '../ui';
import { MemoField } from './memo-field';
import { RecentRecipients } from './recent-recipients';
import { SimilarAddressSheet } from './similar-address-sheet';

export function RecipientScreen({ wallet }: { wallet: WalletData }): ReactNode {
  const { addressText, memo, assetId, isMoveOut } = useSendDraftStore();
  const form = useRecipientForm(wallet);
  const offlineReason = useOfflineReason();

  async function pasteAddress(): Promise<void> {
    form.changeAddress(await getStringAsync(), { isComplete: true });
  }

  return (
    <Screen
      title={isMoveOut && assetId ? `Where should your ${getAssetCode(assetId)} go?` : 'Who are you paying?'}
      headerCenter={isMoveOut ? 'Move out' : 'Send'}
      footer={
        <Button
          label="Continue"
          isLoading={form.isChecking}
          disabledReason={offlineReason}
          onPress={form.submitForm}
        />
      }
    >
      <ConnectionBanner />
      <View>
        <TextField
          label="Recipient’s address"
          placeholder="Starts with G or M"
          value={addressText}
          error={form.errors.address}
          onChangeText={(text) => form.changeAddress(text)}
          onSubmitEditing={() => form.submitForm()}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="next"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={styles.address}
        />
        <ChipRow>
          <Chip icon="clipboard-outline" label="Paste" onPress={pasteAddress} />
          <Chip icon="scan-outline" label="Scan" onPress={() => router.navigate('/scan')} />
          {!memo && (
            <Chip
              icon="add"
              label="Add memo"
              text="Memo"
              onPress={() => form.changeMemo({ type: 'text', value: '' })}
            />
          )}
        </ChipRow>
      </View>
      {memo && <MemoField memo={memo} error={form.errors.memo} onChange={form.changeMemo} />}
      {addressText === '' && (
        <RecentRecipients
          onSelect={(recent) => applyDestination({ ...recent, assetId: null, amount: null })}
        />
      )}
      <SimilarAddressSheet
        addresses={form.similarAddresses}
        onClose={form.dismissSimilarAddresses}
        onAccept={() => form.submitForm({ isSimilarityAccepted: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { minHeight: SIZES.addressField },
});
