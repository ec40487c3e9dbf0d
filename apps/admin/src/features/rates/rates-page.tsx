import type { Asset, AvailabilityConfig } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoSwapHorizontal } from 'react-icons/io5';
import { QueryContent } from '../../components/query-content.tsx';
import { SubjectAvatar } from '../../components/subject-avatar.tsx';
import { Button, Card, EmptyState, Grid, ListRow, Page, Stack, Text } from '../../components/ui/index.ts';
import { useAvailabilityQuery } from '../availability/queries.ts';
import { RateDialog } from './rate-dialog.tsx';
import { RateRow } from './rate-row.tsx';
import styles from './rates-page.module.css';

const SCRIPT_EXAMPLE = `curl -X PUT ${location.origin}/operator/rates \\
  -H "Authorization: Bearer $OPERATOR_API_TOKEN" \\
  --json '{"rates":[{"assetId":"native","currency":"USD","rate":"'$RATE'"}]}'`;

function AssetRates({ asset, config }: { asset: Asset; config: AvailabilityConfig }): ReactNode {
  const rates = config.rates.filter((rate) => rate.assetId === asset.id);
  return (
    <Card as="ul" aria-label={`${asset.code} rates`}>
      <ListRow
        leading={<SubjectAvatar subject={{ assetId: asset.id }} />}
        title={`1 ${asset.code}`}
        caption={rates.length === 0 ? 'No rate, so users see no estimate' : asset.name}
      />
      {rates.map((rate) => (
        <RateRow key={rate.currency} rate={rate} assets={config.assets} />
      ))}
    </Card>
  );
}

export function RatesPage(): ReactNode {
  const query = useAvailabilityQuery();
  const [isAdding, setIsAdding] = useState(false);
  const assets = query.data?.assets ?? [];

  return (
    <Page
      title="Rates"
      description="The app shows an estimate only while its rate is under 24 hours old."
      action={
        assets.length > 0 && (
          <Button size="compact" icon={IoAdd} onClick={() => setIsAdding(true)}>
            Add rate
          </Button>
        )
      }
    >
      <QueryContent query={query} contentName="the rates" skeletonHeights={[320]}>
        {(config) =>
          assets.length === 0 ? (
            <EmptyState icon={IoSwapHorizontal} title="No assets to price">
              Add an asset under Availability first.
            </EmptyState>
          ) : (
            <Grid className={styles.assets}>
              {assets.map((asset) => (
                <AssetRates key={asset.id} asset={asset} config={config} />
              ))}
            </Grid>
          )
        }
      </QueryContent>
      <Card>
        <Stack gap="none">
          <Text as="h2" variant="cardTitle">
            Keep rates fresh from a script
          </Text>
          <Text variant="caption">
            Send up to 500 rates at a time. Pairs that you leave out keep their rate.
          </Text>
        </Stack>
        <pre className={styles.script}>{SCRIPT_EXAMPLE}</pre>
      </Card>
      {isAdding && <RateDialog assets={assets} onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
