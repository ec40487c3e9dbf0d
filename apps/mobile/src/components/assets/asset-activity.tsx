import type { ReactNode } from 'react';
import { View } from 'react-native';

import { groupByDay } from '../../activity/activity-rows';
import { useLatestActivityQuery } from '../../hooks/use-activity-queries';
import { getNetworkTime } from '../../services/api/network-time';
import { ActivityListItem } from '../activity/activity-list-item';

const MAX_ITEM_COUNT = 10;

export function AssetActivity({ assetId }: { assetId: string }): ReactNode {
  const latestItems = useLatestActivityQuery('all').data?.items ?? [];
  const items = latestItems.filter((item) => item.assetId === assetId).slice(0, MAX_ITEM_COUNT);
  const now = getNetworkTime();
  return (
    <View>
      {groupByDay(items, now).map((row) => (
        <ActivityListItem key={row.item.id} row={row} now={now} />
      ))}
    </View>
  );
}
