import { useMutation } from '@tanstack/react-query';
import { getAssetCode } from '@tramo/domain';
import type { Partner, PartnerAsset } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';
import { Keyboard, Linking } from 'react-native';

import { useSendQuoteQuery } from '../../hooks/use-send-quote-query';
import { useFormat } from '../../hooks/use-format';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { readAmountField } from '../../utils/amount-field';
import { QueryFallback } from '../connection/query-fallback';
import { ConnectionBanner } from '../connection/connection-banner';
import { FeeRowsSkeleton } from '../signing/fee-rows-skeleton';
import { Button, Notice, Screen, SegmentedControl, Text, TextField } from '../ui';
import { PartnerFees } from './partner-fees';
import { describePartnerLimits, findPartnerAmountError } from './partner-text';

interface PartnerScreenProps {
  partner: Partner;
  terms: PartnerAsset;
  onSelectAsset: (assetId: string) => void;
}

function ContinueAction({ partner, hasFees }: { partner: Partner; hasFees: boolean }): ReactNode {
  const offlineReason = useOfflineReason();
  const link = useMutation({ mutationFn: () => Linking.openURL(partner.url) });
  return (
    <>
      {link.isError && <Notice tone="danger" title={`Couldn’t open ${partner.url}`} />}
      <Text variant="caption" color="secondary" align="center">
        {partner.name}, not Tramo, provides this service. Nothing is paid until you send it.
      </Text>
      <Button
        label={`Continue to ${partner.name}`}
        icon="open-outline"
        isDisabled={!hasFees || !partner.hasLiquidity}
        disabledReason={offlineReason}
        onPress={link.mutate}
      />
    </>
  );
}

export function PartnerScreen({ partner, terms, onSelectAsset }: PartnerScreenProps): ReactNode {
  const format = useFormat();
  const quoteQuery = useSendQuoteQuery(terms.assetId);
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const field = readAmountField(amountText, format.locale);
  const error = field.amount === null ? field.error : findPartnerAmountError(field.amount, terms, format);
  const amount = isSubmitted && !error ? field.amount : null;
  const assetOptions = partner.assets.map(({ assetId }) => ({
    value: assetId,
    label: getAssetCode(assetId),
  }));

  function showFees(): void {
    setIsSubmitted(true);
    if (!error) Keyboard.dismiss();
  }

  return (
    <Screen
      title={partner.name}
      subtitle={partner.description || partner.methods.join(' · ')}
      footer={
        amount === null ? (
          <Button label="See the fees" onPress={showFees} />
        ) : (
          <ContinueAction partner={partner} hasFees={Boolean(quoteQuery.data)} />
        )
      }
    >
      <ConnectionBanner />
      {!partner.hasLiquidity && (
        <Notice title="No funds right now">Try another partner, or check again later.</Notice>
      )}
      {assetOptions.length > 1 && (
        <SegmentedControl
          label="Asset"
          options={assetOptions}
          value={terms.assetId}
          onChange={onSelectAsset}
        />
      )}
      <TextField
        label={`Amount in ${getAssetCode(terms.assetId)}`}
        placeholder="0"
        keyboardType="decimal-pad"
        value={amountText}
        error={isSubmitted ? error : null}
        hint={describePartnerLimits(terms, format)}
        onChangeText={(text) => {
          setAmountText(text);
          setIsSubmitted(false);
        }}
        onSubmitEditing={showFees}
      />
      {amount !== null && quoteQuery.data && (
        <PartnerFees amount={amount} terms={terms} sendQuote={quoteQuery.data} />
      )}
      {amount !== null && !quoteQuery.data && (
        <QueryFallback query={quoteQuery} skeleton={<FeeRowsSkeleton />} />
      )}
    </Screen>
  );
}
