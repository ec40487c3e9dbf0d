import { useQuery } from '@tanstack/react-query';
import { shortenAddress } from '@tramo/domain';
import type { OperationsReport } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { fetchJson } from '../../api/client.ts';
import { CopyButton } from '../../components/copy-button.tsx';
import { QueryContent } from '../../components/query-content.tsx';
import {
  Card,
  DetailList,
  Figure,
  Grid,
  Notice,
  Page,
  Pill,
  Row,
  Stack,
  Text,
} from '../../components/ui/index.ts';
import { formatNumber, shortenHash } from '../../format.ts';
import { FailingPayouts } from './failing-payouts.tsx';
import { describeContractCode, describeFeeAccount, describeIndexer, type Indicator } from './indicators.ts';
import styles from './operations-page.module.css';

const REPORT_PATH = '/admin/operations';
const REFRESH_INTERVAL_MS = 5000;

function IndicatorCard({
  label,
  value,
  unit,
  status: [tone, statusLabel],
  explanation,
}: Indicator): ReactNode {
  return (
    <Card as="section" aria-label={label} gap="small">
      <Row isJustified>
        <Text as="h2" variant="rowTitle">
          {label}
        </Text>
        <Pill tone={tone}>{statusLabel}</Pill>
      </Row>
      <Figure value={value} unit={unit} />
      <Text variant="caption">{explanation}</Text>
    </Card>
  );
}

function Report({ report }: { report: OperationsReport }): ReactNode {
  const { network, feeAccount, arbiterAccount, escrowWasmHash } = report;
  return (
    <>
      {network ? (
        <Grid>
          <IndicatorCard {...describeIndexer(network)} />
          <IndicatorCard {...describeFeeAccount(network, report.dailyBudget)} />
          <IndicatorCard {...describeContractCode(network)} />
        </Grid>
      ) : (
        <Notice role="alert" tone="danger" title="The Stellar RPC server is not answering">
          Funds stay in their contracts. Payments, payouts and indexing resume by themselves once it is back.
          Check STELLAR_RPC_URL.
        </Notice>
      )}
      <div className={styles.details}>
        <Stack>
          <Text as="h2" variant="section">
            Failing payouts
          </Text>
          <FailingPayouts report={report} />
        </Stack>
        <Stack>
          <Text as="h2" variant="section">
            Network
          </Text>
          <Card>
            <DetailList
              details={[
                ['Passphrase', report.networkPassphrase],
                ['Pending transactions', formatNumber(report.pendingTransactionCount)],
                ['Fee account', <CopyButton value={feeAccount}>{shortenAddress(feeAccount)}</CopyButton>],
                [
                  'Arbiter account',
                  <CopyButton value={arbiterAccount}>{shortenAddress(arbiterAccount)}</CopyButton>,
                ],
                [
                  'Contract code',
                  <CopyButton value={escrowWasmHash}>{shortenHash(escrowWasmHash)}</CopyButton>,
                ],
              ]}
            />
          </Card>
        </Stack>
      </div>
    </>
  );
}

export function OperationsPage(): ReactNode {
  const query = useQuery({
    queryKey: [REPORT_PATH],
    queryFn: () => fetchJson<OperationsReport>(REPORT_PATH),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <Page title="Operations" description="What payouts depend on. This page refreshes by itself.">
      <QueryContent query={query} contentName="the status" skeletonHeights={[156, 104, 180]}>
        {(report) => <Report report={report} />}
      </QueryContent>
    </Page>
  );
}
