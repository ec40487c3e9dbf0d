import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { describeActivity } from '../../../src/activity/activity-text';
import { ActivityDetail } from '../../../src/components/activity/activity-detail';
import { SendAgainButton } from '../../../src/components/activity/send-again-button';
import { QueryFallback } from '../../../src/components/connection/query-fallback';
import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { Screen, SkeletonRows } from '../../../src/components/ui';
import { useActivityItemQuery } from '../../../src/hooks/use-activity-queries';

export default function ActivityDetailRoute(): ReactNode {
  const query = useActivityItemQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      headerCenter={query.data && describeActivity(query.data).title}
      footer={query.data?.kind === 'sent' && <SendAgainButton item={query.data} />}
    >
      <ConnectionBanner updatedAt={query.data ? undefined : 0} />
      {query.data ? (
        <ActivityDetail item={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows />} />
      )}
    </Screen>
  );
}
