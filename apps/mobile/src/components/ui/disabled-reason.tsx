import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from './text';

/** Displays `reason`, if there is one, above the control in `children`. */
export function DisabledReason({
  reason,
  children,
}: PropsWithChildren<{ reason?: string | null }>): ReactNode {
  return (
    <View style={styles.container}>
      {reason ? (
        <Text variant="caption" color="secondary" align="center">
          {reason}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
