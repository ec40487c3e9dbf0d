import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { groupByDay } from '../../activity/activity-rows';
import { useLatestActivityQuery } from '../../hooks/use-activity-queries';
import { getNetworkTime } from '../../services/api/network-time';
import { ActivityListItem } from '../activity/activity-list-item';
import { Button } from '../ui';

export function AssetActivity({ assetId }: { assetId: string }): ReactNode {
  const latestPage = useLatestActivityQuery('all').data;
  const items = latestPage?.items.filter((item) => item.assetId === assetId) ?? [];
  const now = getNetworkTime();
  return (
    <View>
      {groupByDay(items, now).map((row) => (
        <ActivityListItem key={row.item.id} row={row} now={now} />
      ))}
      {latestPage?.nextCursor && (
        <Button label="See all activity" variant="link" onPress={() => router.dismissTo('/activity')} />
      )}
    </View>
  );
}
