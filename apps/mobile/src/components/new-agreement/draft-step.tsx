import type { ComponentProps, ReactNode } from 'react';
import { Screen, StepIndicator } from '../ui';

const STEP_COUNT = 3;

export function DraftStep({
  step,
  ...screenProps
}: ComponentProps<typeof Screen> & { step: number }): ReactNode {
  return <Screen headerCenter={<StepIndicator step={step} stepCount={STEP_COUNT} />} {...screenProps} />;
}
