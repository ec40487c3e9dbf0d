import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useTheme } from '../../hooks/use-theme';
import { Card } from './card';
import { Text } from './text';

interface QrCardProps {
  value: string;
  label: string;
  title?: string;
  caption?: string;
  qrRef?: (svg: Svg | null) => void;
  children?: ReactNode;
}

export function QrCard({ value, label, title, caption, qrRef, children }: QrCardProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.code, { backgroundColor: colors.qrBackground }]}
      >
        <QRCode
          value={value}
          size={isCompact ? SIZES.compactQrCode : SIZES.qrCode}
          quietZone={SPACING.sm}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
          getRef={qrRef}
        />
      </View>
      {title ? (
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" color="secondary" align="center">
          {caption}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero, gap: SPACING.xs },
  code: { alignSelf: 'center', borderRadius: RADII.notice, padding: SPACING.md, marginBottom: SPACING.sm },
});
