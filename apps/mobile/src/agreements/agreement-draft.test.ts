import { buildAgreement, buildMilestone, NOW } from '../../test/agreement-fixtures';
import {
  copyToDraft,
  describeFirstError,
  EMPTY_DRAFT,
  hasMilestoneError,
  parseDraft,
  type MilestoneDraft,
} from './agreement-draft';

function buildDraft(overrides: Partial<MilestoneDraft>) {
  const milestone = {
    title: 'Logo',
    deliverables: 'Files',
    amountText: '10',
    deadline: '2027-02-01T00:00:00Z',
  };
  return { ...EMPTY_DRAFT, title: 'Brand', assetId: 'native', milestones: [{ ...milestone, ...overrides }] };
}

describe('parseDraft', () => {
  it('reads 0,024 as 0.024 in a German locale', () => {
    const { input, errors } = parseDraft(buildDraft({ amountText: '0,024' }), 'de-DE', NOW);

    expect(errors).toEqual({});
    expect(input.milestones[0]?.amount).toBe('0.024');
  });

  it('reports both readings of an ambiguous amount', () => {
    const { errors } = parseDraft(buildDraft({ amountText: '1.200' }), 'de-DE', NOW);

    expect(errors['milestones.0.amount']).toContain('could mean 1200 or 1,200');
  });

  it('reports a missing deadline', () => {
    const { errors } = parseDraft(buildDraft({ deadline: null }), 'en-US', NOW);

    expect(errors).toEqual({ 'milestones.0.deadline': 'Choose a deadline.' });
  });
});

it('does not attribute an error of index 10 to index 1', () => {
  expect(hasMilestoneError({ 'milestones.10.title': 'Required' }, 1)).toBe(false);
});

it('names the milestone whose deadline passed while the form was open', () => {
  const { errors } = parseDraft(buildDraft({ deadline: NOW.toISOString() }), 'en-US', NOW);

  expect(describeFirstError(errors)).toBe('Check the deadline of milestone 1.');
});

describe('copyToDraft', () => {
  it('writes amounts that parse to the same value in the locale', () => {
    const agreement = buildAgreement({ milestones: [buildMilestone({ amount: '1.234' })] });

    const draft = { ...copyToDraft(agreement, ',', NOW), assetId: 'native' };

    expect(parseDraft(draft, 'de-DE', NOW).input.milestones[0]?.amount).toBe('1.234');
  });

  it('clears a deadline that has passed', () => {
    const agreement = buildAgreement({ milestones: [buildMilestone({ deadline: '2027-01-01T00:00:00Z' })] });

    expect(copyToDraft(agreement, '.', NOW).milestones[0]?.deadline).toBeNull();
  });

  it('keeps the role of the viewer and not that of the creator', () => {
    expect(copyToDraft(buildAgreement({ viewerRole: 'provider' }), '.', NOW).role).toBe('provider');
  });
});
