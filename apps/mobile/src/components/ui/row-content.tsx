import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TYPOGRAPHY, type ColorName, type Tone } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { Icon, type IconName } from './icon';
import { IconCircle } from './icon-circle';
import { estimateTextWidth, Text } from './text';

/** A value wider than this fraction of the screen moves under the title, so that no number wraps. */
const MAX_VALUE_WIDTH_RATIO = 0.29;

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  overline?: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string | null;
  valueCaption?: string | null;
  valueColor?: ColorName;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The layout of a row without padding or press handling, for the top of a card. */
export function RowContent(props: RowContentProps): ReactNode {
  const { title, titleColor, overline, subtitle, icon, tone, leading, value, valueCaption, valueColor } =
    props;
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    useHasLargeText() ||
    estimateTextWidth(value ?? '', TYPOGRAPHY.rowTitle.fontSize * fontScale) > width * MAX_VALUE_WIDTH_RATIO;
  const align = isStacked ? 'left' : 'right';
  const values = value ? (
    <View style={isStacked ? styles.stackedValues : styles.values}>
      <Text variant="rowTitle" color={valueColor} align={align} isTabular={!isStacked} style={styles.value}>
        {value}
      </Text>
      {valueCaption ? (
        <Text variant="caption" color="secondary" align={align} style={styles.value}>
          {valueCaption}
        </Text>
      ) : null}
    </View>
  ) : null;

  return (
    <View style={styles.content}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.titles}>
        {overline ? (
          <Text variant="pill" color="secondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && values}
      </View>
      {!isStacked && values}
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" size="small" color="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  values: { maxWidth: '42%' },
  stackedValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  value: { maxWidth: '100%' },
});
