import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Text } from './text';

interface FieldMessageProps {
  error?: string | null;
  hint?: string;
  counter?: string;
}

/** The line under a field. It keeps its height when empty, so that an error shifts nothing. */
export function FieldMessage({ error, hint, counter }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.line}>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'secondary'}
        style={styles.message}
      >
        {error || hint}
      </Text>
      {counter ? (
        <Text variant="caption" color="secondary" isTabular>
          {counter}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TYPOGRAPHY.caption.lineHeight,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
