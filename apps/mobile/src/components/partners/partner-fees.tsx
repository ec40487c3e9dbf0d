import { buildFeeQuote, calculatePartnerFee, getAssetCode, toStroops } from '@tramo/domain';
import type { PartnerAsset, SendQuote } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { describeMaxAmount } from '../../send/send-checks';
import { FeeRows } from '../signing/fee-rows';
import { FadeIn, KeyValueRow, Notice, RowGroup } from '../ui';
import { describePartnerFee } from './partner-text';

interface PartnerFeesProps {
  amount: bigint;
  terms: PartnerAsset;
  sendQuote: SendQuote;
}

/** Paying a partner is an ordinary send, with its fees on top. The partner's fee comes out of the amount. */
export function PartnerFees({ amount, terms, sendQuote }: PartnerFeesProps): ReactNode {
  const format = useFormat();
  const { assetId } = terms;
  const code = getAssetCode(assetId);
  const partnerFee = calculatePartnerFee(amount, terms);
  const networkFee = toStroops(sendQuote.networkFee);
  const maxAmount = toStroops(sendQuote.maxAmount);
  const quote = buildFeeQuote({ assetId, amount, feeRate: sendQuote.operatorFeePct, networkFee });

  return (
    <FadeIn style={styles.fees}>
      <RowGroup>
        <KeyValueRow
          label="Partner’s fee"
          value={format.formatAmount(partnerFee, code)}
          caption={describePartnerFee(terms, format)}
        />
        <KeyValueRow label="Left after their fee" value={format.formatAmount(amount - partnerFee, code)} />
      </RowGroup>
      <FeeRows assetId={assetId} quote={quote} isPayment />
      {amount > maxAmount && (
        <Notice title="This is more than you can send now">
          {describeMaxAmount(maxAmount, code, format)}
        </Notice>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  fees: { gap: SPACING.md },
});
