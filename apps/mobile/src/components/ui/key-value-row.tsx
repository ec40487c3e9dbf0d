import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { Text } from './text';

interface KeyValueRowProps {
  label: string;
  value?: string;
  caption?: string | null;
  isEmphasized?: boolean;
  trailing?: ReactNode;
  /** Replaces `value` with content stacked under the label. */
  children?: ReactNode;
}

export function KeyValueRow({
  label,
  value,
  caption,
  isEmphasized,
  trailing,
  children,
}: KeyValueRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {children ? (
        <View style={styles.stacked}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          {children}
        </View>
      ) : (
        <View
          accessible
          role="group"
          aria-label={[label, value, caption].filter(Boolean).join(', ')}
          style={styles.inline}
        >
          <Text
            variant={isEmphasized ? 'cardTitle' : 'body'}
            color={isEmphasized ? 'text' : 'secondary'}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={styles.values}>
            <Text variant={isEmphasized ? 'cardTitle' : 'rowTitle'} align="right">
              {value}
            </Text>
            {caption ? (
              <Text variant="caption" color="secondary" align="right">
                {caption}
              </Text>
            ) : null}
          </View>
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flex: 1, paddingVertical: SPACING.md, gap: SPACING.xxs },
  inline: {
    flex: 1,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { maxWidth: '100%' },
  values: { flexGrow: 1, maxWidth: '100%' },
});
