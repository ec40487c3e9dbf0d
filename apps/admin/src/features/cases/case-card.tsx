import { DAY_MS, getAssetCode, isMilestoneSettled, toEpochMs } from '@tramo/domain';
import type { CaseSummary } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { useNetworkTime } from '../../api/network-time.ts';
import { Pill, Text, type Tone } from '../../components/ui/index.ts';
import { formatDate, formatDecimal, formatDuration } from '../../format.ts';
import styles from './case-card.module.css';

function getWaitingTone(waitingMs: number): Tone {
  if (waitingMs >= 3 * DAY_MS) return 'danger';
  return waitingMs >= DAY_MS ? 'warning' : 'neutral';
}

function CasePill({ summary: { milestoneStatus, queuedAt } }: { summary: CaseSummary }): ReactNode {
  const now = useNetworkTime();
  return isMilestoneSettled(milestoneStatus) ? (
    <Pill tone={milestoneStatus === 'Released' ? 'success' : 'accent'}>
      {milestoneStatus} {formatDate(queuedAt)}
    </Pill>
  ) : (
    <Pill tone={getWaitingTone(now - toEpochMs(queuedAt))}>Waiting {formatDuration(queuedAt, now)}</Pill>
  );
}

export function CaseCard({ summary }: { summary: CaseSummary }): ReactNode {
  return (
    <li>
      <NavLink to={summary.milestoneId} className={styles.card}>
        <div className={styles.titles}>
          <Text variant="rowTitle">
            <bdi>{summary.agreementTitle}</bdi>
          </Text>
          <Text variant="caption">
            Milestone {summary.milestoneIndex + 1} · <bdi>{summary.milestoneTitle}</bdi>
          </Text>
        </div>
        <div className={styles.amount}>
          <Text variant="rowTitle">{formatDecimal(summary.amount)}</Text>
          <Text variant="caption">{getAssetCode(summary.assetId)}</Text>
        </div>
        <CasePill summary={summary} />
      </NavLink>
    </li>
  );
}
