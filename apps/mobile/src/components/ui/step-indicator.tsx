import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZES } from '../../constants/theme';
import { SegmentBar, type BarSegment } from './segment-bar';

interface StepIndicatorProps {
  /** 1-based. */
  step: number;
  stepCount: number;
}

export function StepIndicator({ step, stepCount }: StepIndicatorProps): ReactNode {
  const segments = Array.from({ length: stepCount }, (_, index): BarSegment => ({
    weight: 1,
    color: index < step ? 'accent' : 'fill',
  }));
  return (
    <View style={{ width: SIZES.stepIndicator }}>
      <SegmentBar segments={segments} label={`Step ${step} of ${stepCount}`} />
    </View>
  );
}
