import type { AgreementSummary } from '@tramo/domain/schemas';
import { buildAgreement, buildMilestone, buildTextContext } from '../../test/agreement-fixtures';
import { summarizeAgreement } from './summary-text';

function getSummaryText(overrides: Partial<AgreementSummary>) {
  const summary: AgreementSummary = {
    ...buildAgreement(),
    viewerRole: 'provider',
    counterparty: null,
    ...overrides,
  };
  return summarizeAgreement(summary, buildTextContext({ role: summary.viewerRole })).text;
}

it('asks the provider of a protected agreement to deliver', () => {
  expect(getSummaryText({})).toMatch(/^Deliver by /);
});

it('warns the provider instead of asking for a delivery when isProtected is false', () => {
  expect(getSummaryText({ isProtected: false })).toBe('Check the deposit');
});

it('reports a dispute ahead of the other party’s turn', () => {
  const milestones = [buildMilestone({ status: 'Disputed' }), buildMilestone()];

  expect(getSummaryText({ viewerRole: 'client', status: 'Disputed', milestones })).toBe(
    'With the administrator',
  );
});
