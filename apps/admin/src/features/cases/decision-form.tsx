import { zodResolver } from '@hookform/resolvers/zod';
import { type CaseDetail, type DecisionDraft, decisionDraftSchema } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FieldMessage,
  Notice,
  RadioCard,
  Stack,
  Text,
  TextAreaField,
} from '../../components/ui/index.ts';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard.tsx';
import { DecisionDialog } from './decision-dialog.tsx';
import styles from './decision-form.module.css';
import { useDraftRecovery } from './use-draft-recovery.ts';

export function DecisionForm({ detail }: { detail: CaseDetail }): ReactNode {
  const failedDecision = detail.decision;
  const form = useForm<DecisionDraft>({
    resolver: zodResolver(decisionDraftSchema),
    defaultValues: { outcome: failedDecision?.outcome, note: failedDecision?.note ?? '' },
  });
  useDraftRecovery(detail.milestone.id, form);
  const { control, formState, handleSubmit, register } = form;
  const outcome = useWatch({ control, name: 'outcome' });
  const [draft, setDraft] = useState<DecisionDraft | null>(null);

  return (
    <>
      {failedDecision && (
        <Notice role="alert" tone="danger" title={`${failedDecision.outcome} failed`}>
          {failedDecision.failureMessage} The server keeps retrying this decision unless you replace it.
        </Notice>
      )}
      <form noValidate onSubmit={handleSubmit((values) => setDraft(values))}>
        <Stack gap="none">
          <Stack role="radiogroup" aria-label="Outcome" gap="small">
            <RadioCard
              label="Release"
              description="Pay the provider"
              value="Release"
              {...register('outcome')}
            />
            <RadioCard
              label="Refund"
              description="Return to the client"
              value="Refund"
              {...register('outcome')}
            />
          </Stack>
          <FieldMessage error={formState.errors.outcome?.message} />
          <TextAreaField
            label="Note to both parties"
            rows={5}
            error={formState.errors.note?.message}
            {...register('note')}
          />
          <Button type="submit">Review {outcome?.toLowerCase() ?? 'decision'}</Button>
        </Stack>
      </form>
      <Text variant="caption" className={styles.footnote}>
        A decision is final once confirmed.
      </Text>
      {draft && <DecisionDialog detail={detail} draft={draft} onClose={() => setDraft(null)} />}
      {formState.dirtyFields.note && <UnsavedChangesGuard />}
    </>
  );
}
