import { getAssetCode, NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import type { FeeQuote } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { KeyValueRow, RowGroup, Text } from '../ui';

interface QuoteProps {
  assetId: string;
  quote: FeeQuote;
}

interface FeeRowsProps extends QuoteProps {
  /** False for an action that takes nothing from the wallet except the network fee. */
  isPayment: boolean;
}

export function FeeRows({ assetId, quote, isPayment }: FeeRowsProps): ReactNode {
  const { formatAmount, formatPercent } = useFormat();
  const code = getAssetCode(assetId);
  const networkFee =
    toStroops(quote.networkFee) > 0n ? `up to ${formatAmount(quote.networkFee, 'XLM')}` : null;
  const totalCaption = assetId === NATIVE_ASSET_ID ? 'at most' : `+ ${networkFee}`;

  return (
    <RowGroup>
      {toStroops(quote.operatorFee) > 0n ? (
        <KeyValueRow
          label={`Operator fee (${formatPercent(quote.operatorFeePct)})`}
          value={formatAmount(quote.operatorFee, code)}
        />
      ) : (
        <KeyValueRow label="Operator fee" value="None" />
      )}
      <KeyValueRow label="Network fee" value={networkFee ?? 'Paid by Tramo'} />
      {isPayment ? (
        <KeyValueRow
          isEmphasized
          label="Total"
          value={formatAmount(quote.total, code)}
          caption={networkFee && totalCaption}
        />
      ) : (
        <KeyValueRow isEmphasized label="Total fees" value={networkFee ?? 'Free'} />
      )}
    </RowGroup>
  );
}

/** Repeats the total beside the slider, because a long review scrolls `FeeRows` out of view. */
export function TotalCaption({ assetId, quote }: QuoteProps): ReactNode {
  const { formatAmount } = useFormat();
  const hasSeparateFee = assetId !== NATIVE_ASSET_ID && toStroops(quote.networkFee) > 0n;
  return (
    <Text variant="captionStrong" align="center">
      You pay {formatAmount(quote.total, getAssetCode(assetId))}{' '}
      {hasSeparateFee ? `+ up to ${formatAmount(quote.networkFee, 'XLM')}` : 'in total'}
    </Text>
  );
}
