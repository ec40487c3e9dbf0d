import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { capitalizeText } from '../../utils/text';
import { Card, IconCircle, SegmentBar, StepList, Text, type BarSegment, type Step } from '../ui';

const SEGMENTS: BarSegment[] = [
  { weight: 3, color: 'success' },
  { weight: 5, color: 'accent' },
  { weight: 4, color: 'fill' },
];

const STEPS: Step[] = [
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
  return (
    <Card style={!isCompact && styles.card}>
      <SegmentBar segments={SEGMENTS} label="A payment split into three milestones" />
      {isCompact ? (
        <View style={styles.summary}>
          {STEPS.map(({ key, icon, tone }) => (
            <View key={key} style={styles.summaryStep}>
              <IconCircle size="step" icon={icon} tone={tone} />
              <Text variant="captionStrong">{capitalizeText(key)}</Text>
            </View>
          ))}
        </View>
      ) : (
        <StepList steps={STEPS} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row' },
  summaryStep: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  card: {
    marginHorizontal: SPACING.sm,
    padding: SPACING.gutter,
    gap: SPACING.gutter,
    borderRadius: RADII.hero,
  },
});
