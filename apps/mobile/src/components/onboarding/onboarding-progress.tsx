import type { ReactNode } from 'react';

import { StepIndicator } from '../ui';

const STEPS = ['words', 'backupCheck', 'unlock', 'signIn'] as const;

export function OnboardingProgress({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  return <StepIndicator step={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />;
}
