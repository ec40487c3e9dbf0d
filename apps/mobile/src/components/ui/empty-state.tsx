import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZES, RADII, SIZES, SPACING, TONES, type Tone } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useTheme } from '../../hooks/use-theme';
import { Button } from './button';
import { Circle } from './circle';
import { FadeIn } from './fade-in';
import { Icon, type IconName } from './icon';
import { Logo } from './logo';
import { Text } from './text';
import type { Action } from './touchable';

const NEUTRAL_COLORS = { foreground: 'text', background: 'card' } as const;

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { foreground, background } = tone === 'neutral' ? NEUTRAL_COLORS : TONES[tone];
  const ringStyle = [styles.ring, isCompact && styles.compactRing, { borderColor: colors.fill }];
  return (
    <FadeIn style={[styles.state, isCompact && styles.compactState]}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <Circle diameter={SIZES.heroIcon} color={background}>
            {icon ? <Icon name={icon} size="hero" color={foreground} /> : <Logo size={ICON_SIZES.hero} />}
          </Circle>
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="link" />}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.md,
  },
  ring: { padding: SPACING.lg, borderRadius: RADII.full, borderWidth: SIZES.border },
  compactState: { gap: SPACING.md, padding: 0 },
  compactRing: { padding: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
  actions: { minWidth: '72%', maxWidth: '100%', gap: SPACING.sm },
});
