import { isMilestoneSettled } from '@tramo/domain';
import type { Agreement, Milestone, Statement } from '@tramo/domain/schemas';
import {
  EMPTY_STATEMENT_DRAFT,
  getDraftKey,
  omitPublishedContent,
  type StatementDraft,
  type StatementKind,
} from '../agreements/statement-draft';
import { createWalletStore } from './create-wallet-store';

const useStatementDraftStore = createWalletStore<{ drafts: Record<string, StatementDraft> }>(
  { name: 'statement-drafts', version: 1 },
  () => ({ drafts: {} }),
);

export function useStatementDraft(draftKey: string): StatementDraft {
  return useStatementDraftStore(({ drafts }) => drafts[draftKey] ?? EMPTY_STATEMENT_DRAFT);
}

export function updateStatementDraft(
  draftKey: string,
  getChanges: (draft: StatementDraft) => Partial<StatementDraft>,
): void {
  useStatementDraftStore.setState(({ drafts }) => {
    const { [draftKey]: previousDraft = EMPTY_STATEMENT_DRAFT, ...otherDrafts } = drafts;
    const draft = { ...previousDraft, ...getChanges(previousDraft) };
    const isEmpty = draft.text === '' && draft.evidence.length === 0;
    return { drafts: isEmpty ? otherDrafts : { ...otherDrafts, [draftKey]: draft } };
  });
}

function pruneDraft(kind: StatementKind, milestone: Milestone, statements: Statement[]): void {
  const draftKey = getDraftKey(kind, milestone.id);
  if (!useStatementDraftStore.getState().drafts[draftKey]) return;
  updateStatementDraft(draftKey, (draft) =>
    isMilestoneSettled(milestone.status) ? EMPTY_STATEMENT_DRAFT : omitPublishedContent(draft, statements),
  );
}

/** Signing can fail or be cancelled, so a draft is discarded only once `agreement` shows its content. */
export function pruneStatementDrafts(agreement: Agreement): void {
  for (const milestone of agreement.milestones) {
    pruneDraft('delivery', milestone, milestone.delivery ? [milestone.delivery] : []);
    const ownStatements = milestone.dispute?.statements.filter(
      ({ authorRole }) => authorRole === agreement.viewerRole,
    );
    pruneDraft('dispute', milestone, ownStatements ?? []);
  }
}
