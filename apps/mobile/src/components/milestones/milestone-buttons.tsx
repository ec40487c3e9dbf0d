import type { ReactNode } from 'react';
import { listMilestoneButtons } from '../../agreements/milestone-controls';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useTextContext } from '../../hooks/use-text-context';
import { Button } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function MilestoneButtons({ agreement, milestone }: MilestoneProps): ReactNode {
  const context = useTextContext(agreement);
  const { startAction, getBlockedReason } = useMilestoneActions(agreement, milestone);
  return listMilestoneButtons(agreement, milestone, context).map(({ action, ...button }, index) => (
    <Button
      key={action}
      isDisabled={getBlockedReason(action) !== null}
      disabledReason={index === 0 ? getBlockedReason(action) : null}
      onPress={() => startAction(action)}
      {...button}
    />
  ));
}
