import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TONES, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type Action } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'warning-outline',
};

interface NoticeProps {
  title: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ title, tone = 'warning', icon, action, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? title : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tone === 'neutral' ? colors.fill : colors[background] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        <Text variant="rowTitle" color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </Text>
        {children ? (
          <Text variant="caption" color={foreground}>
            {children}
          </Text>
        ) : null}
        {action && (
          <Touchable {...action} haptic="light" style={styles.action}>
            <Text variant="rowTitle" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size="small" color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADII.notice,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: SPACING.xxs },
  action: {
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  actionLabel: { flexShrink: 1 },
});
