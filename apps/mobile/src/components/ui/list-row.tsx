import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, type ColorName, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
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
  const { title, titleColor, subtitle, icon, tone, leading, value, valueCaption, valueColor } = props;
  return (
    <View style={styles.content}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.titles}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View style={styles.values}>
          <Text variant="rowTitle" color={valueColor} align="right" isTabular>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="caption" color="secondary" align="right">
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" size="small" color="secondary" />}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  label?: string;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, label, isSelected, isDisabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View accessible={!content.trailing} aria-label={label} style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }

  const isRadio = isSelected !== undefined;
  const radioIcon = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="large"
      color={isSelected ? 'accent' : 'outline'}
    />
  );
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.row}
    >
      <RowContent
        hasChevron={!isRadio && !content.value && !content.trailing}
        trailing={isRadio && radioIcon}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.md, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  values: { maxWidth: '42%' },
});
