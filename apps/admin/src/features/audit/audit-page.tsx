import type { AuditEntry } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { LoadMoreButton, QueryContent } from '../../components/query-content.tsx';
import { Card, EmptyState, Page, SearchField } from '../../components/ui/index.ts';
import { useDebouncedValue } from '../../hooks/use-debounced-value.ts';
import { AuditRow } from './audit-row.tsx';

export function AuditPage(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery<AuditEntry>('/admin/audit', { search: useDebouncedValue(searchText.trim()) });

  return (
    <Page
      title="Audit log"
      description="Every sign-in, decision and change, newest first."
      action={
        <SearchField
          label="Search the audit log"
          value={searchText}
          onChange={(event) => setSearchText(event.target.value)}
        />
      }
    >
      <QueryContent query={query} contentName="the audit log" skeletonHeights={[480]}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon={IoSearchOutline} title="No matching entries">
              Search by administrator, asset, feature, partner or agreement.
            </EmptyState>
          ) : (
            <Card as="ul" aria-label="Audit entries">
              {entries.map((entry) => (
                <AuditRow key={entry.id} entry={entry} />
              ))}
            </Card>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </Page>
  );
}
