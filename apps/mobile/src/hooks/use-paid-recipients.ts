import { useMemo } from 'react';

import { mergePaidRecipients, type PaidRecipients } from '../send/paid-recipients';
import { useRecentRecipientsStore } from '../stores/recent-recipients-store';
import { useLatestActivityQuery } from './use-activity-queries';

export function usePaidRecipients(): PaidRecipients {
  const storedRecipients = useRecentRecipientsStore((state) => state.recipients);
  const payments = useLatestActivityQuery('payments').data?.items;
  return useMemo(() => mergePaidRecipients(storedRecipients, payments ?? []), [storedRecipients, payments]);
}
