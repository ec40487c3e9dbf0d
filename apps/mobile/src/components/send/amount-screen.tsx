import { shortenAddress, toDecimal, toStroops } from '@tramo/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSendQuoteQuery } from '../../hooks/use-send-quote-query';
import { useStartSigning } from '../../hooks/use-start-signing';
import { useFormat } from '../../hooks/use-format';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { appendKey, parseKeypadText } from '../../send/keypad-input';
import { findAmountProblem, findAssetProblem, type SendProblem } from '../../send/send-checks';
import { getErrorMessage } from '../../services/api/api-error';
import { useAddressName } from '../../stores/address-names-store';
import { useSendDraftStore, type Recipient } from '../../stores/send-draft-store';
import type { Holding } from '../../utils/holdings';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, Chip, ChipRow, Keypad, Notice, Screen } from '../ui';
import { AmountDisplay } from './amount-display';
import { AssetPicker } from './asset-picker';

interface AmountScreenProps {
  recipient: Recipient;
  holding: Holding;
  /** The assets that the user can switch between. */
  holdings: Holding[];
}

export function AmountScreen({ recipient, holding, holdings }: AmountScreenProps): ReactNode {
  const format = useFormat();
  const startSigning = useStartSigning();
  const offlineReason = useOfflineReason();
  const recipientName = useAddressName(recipient.address);
  const [rejectionCount, setRejectionCount] = useState(0);
  const { amountText: typedText, isMoveOut } = useSendDraftStore();
  const { id: assetId, code } = holding.asset;
  const { data: quote, error } = useSendQuoteQuery(assetId, isMoveOut);
  const amountText = isMoveOut ? (quote?.maxAmount ?? '') : typedText;
  const amount = parseKeypadText(amountText);
  const problem = findAssetProblem(holding, recipient) ?? findQuoteProblem();
  const verb = isMoveOut ? 'Move out' : 'Send';

  function findQuoteProblem(): SendProblem | null {
    if (!quote) return error && { title: 'The fees didn’t load', message: getErrorMessage(error) };
    return findAmountProblem({ amount, maxAmount: toStroops(quote.maxAmount), code, recipient }, format);
  }

  // The asset is stored with the amount, so that an incoming payment cannot change the default under it.
  function changeAmount(nextText: string | null): void {
    if (nextText === null) setRejectionCount(rejectionCount + 1);
    else useSendDraftStore.setState({ amountText: nextText, assetId });
  }

  // The same number is a different sum of money in another asset.
  function changeAsset(nextAssetId: string): void {
    if (nextAssetId !== assetId) useSendDraftStore.setState({ assetId: nextAssetId, amountText: '' });
  }

  function reviewPayment(): void {
    if (problem || amount === 0n) return setRejectionCount(rejectionCount + 1);
    const { address: destination, memo } = recipient;
    startSigning({ type: 'send', destination, memo, assetId, amount: toDecimal(amount), isMoveOut });
  }

  return (
    <Screen
      headerCenter={`To ${recipientName ?? shortenAddress(recipient.address)}`}
      footer={
        <Button
          label={amount > 0n ? `${verb} ${format.formatAmount(amount, code)}` : verb}
          isLoading={!quote && !error && !offlineReason}
          disabledReason={offlineReason}
          onPress={reviewPayment}
        />
      }
    >
      <ConnectionBanner />
      <AmountDisplay
        amountText={amountText}
        holding={holding}
        problem={problem}
        rejectionCount={rejectionCount}
      />
      {isMoveOut ? (
        <Notice tone="accent" title="No operator fee">
          Sending {code} isn’t offered to you, so your whole balance leaves in one payment.
        </Notice>
      ) : (
        <>
          <ChipRow style={styles.chips}>
            {holdings.length > 1 && (
              <AssetPicker holdings={holdings} selected={holding} onSelect={changeAsset} />
            )}
            <Chip label="Max" isDisabled={!quote} onPress={() => changeAmount(quote?.maxAmount ?? null)} />
          </ChipRow>
          <Keypad
            decimalSeparator={format.decimalSeparator}
            onKeyPress={(key) => changeAmount(appendKey(amountText, key))}
            onDelete={() => changeAmount(amountText.slice(0, -1))}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center' },
});
