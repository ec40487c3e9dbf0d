import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { PartyAction } from '../agreements/milestone-controls';
import { getMilestoneRoute } from '../agreements/routes';
import { useAccountQuery } from './use-account-query';
import { useOfflineReason } from './use-offline-reason';
import { useStartSigning } from './use-start-signing';

interface MilestoneActions {
  /** Opens the form of `action`, or Review & sign if it has no form. */
  startAction: (action: PartyAction) => void;
  /** Why no action can start right now, or null. */
  blockedReason: string | null;
}

export function useMilestoneActions(agreement: Agreement, milestone: Milestone): MilestoneActions {
  const startSigning = useStartSigning();
  const offlineReason = useOfflineReason();
  const account = useAccountQuery().data;
  const route = getMilestoneRoute(agreement.id, milestone.index);

  function startAction(action: PartyAction): void {
    if (action === 'recordDelivery') router.push(`${route}/delivery`);
    else if (action === 'openDispute') router.push(`${route}/dispute`);
    else if (action === 'addStatement') router.push(`${route}/statement`);
    else startSigning({ type: action, agreement, milestone });
  }

  const pendingReason = milestone.pendingAction ? 'Available once the network confirms the last step.' : null;
  const inactiveReason = account?.isActive === false ? 'Activate your wallet first.' : null;
  return { startAction, blockedReason: offlineReason ?? pendingReason ?? inactiveReason };
}
