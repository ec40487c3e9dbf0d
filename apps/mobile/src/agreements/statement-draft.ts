import { normalizeText, TEXT_RULES } from '@tramo/domain';
import type { Evidence, Statement } from '@tramo/domain/schemas';

export type StatementKind = 'delivery' | 'dispute' | 'statement';

export interface StatementDraft {
  text: string;
  /** Files that are uploaded and not yet cited by a statement. */
  evidence: Evidence[];
}

export const EMPTY_STATEMENT_DRAFT: StatementDraft = { text: '', evidence: [] };

/**
 * A dispute's reason and its later statements share one draft, so that a file which was still
 * uploading when the dispute was signed is attached to the next statement.
 */
export function getDraftKey(kind: StatementKind, milestoneId: string): string {
  return `${kind === 'delivery' ? 'delivery' : 'dispute'}:${milestoneId}`;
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
