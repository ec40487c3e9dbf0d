import type { ReactNode } from 'react';
import { listMilestoneButtons } from '../../agreements/milestone-controls';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useTextContext } from '../../hooks/use-text-context';
import { Button } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function MilestoneButtons({ agreement, milestone }: MilestoneProps): ReactNode {
  const context = useTextContext(agreement);
  const { startAction, getBlockedReason } = useMilestoneActions(agreement, milestone);
  const buttons = listMilestoneButtons(agreement, milestone, context);
  const reasons = buttons.map(({ action }) => getBlockedReason(action));
  return buttons.map(({ action, ...button }, index) => (
    <Button
      key={action}
      isDisabled={reasons[index] !== null}
      // Adjacent buttons share one reason.
      disabledReason={reasons[index] === reasons[index - 1] ? null : reasons[index]}
      onPress={() => startAction(action)}
      {...button}
    />
  ));
}
