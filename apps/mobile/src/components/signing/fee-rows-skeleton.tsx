import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { RowGroup, Skeleton } from '../ui';

const LABEL_WIDTHS = ['42%', '32%', '18%'] as const;

export function FeeRowsSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading the fees">
      <RowGroup>
        {LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={width} />
            <Skeleton width="28%" />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
