import type { Role } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { DECISION_JOB_PREFIX } from '../transactions/operator/operator-jobs.service.ts';

export interface DuePayout {
  jobKey: string;
  agreementId: string;
  milestoneId: string;
  milestoneIndex: number;
  milestoneStatus: 'Delivered' | 'Disputed';
  contractId: string;
  assetId: string;
  client: string;
  provider: string;
  recipient: Role;
  /** Stroops. */
  amount: string;
  attemptCount: number;
  /** The latest job, which has failed; null before the first attempt. */
  failedJobId: string | null;
  /** Whether that failure is already recorded and has had its backoff. */
  isFailureRecorded: boolean;
}

export interface FailedPayout extends DuePayout {
  failedJobId: string;
}

const BATCH_SIZE = 1_000;

// A party's own pending call settles or disputes the milestone first, so no release competes with it.
// First attempts come before retries, so that failing payouts cannot fill a batch.
const DUE_PAYOUTS_SQL = `
  SELECT job_key AS "jobKey", a.id AS "agreementId", m.id AS "milestoneId", m.index AS "milestoneIndex",
    a.contract_id AS "contractId", a.asset_id AS "assetId", a.client_pub_key AS client,
    a.provider_pub_key AS provider, m.amount, coalesce(retry.attempt_count, 0) AS "attemptCount",
    m.status AS "milestoneStatus", CASE decision.outcome WHEN 'Refund' THEN 'client' ELSE 'provider' END AS recipient,
    job.id AS "failedJobId", (job.id = retry.failed_job_id) IS TRUE AS "isFailureRecorded"
  FROM milestones m
  JOIN agreements a ON a.id = m.agreement_id
  LEFT JOIN decisions decision ON decision.milestone_id = m.id
  CROSS JOIN concat(CASE WHEN decision.outcome IS NULL THEN 'release:' ELSE '${DECISION_JOB_PREFIX}' END, m.id)
    AS job_key
  LEFT JOIN payout_retries retry ON retry.milestone_id = m.id
  LEFT JOIN LATERAL (SELECT * FROM operator_jobs WHERE key = job_key ORDER BY id DESC LIMIT 1) job ON true
  WHERE (m.status = 'Disputed' OR (m.status = 'Delivered' AND m.review_ends_at <= $1))
    AND (decision.outcome IS NOT NULL OR (m.status = 'Delivered' AND a.auto_release))
    AND (job.id IS NULL OR job.status = 'Failed')
    AND (retry.next_attempt_at IS NULL OR retry.next_attempt_at <= $2)
    AND NOT EXISTS (SELECT FROM transactions t WHERE t.milestone_id = m.id AND t.status = 'Pending')
  ORDER BY job.id IS NOT NULL, retry.next_attempt_at NULLS FIRST, m.review_ends_at
  LIMIT $3`;

/** Returns the automatic releases that have not started, and the failed releases and decisions past their backoff. */
export function findDuePayouts(manager: EntityManager, networkTime: Date): Promise<DuePayout[]> {
  return manager.query(DUE_PAYOUTS_SQL, [networkTime, new Date(), BATCH_SIZE]);
}

export function hasFailed(payout: DuePayout): payout is FailedPayout {
  return payout.failedJobId !== null;
}
