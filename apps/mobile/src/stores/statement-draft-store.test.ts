import { renderHook } from '@testing-library/react-native';
import type { Dispute } from '@tramo/domain/schemas';
import { buildAgreement, buildMilestone, buildStatement, NOW } from '../../test/agreement-fixtures';
import { getDraftKey } from '../agreements/statement-draft';
import { pruneStatementDrafts, updateStatementDraft, useStatementDraft } from './statement-draft-store';

const OPEN_DISPUTE: Dispute = {
  id: 'dispute-1',
  status: 'Open',
  openedBy: 'client',
  openedAt: NOW.toISOString(),
  statements: [],
  adminNote: null,
  resolvedAt: null,
  txHash: null,
};

it.each([
  ['clears', 'client', ''],
  ['keeps', 'provider', 'See page 2.'],
] as const)('%s the client’s draft when the %s publishes its text', (_outcome, authorRole, expectedText) => {
  const text = 'See page 2.';
  const dispute = { ...OPEN_DISPUTE, statements: [buildStatement({ authorRole, text })] };
  const milestone = buildMilestone({ status: 'Disputed', dispute });
  const draftKey = getDraftKey('statement', milestone.id);
  updateStatementDraft(draftKey, () => ({ text }));

  pruneStatementDrafts(buildAgreement({ viewerRole: 'client', milestones: [milestone] }));

  expect(renderHook(() => useStatementDraft(draftKey)).result.current.text).toBe(expectedText);
});
