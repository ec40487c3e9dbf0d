import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeFirstError, EMPTY_DRAFT } from '../../agreements/agreement-draft';
import { getAgreementRoute } from '../../agreements/routes';
import { useCreateAgreementMutation } from '../../hooks/use-agreement-mutations';
import type { DraftForm } from '../../hooks/use-draft-form';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { getErrorMessage } from '../../services/api/api-error';
import {
  replaceAgreementDraft,
  reserveAgreementId,
  updateAgreementDraft,
} from '../../stores/agreement-draft-store';
import { RELEASE_RULES_TITLE, ReleaseRules } from '../agreements/release-rules';
import { ConnectionBanner } from '../connection/connection-banner';
import { Button, ListRow, Notice, RowGroup, SectionLabel, SwitchRow } from '../ui';
import { DraftStep } from './draft-step';
import { DraftSummary } from './draft-summary';
import { ReviewDaysRow } from './review-days-row';

function openShareScreen(agreement: Agreement): void {
  router.dismissAll();
  router.navigate(`${getAgreementRoute(agreement.id)}/share`);
  replaceAgreementDraft(EMPTY_DRAFT);
}

export function ReviewStep({ draft, input, errors, availability }: DraftForm): ReactNode {
  const offlineReason = useOfflineReason();
  const creation = useCreateAgreementMutation();
  const { role, reviewDays, autoRelease } = draft;
  // The earlier steps were valid, but a deadline can pass while this one is open.
  const termsError = describeFirstError(errors);

  const footer = (
    <>
      {creation.error && <Notice tone="danger" title={getErrorMessage(creation.error)} />}
      <Button
        label="Save and get link"
        isLoading={creation.isPending}
        disabledReason={offlineReason ?? (creation.isSuccess ? null : termsError)}
        onPress={() =>
          creation.mutate({ ...input, id: reserveAgreementId(input) }, { onSuccess: openShareScreen })
        }
      />
    </>
  );

  return (
    <DraftStep
      step={3}
      title="Set the review"
      subtitle={`How long ${role === 'client' ? 'you have' : 'the client has'} to approve or dispute each delivery.`}
      footer={footer}
    >
      <ConnectionBanner />
      <RowGroup>
        <ReviewDaysRow
          reviewDays={reviewDays}
          onChange={(dayCount) => updateAgreementDraft({ reviewDays: dayCount })}
        />
        {availability.isOffered({ feature: 'autoRelease' }) ? (
          <SwitchRow
            title="Automatic release"
            subtitle="Pays the provider if the review ends with no answer"
            value={autoRelease}
            onValueChange={(isOn) => updateAgreementDraft({ autoRelease: isOn })}
          />
        ) : (
          <ListRow
            title="Automatic release"
            subtitle={availability.describeRestriction({ feature: 'autoRelease' })}
            value="Off"
          />
        )}
      </RowGroup>
      <SectionLabel>Summary</SectionLabel>
      <DraftSummary input={input} feeRate={availability.config.operatorFeeRate} />
      <SectionLabel>{RELEASE_RULES_TITLE}</SectionLabel>
      <ReleaseRules role={role} reviewDays={reviewDays} autoRelease={autoRelease} />
    </DraftStep>
  );
}
