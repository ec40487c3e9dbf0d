import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { CaseQueue, CaseSummary } from '@tramo/domain/schemas';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { IoCheckmarkDone, IoReaderOutline, IoSearchOutline } from 'react-icons/io5';
import { Outlet, useParams } from 'react-router';
import { LoadMoreButton, QueryContent } from '../../components/query-content.tsx';
import { EmptyState, Page, Row, SearchField, Stack, Tabs } from '../../components/ui/index.ts';
import { useDebouncedValue } from '../../hooks/use-debounced-value.ts';
import { CaseCard } from './case-card.tsx';
import { useQueueQuery } from './queries.ts';
import styles from './queue-page.module.css';

const DISPUTE_TABS = [
  { path: '/disputes/open', label: 'Open' },
  { path: '/disputes/resolved', label: 'Resolved' },
];

const EMPTY_TEXTS: Record<CaseQueue, { title: string; description: string }> = {
  open: { title: 'No open disputes', description: 'A dispute appears here as soon as a party opens it.' },
  overdue: {
    title: 'No overdue reviews',
    description: 'A delivery appears here when its client never answers and automatic release is off.',
  },
  resolved: { title: 'Nothing resolved yet', description: 'Decided and conceded cases are kept here.' },
};

interface CaseListProps {
  queue: CaseQueue;
  search: string;
  query: UseInfiniteQueryResult<CaseSummary[]>;
}

function CaseList({ queue, search, query }: CaseListProps): ReactNode {
  const emptyState = search ? (
    <EmptyState icon={IoSearchOutline} title="No matching cases">
      Search by title, name, email, address or agreement code.
    </EmptyState>
  ) : (
    <EmptyState icon={IoCheckmarkDone} title={EMPTY_TEXTS[queue].title}>
      {EMPTY_TEXTS[queue].description}
    </EmptyState>
  );

  return (
    <QueryContent query={query} contentName="the cases" skeletonHeights={[104, 104, 104]}>
      {(cases) =>
        cases.length === 0 ? (
          emptyState
        ) : (
          <>
            <Stack as="ul" aria-label="Cases">
              {cases.map((summary) => (
                <CaseCard key={summary.milestoneId} summary={summary} />
              ))}
            </Stack>
            <LoadMoreButton query={query} />
          </>
        )
      }
    </QueryContent>
  );
}

export function QueuePage({ queue }: { queue: CaseQueue }): ReactNode {
  const { milestoneId } = useParams();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useQueueQuery(queue, search);
  const hasCaseColumn = Boolean(milestoneId || search || query.isPending || query.data?.length);

  return (
    <div className={clsx(hasCaseColumn && styles.columns, milestoneId && styles.withCase)}>
      <div className={styles.queue}>
        <Page title={queue === 'overdue' ? 'Overdue reviews' : 'Disputes'}>
          <Row gap="small" canWrap>
            {queue !== 'overdue' && <Tabs label="Dispute status" tabs={DISPUTE_TABS} />}
            <SearchField
              label="Search cases"
              value={searchText}
              onChange={(event) => setSearchText(event.target.value)}
            />
          </Row>
          <CaseList queue={queue} search={search} query={query} />
        </Page>
      </div>
      <div hidden={!hasCaseColumn} className={styles.case}>
        {milestoneId ? (
          <Outlet key={milestoneId} />
        ) : (
          <div className={styles.placeholder}>
            <EmptyState icon={IoReaderOutline} title="No case selected">
              Choose a case to read what was agreed and what each side says.
            </EmptyState>
          </div>
        )}
      </div>
    </div>
  );
}
