import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { describeActivity } from '../../../src/activity/activity-text';
import { ActivityDetail } from '../../../src/components/activity/activity-detail';
import { QueryFallback } from '../../../src/components/connection/query-fallback';
import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { Button, Screen, SkeletonRows } from '../../../src/components/ui';
import { useActivityItemQuery } from '../../../src/hooks/use-activity-queries';
import { useSendAgain } from '../../../src/hooks/use-send-again';

export default function ActivityDetailRoute(): ReactNode {
  const query = useActivityItemQuery(useLocalSearchParams<{ id: string }>().id);
  const sendAgain = useSendAgain(query.data);
  return (
    <Screen
      headerCenter={query.data && describeActivity(query.data).title}
      footer={
        sendAgain && <Button label="Send again" icon="arrow-up" variant="secondary" onPress={sendAgain} />
      }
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
