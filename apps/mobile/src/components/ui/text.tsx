import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Advance width of a tabular Inter digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * DIGIT_WIDTH_RATIO;
}

/** Large text scales less than body text, so that a title's words still fit on a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize));
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
