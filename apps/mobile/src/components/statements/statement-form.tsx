import { findTextError, HOUR_MS, normalizeText, toEpochMs } from '@tramo/domain';
import { useState, type ReactNode } from 'react';
import { getPartyActions } from '../../agreements/milestone-controls';
import { getDraftKey, type StatementKind } from '../../agreements/statement-draft';
import { STATEMENT_FORMS } from '../../agreements/statement-forms';
import { useAddStatementMutation } from '../../hooks/use-agreement-mutations';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useStartSigning } from '../../hooks/use-start-signing';
import { useTextContext } from '../../hooks/use-text-context';
import { getErrorMessage } from '../../services/api/api-error';
import { updateStatementDraft, useStatementDraft } from '../../stores/statement-draft-store';
import { useUploads, type Upload } from '../../stores/upload-store';
import { formatCount } from '../../utils/text';
import { ConnectionBanner } from '../connection/connection-banner';
import type { MilestoneProps } from '../milestones/milestone-loader';
import { Button, goBack, Notice, Screen, Text, TextField } from '../ui';
import { EvidenceField } from './evidence-field';

function getUploadReason(uploads: Upload[]): string | null {
  if (uploads.some(({ error }) => error)) return 'Retry or remove the files that didn’t upload.';
  return uploads.length > 0 ? 'Waiting for your files to upload.' : null;
}

export function StatementForm({
  kind,
  agreement,
  milestone,
}: MilestoneProps & { kind: StatementKind }): ReactNode {
  const { action, textRule, ...form } = STATEMENT_FORMS[kind];
  const { format, now, assetCode } = useTextContext(agreement);
  const { getBlockedReason } = useMilestoneActions(agreement, milestone);
  const draftKey = getDraftKey(kind, milestone.id);
  const draft = useStatementDraft(draftKey);
  const uploads = useUploads(draftKey);
  const startSigning = useStartSigning();
  const statementMutation = useAddStatementMutation(milestone.id);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const textError = findTextError(draft.text, textRule);
  const closedReason = getPartyActions(agreement, milestone, now).includes(action) ? null : form.closedReason;
  // A dispute has a deadline, so it never waits for an upload.
  const skipsUploads = kind === 'dispute' && uploads.length > 0;
  const reviewMsLeft = toEpochMs(milestone.reviewEndsAt ?? now) - now.getTime();

  function submitStatement(): void {
    setIsErrorVisible(textError !== null);
    if (textError) return;
    const text = normalizeText(draft.text, textRule);
    if (action === 'addStatement') {
      statementMutation.mutate(
        { text, evidenceIds: draft.evidence.map(({ id }) => id) },
        { onSuccess: goBack },
      );
    } else {
      startSigning({ type: action, agreement, milestone, text, evidence: draft.evidence });
    }
  }

  const footer = (
    <>
      {statementMutation.error && <Notice tone="danger" title={getErrorMessage(statementMutation.error)} />}
      {skipsUploads && (
        <Text variant="caption" color="secondary" align="center">
          No need to wait: you can add files afterwards.
        </Text>
      )}
      <Button
        label={skipsUploads ? `Continue without ${formatCount(uploads.length, 'file')}` : form.submitLabel}
        isLoading={statementMutation.isPending}
        disabledReason={
          closedReason ?? getBlockedReason(action) ?? (skipsUploads ? null : getUploadReason(uploads))
        }
        onPress={submitStatement}
      />
    </>
  );
  const subtitle = form.describePurpose({
    amount: format.formatAmount(milestone.amount, assetCode),
    reviewPeriod: formatCount(agreement.reviewDays, 'day'),
    milestoneTitle: milestone.title,
  });

  return (
    <Screen title={form.title} subtitle={subtitle} footer={footer}>
      <ConnectionBanner />
      {kind === 'dispute' && !closedReason && reviewMsLeft < HOUR_MS && (
        <Notice icon="alarm-outline" title={`${format.formatDuration(reviewMsLeft)} left to open it`}>
          A short reason is enough. You can add more afterwards.
        </Notice>
      )}
      <TextField
        label={form.fieldLabel}
        placeholder={form.placeholder}
        value={draft.text}
        onChangeText={(text) => updateStatementDraft(draftKey, () => ({ text }))}
        error={isErrorVisible ? textError : null}
        characterLimit={textRule.maxLength}
        multiline
      />
      <EvidenceField milestoneId={milestone.id} draftKey={draftKey} maxFileCount={form.maxFileCount} />
    </Screen>
  );
}
