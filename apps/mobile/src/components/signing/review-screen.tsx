import type { ReactNode } from 'react';

import { useReview } from '../../hooks/use-review';
import { useFormat } from '../../hooks/use-format';
import { getRequestAssetId, type SigningRequest } from '../../services/signing/signing-request';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, FadeIn, Notice, Screen, SlideToConfirm, Text } from '../ui';
import { FeeRows, TotalCaption } from './fee-rows';
import { FeeRowsSkeleton } from './fee-rows-skeleton';
import { ReviewDetails } from './review-details';
import { ReviewHeading } from './review-heading';
import { ReviewErrorNotice, ReviewPhaseNotice } from './review-notices';
import { describeRequest } from './signing-text';

export function ReviewScreen({ request }: { request: SigningRequest }): ReactNode {
  const { unlockReason, footnote } = describeRequest(request, useFormat());
  const { verified, error, phase, disabledReason, refreshQuote, confirmRequest } = useReview(request);

  const assetId = getRequestAssetId(request);
  const isPayment = request.type === 'send' || request.type === 'fund';

  const footer = error ? (
    <>
      <ReviewErrorNotice error={error} />
      <Button label="Try again" variant="secondary" onPress={refreshQuote} />
    </>
  ) : (
    <>
      <ReviewPhaseNotice phase={phase} />
      {isPayment && verified && !disabledReason && <TotalCaption assetId={assetId} quote={verified.quote} />}
      <SlideToConfirm
        label="Slide to sign"
        isDisabled={!verified}
        disabledReason={disabledReason}
        isLoading={phase === 'unlocking' || phase === 'signed'}
        onConfirm={() => void confirmRequest(unlockReason)}
      />
    </>
  );

  return (
    <Screen headerCenter="Review & sign" footer={footer}>
      <ConnectionBanner />
      <ReviewHeading request={request} />
      <ReviewDetails request={request} />
      {verified && (
        <FadeIn>
          <FeeRows assetId={assetId} quote={verified.quote} isPayment={isPayment} />
        </FadeIn>
      )}
      {!verified && !error && <FeeRowsSkeleton />}
      {request.type === 'send' && verified?.createsAccount && (
        <Notice tone="accent" title="This is a new account">
          Your payment activates it on the network.
        </Notice>
      )}
      <Text variant="caption" color="secondary" align="center">
        {footnote}
      </Text>
    </Screen>
  );
}
