import { calculateTotal, isMilestoneSettled } from '@tramo/domain';
import type { Milestone } from '@tramo/domain/schemas';

export function sumMilestonesByOutcome(
  milestones: Milestone[],
): Record<'held' | 'released' | 'refunded', bigint> {
  return {
    held: calculateTotal(milestones.filter(({ status }) => !isMilestoneSettled(status))),
    released: calculateTotal(milestones.filter(({ status }) => status === 'Released')),
    refunded: calculateTotal(milestones.filter(({ status }) => status === 'Refunded')),
  };
}
