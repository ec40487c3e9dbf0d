import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { findWaitReason, type PartyAction } from '../agreements/milestone-controls';
import { getMilestoneRoute } from '../agreements/routes';
import { useAccountQuery } from './use-account-query';
import { useOfflineReason } from './use-offline-reason';
import { useStartSigning } from './use-start-signing';

interface MilestoneActions {
  /** Opens the form of `action`, or Review & sign if it has no form. */
  startAction: (action: PartyAction) => void;
  /** Returns why `action` cannot start right now, or null. */
  getBlockedReason: (action: PartyAction) => string | null;
}

export function useMilestoneActions(agreement: Agreement, milestone: Milestone): MilestoneActions {
  const startSigning = useStartSigning();
  const offlineReason = useOfflineReason();
  const account = useAccountQuery().data;
  const route = getMilestoneRoute(agreement.id, milestone.index);

  function startAction(action: PartyAction): void {
    if (action === 'recordDelivery') router.navigate(`${route}/delivery`);
    else if (action === 'openDispute') router.navigate(`${route}/dispute`);
    else if (action === 'addStatement') router.navigate(`${route}/statement`);
    else startSigning({ type: action, agreement, milestone });
  }

  function getBlockedReason(action: PartyAction): string | null {
    if (offlineReason || action === 'addStatement') return offlineReason;
    if (account?.isActive === false) return 'Activate your wallet first.';
    return findWaitReason(agreement, milestone, action);
  }

  return { startAction, getBlockedReason };
}
