import { MILESTONE_STATUSES, type MilestoneStatus } from '@tramo/domain';
import type { Milestone } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { MILESTONE_TONES } from '../../agreements/status-tones';
import type { ColorName, Tone } from '../../constants/theme';
import { SegmentBar } from '../ui';

const SEGMENT_COLORS: Record<'card' | 'protected', Record<Tone, ColorName>> = {
  card: { neutral: 'fill', accent: 'accent', success: 'success', warning: 'warning', danger: 'danger' },
  protected: {
    neutral: 'protectedFill',
    accent: 'onProtected',
    success: 'onProtectedSuccess',
    warning: 'onProtectedWarning',
    danger: 'onProtectedDanger',
  },
};

interface MilestoneBarProps {
  milestones: Pick<Milestone, 'amount' | 'status'>[];
  surface?: keyof typeof SEGMENT_COLORS;
}

function describeStatusCounts(milestones: { status: MilestoneStatus }[]): string {
  return MILESTONE_STATUSES.flatMap((status) => {
    const count = milestones.filter((milestone) => milestone.status === status).length;
    return count > 0 ? [`${count} ${status.toLowerCase()}`] : [];
  }).join(', ');
}

export function MilestoneBar({ milestones, surface = 'card' }: MilestoneBarProps): ReactNode {
  const segments = milestones.map(({ amount, status }) => ({
    weight: Number(amount),
    color: SEGMENT_COLORS[surface][MILESTONE_TONES[status]],
  }));
  return <SegmentBar segments={segments} label={`Milestones: ${describeStatusCounts(milestones)}`} />;
}
