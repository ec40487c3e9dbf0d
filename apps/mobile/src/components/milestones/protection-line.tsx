import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { Divider, Icon, Text } from '../ui';

export function ProtectionLine({ amountText }: { amountText: string }): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.line}>
        <View style={styles.icon}>
          <Icon name="shield-checkmark" size="small" color="success" />
        </View>
        <Text variant="captionStrong" color="success" style={styles.text}>
          {amountText} is protected
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: SIZES.rowIcon, alignItems: 'center' },
  text: { flex: 1 },
});
