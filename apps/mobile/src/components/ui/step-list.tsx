import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Step {
  key: string;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  description?: string;
  icon?: IconName;
  text?: string;
  tone?: Tone;
  value?: string;
  onPress?: () => void;
}

function StepContent({ step, isLast }: { step: Step; isLast: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.marker}>
        <IconCircle size="step" icon={step.icon} text={step.text} tone={step.tone} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {step.title}
          </Text>
          {step.value ? (
            <Text variant="rowTitle" isTabular style={styles.value}>
              {step.value}
            </Text>
          ) : null}
        </View>
        {step.subtitle ? (
          <Text
            variant={step.subtitleColor ? 'captionStrong' : 'caption'}
            color={step.subtitleColor ?? 'secondary'}
          >
            {step.subtitle}
          </Text>
        ) : null}
        {step.description ? <Text style={styles.description}>{step.description}</Text> : null}
      </View>
    </>
  );
}

export function StepList({ steps }: { steps: Step[] }): ReactNode {
  return (
    <View>
      {steps.map((step, index) => {
        const content = <StepContent step={step} isLast={index === steps.length - 1} />;
        return step.onPress ? (
          <Touchable key={step.key} onPress={step.onPress} hitSlop={SPACING.xxs} style={styles.step}>
            {content}
            <View style={styles.chevron}>
              <Icon name="chevron-forward" size="small" color="secondary" />
            </View>
          </Touchable>
        ) : (
          <View key={step.key} accessible style={styles.step}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row' },
  marker: { alignItems: 'center', marginRight: SPACING.md },
  connector: { flex: 1, width: SIZES.focusBorder, marginVertical: SPACING.xs, borderRadius: RADII.full },
  body: { flex: 1, paddingTop: SPACING.xxs },
  spacedBody: { paddingBottom: SPACING.lg },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  description: { marginTop: SPACING.xs },
  value: { maxWidth: '100%' },
  chevron: { paddingTop: SPACING.xs, marginLeft: SPACING.xs, marginRight: -SPACING.xs },
});
