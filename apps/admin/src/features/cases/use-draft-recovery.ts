import type { DecisionDraft } from '@tramo/domain/schemas';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSessionStore } from '../../api/session.ts';

const draftsByMilestoneId = new Map<string, DecisionDraft>();

/** Keeps the values of `form` while an expired session replaces the page with sign-in. */
export function useDraftRecovery(
  milestoneId: string,
  { getValues, reset }: UseFormReturn<DecisionDraft>,
): void {
  useEffect(() => {
    const draft = draftsByMilestoneId.get(milestoneId);
    if (draft) reset(draft, { keepDefaultValues: true });
    draftsByMilestoneId.delete(milestoneId);
    return () => {
      if (useSessionStore.getState().hasExpired) draftsByMilestoneId.set(milestoneId, getValues());
    };
  }, [milestoneId, getValues, reset]);
}
