import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Text } from './text';

export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text role="heading" variant="label" color="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
