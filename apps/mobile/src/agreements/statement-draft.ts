import { addDays, normalizeText, TEXT_RULES, UNCITED_RETENTION_DAYS } from '@tramo/domain';
import type { Evidence, Statement } from '@tramo/domain/schemas';

export type StatementKind = 'delivery' | 'dispute' | 'statement';

/** A file that is uploaded and not yet cited by a statement. */
export interface StagedEvidence extends Evidence {
  uploadedAt: string;
}

export interface StatementDraft {
  text: string;
  evidence: StagedEvidence[];
}

export const EMPTY_STATEMENT_DRAFT: StatementDraft = { text: '', evidence: [] };

/**
 * A dispute's reason and its later statements share one draft, so that a file which was still
 * uploading when the dispute was signed is attached to the next statement.
 */
export function getDraftKey(kind: StatementKind, milestoneId: string): string {
  return `${kind === 'delivery' ? 'delivery' : 'dispute'}:${milestoneId}`;
}

/** A draft outlives the server's copy of its files. */
export function isFileExpired({ uploadedAt }: StagedEvidence, now: Date): boolean {
  return now >= addDays(uploadedAt, UNCITED_RETENTION_DAYS);
}

/** Returns `draft` without the text and files that `statements` already contain. */
export function omitPublishedContent(draft: StatementDraft, statements: Statement[]): StatementDraft {
  const normalizedText = normalizeText(draft.text, TEXT_RULES.statement);
  const publishedIds = statements.flatMap(({ evidence }) => evidence.map(({ id }) => id));
  return {
    text: statements.some(({ text }) => text === normalizedText) ? '' : draft.text,
    evidence: draft.evidence.filter(({ id }) => !publishedIds.includes(id)),
  };
}
