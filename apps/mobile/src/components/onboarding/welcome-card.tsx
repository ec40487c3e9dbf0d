import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Card, SegmentBar, StepList } from '../ui';

const SEGMENTS: ComponentProps<typeof SegmentBar>['segments'] = [
  { weight: 3, color: 'success' },
  { weight: 5, color: 'accent' },
  { weight: 4, color: 'fill' },
];

const STEPS: ComponentProps<typeof StepList>['steps'] = [
  {
    key: 'agree',
    icon: 'checkmark',
    tone: 'success',
    title: 'Agree on the work',
    subtitle: 'Milestones, amounts and deadlines',
  },
  {
    key: 'lock',
    icon: 'lock-closed',
    tone: 'accent',
    title: 'Lock the payment',
    subtitle: 'Held by a contract, not by us',
  },
  {
    key: 'release',
    icon: 'arrow-forward',
    title: 'Release step by step',
    subtitle: 'As each milestone is delivered',
  },
];

export function WelcomeCard({ isCompact }: { isCompact: boolean }): ReactNode {
  const bar = <SegmentBar segments={SEGMENTS} label="A payment split into three milestones" />;
  if (isCompact) return <Card>{bar}</Card>;
  return (
    <Card style={styles.card}>
      {bar}
      <StepList steps={STEPS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.sm,
    padding: SPACING.gutter,
    gap: SPACING.gutter,
    borderRadius: RADII.hero,
  },
});
