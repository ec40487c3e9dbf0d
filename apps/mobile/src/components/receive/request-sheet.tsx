import type { Asset } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { readAmountField } from '../../utils/amount-field';
import { Button, SegmentedControl, Sheet, TextField } from '../ui';

export interface PaymentRequest {
  asset: Asset;
  amount: bigint;
}

interface RequestSheetProps {
  assets: Asset[];
  isOpen: boolean;
  onClose: () => void;
  onCreate: (request: PaymentRequest) => void;
}

export function RequestSheet({ assets, isOpen, onClose, onCreate }: RequestSheetProps): ReactNode {
  const { locale, formatAmount } = useFormat();
  const [assetId, setAssetId] = useState<string | null>(null);
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { amount, error } = readAmountField(amountText, locale);
  const asset = assets.find(({ id }) => id === assetId) ?? assets[0];
  if (!asset) return null;

  const createRequest = (): void => {
    setIsSubmitted(true);
    if (amount === null) return;
    onCreate({ asset, amount });
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Request an amount">
      {assets.length > 1 && (
        <SegmentedControl
          label="Asset"
          options={assets.map(({ id, code }) => ({ value: id, label: code }))}
          value={asset.id}
          onChange={setAssetId}
        />
      )}
      <TextField
        label={`Amount in ${asset.code}`}
        placeholder="0"
        keyboardType="decimal-pad"
        value={amountText}
        error={isSubmitted ? error : null}
        hint="The payer’s wallet fills this in from your QR code."
        onChangeText={(text) => {
          setAmountText(text);
          setIsSubmitted(false);
        }}
        onSubmitEditing={createRequest}
      />
      <Button
        label={amount === null ? 'Request' : `Request ${formatAmount(amount, asset.code)}`}
        onPress={createRequest}
      />
    </Sheet>
  );
}
