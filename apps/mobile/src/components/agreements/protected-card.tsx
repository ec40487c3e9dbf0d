import type { Agreement, Escrow } from '@tramo/domain/schemas';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumMilestonesByOutcome } from '../../agreements/amounts';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTextContext } from '../../hooks/use-text-context';
import { useTheme } from '../../hooks/use-theme';
import { Circle, FadeIn, Icon, Text, Touchable } from '../ui';
import { MilestoneBar } from './milestone-bar';

function Figure({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align: 'left' | 'right';
}): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="cardTitle" color="onProtected" align={align} isTabular>
        {value}
      </Text>
      <Text variant="caption" color="onProtectedSecondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

interface ProtectedCardProps {
  agreement: Agreement;
  escrow: Escrow;
  onPress: () => void;
}

export function ProtectedCard({ agreement, escrow, onPress }: ProtectedCardProps): ReactNode {
  const { colors } = useTheme();
  const { format, now, assetCode } = useTextContext(agreement);
  const { held, released } = sumMilestonesByOutcome(agreement.milestones);
  const heldText = format.formatAmount(held, assetCode);
  const releasedText = format.formatAmount(released, assetCode);
  useAnnouncement('Funds protected');

  return (
    <FadeIn>
      <Touchable
        label={`Funds protected. ${heldText} held in the contract, ${releasedText} released`}
        accessibilityHint="Shows the proof"
        haptic="light"
        onPress={onPress}
      >
        <LinearGradient
          colors={[colors.protectedStart, colors.protectedEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.card}
        >
          <View style={styles.header}>
            <Circle diameter={SIZES.rowIcon} color="protectedFill">
              <Icon name="shield-checkmark" size="large" color="onProtectedSuccess" />
            </Circle>
            <View style={styles.titles}>
              <Text variant="heading" role="none" color="onProtected">
                Funds protected
              </Text>
              <Text variant="caption" color="onProtectedSecondary">
                Confirmed on the network&nbsp;· {format.formatShortDate(escrow.fundedAt, now)}
              </Text>
            </View>
            <Icon name="chevron-forward" size="small" color="onProtectedSecondary" />
          </View>
          <MilestoneBar milestones={agreement.milestones} surface="protected" />
          <View style={styles.figures}>
            <Figure label="Held in the contract" value={heldText} align="left" />
            <Figure label="Released" value={releasedText} align="right" />
          </View>
        </LinearGradient>
      </Touchable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.hero,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.gutter,
    gap: SPACING.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
