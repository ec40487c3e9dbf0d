import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { Skeleton, SkeletonRows } from '../ui';

const ACTION_COUNT = 4;

export function HomeSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.balance}>
        <Skeleton width="32%" />
        <Skeleton width="62%" height={SIZES.button} />
      </View>
      <View style={styles.actions}>
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <Skeleton key={index} width={SIZES.actionCircle} height={SIZES.actionCircle} radius={RADII.full} />
        ))}
      </View>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
});
