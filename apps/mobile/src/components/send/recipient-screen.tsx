import { getAssetCode } from '@tramo/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePaidRecipients } from '../../hooks/use-paid-recipients';
import { useRecipientForm } from '../../hooks/use-recipient-form';
import { applyDestination, useSendDraftStore } from '../../stores/send-draft-store';
import type { WalletData } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, Chip, ChipRow, Screen, TextField } from '../ui';
import { MemoField } from './memo-field';
import { RecentRecipients } from './recent-recipients';
import { SimilarAddressSheet } from './similar-address-sheet';

export function RecipientScreen({ wallet }: { wallet: WalletData }): ReactNode {
  const { addressText, memo, initialAssetId, isMoveOut } = useSendDraftStore();
  const { addresses, recentRecipients } = usePaidRecipients();
  const form = useRecipientForm(wallet, addresses);
  const offlineReason = useOfflineReason();

  return (
    <Screen
      title={
        isMoveOut && initialAssetId
          ? `Where should your ${getAssetCode(initialAssetId)} go?`
          : 'Who are you paying?'
      }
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
          placeholder="Paste or scan it. They find it under Receive in their wallet."
          value={addressText}
          error={form.errors.address}
          onChangeText={form.changeAddress}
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
          <Chip icon="clipboard-outline" label="Paste" onPress={form.pasteAddress} />
          <Chip icon="scan-outline" label="Scan" onPress={form.openScanner} />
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
          recipients={recentRecipients}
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
