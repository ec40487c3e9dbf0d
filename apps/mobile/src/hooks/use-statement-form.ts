import { findTextError, normalizeText } from '@tramo/domain';
import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getDraftKey, isFileExpired, type StatementKind } from '../agreements/statement-draft';
import { STATEMENT_FORMS } from '../agreements/statement-forms';
import { goBack } from '../components/ui';
import { getErrorMessage } from '../services/api/api-error';
import { updateStatementDraft, useStatementDraft } from '../stores/statement-draft-store';
import { useUploads, type Upload } from '../stores/upload-store';
import { useAddStatementMutation } from './use-agreement-mutations';
import { useMilestoneActions } from './use-milestone-actions';
import { useStartSigning } from './use-start-signing';

interface StatementFormState {
  draftKey: string;
  text: string;
  changeText: (text: string) => void;
  textError: string | null;
  /** The number of files that `submitStatement` leaves out. */
  skippedFileCount: number;
  blockedReason: string | null;
  submitStatement: () => void;
  isSubmitting: boolean;
  submitError: string | null;
}

function findFileProblem(uploads: Upload[], expiredFileCount: number): string | null {
  if (expiredFileCount > 0) return 'Remove the expired files and attach them again.';
  if (uploads.some(({ error }) => error)) return 'Retry or remove the files that didn’t upload.';
  return uploads.length > 0 ? 'Waiting for your files to upload.' : null;
}

export function useStatementForm(
  kind: StatementKind,
  agreement: Agreement,
  milestone: Milestone,
  now: Date,
): StatementFormState {
  const { action, textRule } = STATEMENT_FORMS[kind];
  const draftKey = getDraftKey(kind, milestone.id);
  const draft = useStatementDraft(draftKey);
  const uploads = useUploads(draftKey);
  const { getBlockedReason } = useMilestoneActions(agreement, milestone);
  const startSigning = useStartSigning();
  const mutation = useAddStatementMutation(milestone.id);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const textError = findTextError(draft.text, textRule);
  const evidence = draft.evidence.filter((file) => !isFileExpired(file, now));
  const expiredFileCount = draft.evidence.length - evidence.length;
  // A dispute has a deadline, so it never waits for a file.
  const waitsForFiles = kind !== 'dispute';

  function submitStatement(): void {
    setIsErrorVisible(textError !== null);
    if (textError) return;
    Keyboard.dismiss();
    const text = normalizeText(draft.text, textRule);
    if (action === 'addStatement') {
      mutation.mutate({ text, evidenceIds: evidence.map(({ id }) => id) }, { onSuccess: goBack });
    } else {
      startSigning({ type: action, agreement, milestone, text, evidence });
    }
  }

  return {
    draftKey,
    text: draft.text,
    changeText: (text) => updateStatementDraft(draftKey, () => ({ text })),
    textError: isErrorVisible ? textError : null,
    skippedFileCount: waitsForFiles ? 0 : uploads.length + expiredFileCount,
    blockedReason:
      getBlockedReason(action) ?? (waitsForFiles ? findFileProblem(uploads, expiredFileCount) : null),
    submitStatement,
    isSubmitting: mutation.isPending,
    submitError: mutation.error && getErrorMessage(mutation.error, 'evidenceIds'),
  };
}
