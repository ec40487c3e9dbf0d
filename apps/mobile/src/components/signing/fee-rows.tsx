import { getAssetCode, NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import type { FeeQuote } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { roundUpFee } from '../../utils/amount-rounding';
import type { Formatter } from '../../utils/formatter';
import { KeyValueRow, RowGroup, Text } from '../ui';

interface QuoteProps {
  assetId: string;
  quote: FeeQuote;
}

interface FeeRowsProps extends QuoteProps {
  /** False for an action that takes nothing from the wallet except the network fee. */
  isPayment: boolean;
}

/** Formats `quote` with its network fee rounded up, also within a total in XLM, so that the rows add up. */
function formatQuote(
  { assetId, quote }: QuoteProps,
  { formatAmount }: Formatter,
): { total: string; networkFee: string | null } {
  const exactFee = toStroops(quote.networkFee);
  const roundedFee = roundUpFee(exactFee);
  const total = toStroops(quote.total) + (assetId === NATIVE_ASSET_ID ? roundedFee - exactFee : 0n);
  return {
    total: formatAmount(total, getAssetCode(assetId)),
    networkFee: roundedFee > 0n ? `up to ${formatAmount(roundedFee, 'XLM')}` : null,
  };
}

export function FeeRows({ assetId, quote, isPayment }: FeeRowsProps): ReactNode {
  const format = useFormat();
  const { total, networkFee } = formatQuote({ assetId, quote }, format);
  const totalCaption = assetId === NATIVE_ASSET_ID ? 'at most' : `+ ${networkFee}`;

  return (
    <RowGroup>
      {toStroops(quote.operatorFee) > 0n ? (
        <KeyValueRow
          label={`Operator fee (${format.formatPercent(quote.operatorFeePct)})`}
          value={format.formatAmount(quote.operatorFee, getAssetCode(assetId))}
        />
      ) : (
        <KeyValueRow label="Operator fee" value="None" />
      )}
      <KeyValueRow label="Network fee" value={networkFee ?? 'Paid by Tramo'} />
      {isPayment ? (
        <KeyValueRow isEmphasized label="Total" value={total} caption={networkFee && totalCaption} />
      ) : (
        <KeyValueRow isEmphasized label="Total fees" value={networkFee ?? 'Free'} />
      )}
    </RowGroup>
  );
}

/** Repeats the total beside the slider, because a long review scrolls `FeeRows` out of view. */
export function TotalCaption({ assetId, quote }: QuoteProps): ReactNode {
  const { total, networkFee } = formatQuote({ assetId, quote }, useFormat());
  return (
    <Text variant="captionStrong" align="center">
      You pay {total} {networkFee && assetId !== NATIVE_ASSET_ID ? `+ ${networkFee}` : 'in total'}
    </Text>
  );
}
