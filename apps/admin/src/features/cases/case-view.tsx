import { isMilestoneSettled, toEpochMs } from '@tramo/domain';
import type { CaseDetail, Milestone } from '@tramo/domain/schemas';
import { type ReactNode, useEffect } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { QueryContent } from '../../components/query-content.tsx';
import { Card, Stack, Text, UserText } from '../../components/ui/index.ts';
import { formatDuration } from '../../format.ts';
import { CaseTerms } from './case-terms.tsx';
import styles from './case-view.module.css';
import { DecisionPanel } from './decision-panel.tsx';
import { refreshQueues, useCaseQuery } from './queries.ts';
import { Statements } from './statements.tsx';
import { Timeline } from './timeline.tsx';

function describeDelivery({ deliveredAt, deadline }: Milestone): string {
  if (deliveredAt === null) return 'not delivered';
  return toEpochMs(deliveredAt) <= toEpochMs(deadline)
    ? `delivered ${formatDuration(deliveredAt, deadline)} before its deadline`
    : `delivered ${formatDuration(deadline, deliveredAt)} after its deadline`;
}

/** Saves a keyboard user from tabbing through the rest of the queue. */
function moveFocus(element: HTMLElement | null): void {
  element?.focus({ preventScroll: true });
}

function CaseContent({ detail }: { detail: CaseDetail }): ReactNode {
  const { agreement, milestone } = detail;
  useEffect(() => {
    if (isMilestoneSettled(milestone.status)) refreshQueues();
  }, [milestone.status]);

  return (
    <article ref={moveFocus} tabIndex={-1} aria-label="Case" className={styles.case}>
      <Stack className={styles.evidence}>
        <Stack gap="none">
          <Text as="h1" variant="pageTitle">
            <bdi>{milestone.title}</bdi>
          </Text>
          <Text variant="secondary">
            <bdi>{agreement.title}</bdi> · milestone {milestone.index + 1} of {agreement.milestones.length} ·{' '}
            {describeDelivery(milestone)}
          </Text>
        </Stack>
        <Text as="h2" variant="section">
          Agreed
        </Text>
        <Card>
          <UserText>{milestone.deliverables}</UserText>
        </Card>
        <Statements detail={detail} />
      </Stack>
      <Stack className={styles.decision}>
        <DecisionPanel detail={detail} />
        <CaseTerms detail={detail} />
      </Stack>
      <Stack className={styles.timeline}>
        <Text as="h2" variant="section">
          Timeline
        </Text>
        <Timeline events={agreement.events} milestoneIndex={milestone.index} />
      </Stack>
    </article>
  );
}

export function CaseView(): ReactNode {
  const query = useCaseQuery(useParams().milestoneId ?? '');
  return (
    <Stack>
      <Link to=".." className={styles.backLink}>
        <IoChevronBack aria-hidden size={18} /> All cases
      </Link>
      <QueryContent query={query} contentName="this case" skeletonHeights={[56, 72, 252, 64, 220]}>
        {(detail) => <CaseContent detail={detail} />}
      </QueryContent>
    </Stack>
  );
}
