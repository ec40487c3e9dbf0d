import { getAssetCode, getAssetIssuer, shortenAddress } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useReview } from '../../hooks/use-review';
import { useFormat } from '../../hooks/use-format';
import { getRequestAssetId, type SigningRequest } from '../../services/signing/signing-request';
import { useSubmissionStore } from '../../stores/submission-store';
import { ConnectionBanner } from '../connection/connection-banner';
import { FadeIn, Notice, Screen, SlideToConfirm, Text } from '../ui';
import { FeeRows, TotalCaption } from './fee-rows';
import { FeeRowsSkeleton } from './fee-rows-skeleton';
import { ReviewDetails } from './review-details';
import { ReviewHeading } from './review-heading';
import { PreviousSubmissionNotice, ReviewError, ReviewPhaseNotice } from './review-notices';
import { describeRequest } from './signing-text';

export function ReviewScreen({ request }: { request: SigningRequest }): ReactNode {
  const { unlockReason, footnote } = describeRequest(request, useFormat());
  const { verified, error, phase, disabledReason, refreshQuote, confirmRequest } = useReview(request);

  const isSigned = useSubmissionStore(({ submission }) => submission?.hash === verified?.transaction.hash);
  const assetId = getRequestAssetId(request);
  const issuer = getAssetIssuer(assetId);
  const isPayment = request.type === 'send' || request.type === 'fund';

  const footer = error ? (
    <ReviewError error={error} onRetry={refreshQuote} />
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
      {!isSigned && <PreviousSubmissionNotice request={request} />}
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
        {isPayment && issuer && `\n${getAssetCode(assetId)} is issued by ${shortenAddress(issuer)}.`}
      </Text>
    </Screen>
  );
}
