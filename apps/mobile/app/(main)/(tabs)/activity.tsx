import type { ActivityFilter } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';

import { ActivityList } from '../../../src/components/activity/activity-list';
import { FilterChips, IconButton, Notice, Screen } from '../../../src/components/ui';
import { useActivityExport } from '../../../src/hooks/use-activity-queries';
import { useIsOnline } from '../../../src/hooks/use-is-online';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'payments', label: 'Payments' },
  { value: 'agreements', label: 'Agreements' },
] as const;

export default function ActivityRoute(): ReactNode {
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const isOnline = useIsOnline();
  const csvExport = useActivityExport();

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Activity"
      headerRight={
        <IconButton
          icon="download-outline"
          label="Export as CSV"
          isDisabled={!isOnline || csvExport.isPending}
          onPress={csvExport.mutate}
        />
      }
    >
      <FilterChips label="Activity filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      {csvExport.isError && (
        <Notice
          tone="danger"
          title="The export didn’t finish"
          action={{ label: 'Try again', onPress: csvExport.mutate }}
        />
      )}
      <ActivityList key={filter} filter={filter} />
    </Screen>
  );
}
