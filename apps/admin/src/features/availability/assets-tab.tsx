import { listSubjectRules } from '@tramo/domain';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoWalletOutline } from 'react-icons/io5';
import { useOutletContext } from 'react-router';
import { Button, EmptyState, Grid, Row, Text } from '../../components/ui/index.ts';
import { AssetCard } from './asset-card.tsx';
import { AssetDialog } from './asset-dialog.tsx';
import type { RuleDraft } from './rule-draft.ts';
import { RuleTable } from './rule-table.tsx';

export function AssetsTab(): ReactNode {
  const { rules } = useOutletContext<RuleDraft>();
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button size="compact" icon={IoAdd} onClick={() => setIsAdding(true)}>
      Add asset
    </Button>
  );

  return (
    <>
      {rules.assets.length === 0 ? (
        <EmptyState icon={IoWalletOutline} title="No assets yet" action={addButton}>
          Add XLM or an issued asset, then choose where it is offered.
        </EmptyState>
      ) : (
        <>
          <Row isJustified>
            <Text as="h2" variant="section">
              Your assets
            </Text>
            {addButton}
          </Row>
          <Grid as="ul" aria-label="Assets">
            {rules.assets.map((asset) => (
              <AssetCard key={asset.id} asset={asset} />
            ))}
          </Grid>
          <Text as="h2" variant="section">
            By platform and country
          </Text>
          <RuleTable
            label="Assets by country"
            columns={listSubjectRules(rules).filter(({ subject }) => 'assetId' in subject)}
          />
        </>
      )}
      {isAdding && <AssetDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
