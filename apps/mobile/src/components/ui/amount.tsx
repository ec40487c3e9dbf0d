import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACING, TYPOGRAPHY, type ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/use-format';
import { estimateTextWidth, Text } from './text';

interface AmountProps {
  text: string;
  unit?: string;
  color?: ColorName;
  isFractionMuted?: boolean;
}

export function Amount({ text, unit, color, isFractionMuted }: AmountProps): ReactNode {
  const { decimalSeparator } = useFormat();
  const { width } = useWindowDimensions();

  // `adjustsFontSizeToFit` would shrink the unit too, until it is unreadable beside a long number.
  const suffix = unit ? ` ${unit}` : '';
  const availableWidth = width - 2 * SPACING.gutter - estimateTextWidth(suffix, TYPOGRAPHY.heading.fontSize);
  const scale = Math.min(1, availableWidth / estimateTextWidth(text, TYPOGRAPHY.amount.fontSize));
  const fittedStyle = {
    fontSize: TYPOGRAPHY.amount.fontSize * scale,
    letterSpacing: TYPOGRAPHY.amount.letterSpacing * scale,
  };
  const splitIndex =
    isFractionMuted && text.includes(decimalSeparator) ? text.lastIndexOf(decimalSeparator) : text.length;

  return (
    <Text
      variant="amount"
      color={color}
      align="center"
      isTabular
      allowFontScaling={false}
      style={fittedStyle}
    >
      {text.slice(0, splitIndex)}
      <Text variant="amount" color="secondary" allowFontScaling={false} style={fittedStyle}>
        {text.slice(splitIndex)}
      </Text>
      <Text variant="heading" role="none" color="secondary" allowFontScaling={false}>
        {suffix}
      </Text>
    </Text>
  );
}
