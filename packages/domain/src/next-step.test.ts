import { describe, expect, it } from 'vitest';
import { addDays, getAgreementActions, getNextStep } from './index.ts';

const NOW = new Date('2027-01-08T12:00:00Z');

function createMilestone(status, deadlineDays, reviewEndDays = null) {
  const reviewEndsAt = reviewEndDays === null ? null : addDays(NOW, reviewEndDays);
  return { status, deadline: addDays(NOW, deadlineDays), reviewEndsAt };
}

function createAgreement(status, milestones, autoRelease = true) {
  return { status, creatorRole: 'client', autoRelease, milestones };
}

describe('getNextStep', () => {
  it.each([
    ['accept', 'provider', 5, createAgreement('Draft', [createMilestone('Pending', 5)])],
    ['fund', 'client', 5, createAgreement('Accepted', [createMilestone('Pending', 5)])],
    ['confirmFunding', 'network', null, createAgreement('Funding', [createMilestone('Pending', 5)])],
    ['deliver', 'provider', 5, createAgreement('Protected', [createMilestone('Pending', 5)])],
    ['deliverLate', 'provider', 5, createAgreement('Protected', [createMilestone('Pending', -2)])],
    ['reclaim', 'client', null, createAgreement('Protected', [createMilestone('Pending', -7)])],
    ['review', 'client', 2, createAgreement('Protected', [createMilestone('Delivered', 5, 2)])],
    ['release', 'network', null, createAgreement('Protected', [createMilestone('Delivered', 5, 0)])],
    ['reviewLate', 'client', 7, createAgreement('Protected', [createMilestone('Delivered', 5, 0)], false)],
    ['decide', 'administrator', null, createAgreement('Disputed', [createMilestone('Disputed', 5, 2)])],
  ])('assigns %s to the %s', (kind, actor, dueInDays, agreement) => {
    const dueAt = dueInDays === null ? null : addDays(NOW, dueInDays);

    expect(getNextStep(agreement, 'client', NOW)).toMatchObject({ kind, actor, dueAt });
  });

  it('prefers the viewer’s review to an earlier delivery', () => {
    const agreement = createAgreement('Protected', [
      createMilestone('Pending', 1),
      createMilestone('Delivered', 9, 3),
    ]);

    expect(getNextStep(agreement, 'client', NOW)).toMatchObject({ kind: 'review', milestoneIndex: 1 });
  });

  it.each([
    ['is running', 1],
    ['is overdue', -30],
  ])('keeps the provider’s late delivery first while an earlier review %s', (_state, reviewEndDays) => {
    const milestones = [createMilestone('Delivered', -40, reviewEndDays), createMilestone('Pending', -1)];

    const step = getNextStep(createAgreement('Protected', milestones, false), 'provider', NOW);

    expect(step).toMatchObject({ kind: 'deliverLate', milestoneIndex: 1 });
  });

  it('prefers the viewer’s response to a dispute to their next delivery', () => {
    const agreement = createAgreement('Disputed', [
      { ...createMilestone('Disputed', 1, 2), disputeRespondent: 'provider' },
      createMilestone('Pending', 9),
    ]);

    expect(getNextStep(agreement, 'provider', NOW)).toMatchObject({ kind: 'respond', actor: 'provider' });
  });

  it('continues with the next milestone during a dispute', () => {
    const agreement = createAgreement('Disputed', [
      createMilestone('Disputed', 1, 2),
      createMilestone('Pending', 9),
    ]);

    expect(getNextStep(agreement, 'provider', NOW)).toMatchObject({ kind: 'deliver', milestoneIndex: 1 });
  });

  it('returns null once an unfunded agreement has expired', () => {
    expect(
      getNextStep(createAgreement('Accepted', [createMilestone('Pending', 0)]), 'client', NOW),
    ).toBeNull();
  });
});

describe('getAgreementActions', () => {
  it.each([
    ['Draft', 'client', ['cancel']],
    ['Draft', null, ['accept']],
    ['Accepted', 'client', ['fund']],
    ['Accepted', 'provider', []],
    ['Accepted', null, []],
    ['Funding', 'client', []],
  ])('offers a %s agreement’s %s the actions %j', (status, viewerRole, expected) => {
    expect(
      getAgreementActions(createAgreement(status, [createMilestone('Pending', 5)]), viewerRole, NOW),
    ).toEqual(expected);
  });
});
