import { shortenAddress } from '@tramo/domain';
import type { Asset, AssetStatus } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { api } from '../../api/client.ts';
import { CopyButton } from '../../components/copy-button.tsx';
import { RemoveButton } from '../../components/remove-button.tsx';
import { SubjectAvatar } from '../../components/subject-avatar.tsx';
import { Card, DetailList, IconButton, ListRow, Pill, Row } from '../../components/ui/index.ts';
import { formatAssetAmount } from '../../format.ts';
import { AssetDialog } from './asset-dialog.tsx';
import { useAssetStatusesQuery } from './queries.ts';

function SetupPill({ status }: { status: AssetStatus }): ReactNode {
  if (!status.hasIssuerAccount) return <Pill tone="danger">Issuer not found</Pill>;
  if (status.issuerRequiresAuthorization) return <Pill tone="danger">Issuer must approve holders</Pill>;
  if (status.feeTrustline === 'frozen') return <Pill tone="danger">Fee account frozen</Pill>;
  if (!status.hasAssetContract || status.feeTrustline === 'missing')
    return <Pill tone="warning">Set up when turned on</Pill>;
  return <Pill tone="success">Ready on the network</Pill>;
}

export function AssetCard({ asset }: { asset: Asset }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const statusesQuery = useAssetStatusesQuery();
  const status = statusesQuery.data?.find(({ assetId }) => assetId === asset.id);
  const { issuer, sponsorshipMinimum } = asset;

  return (
    <Card as="li">
      <ListRow
        as="div"
        leading={
          <SubjectAvatar subject={{ assetId: asset.id }} tone={asset.enabled ? 'accent' : 'neutral'} />
        }
        title={asset.code}
        caption={asset.name}
        trailing={
          <Row gap="none">
            <IconButton
              icon={IoCreateOutline}
              label={`Edit ${asset.code}`}
              onClick={() => setIsEditing(true)}
            />
            {status?.isRemovable && (
              <RemoveButton
                itemName={asset.code}
                consequence="It was never turned on, so no user is affected."
                remove={() => api.delete(`/admin/assets/${asset.id}`)}
              />
            )}
          </Row>
        }
      />
      <DetailList
        details={[
          ['Issuer', issuer ? <CopyButton value={issuer}>{shortenAddress(issuer)}</CopyButton> : 'None'],
          [
            'Sponsors providers',
            sponsorshipMinimum === null ? 'Never' : `From ${formatAssetAmount(sponsorshipMinimum, asset.id)}`,
          ],
        ]}
      />
      <Row gap="small" canWrap>
        {status ? (
          <SetupPill status={status} />
        ) : (
          <Pill tone="neutral">
            {statusesQuery.isError ? 'Network not reachable' : 'Checking the network'}
          </Pill>
        )}
        {status?.issuerCanFreeze && <Pill tone="neutral">Issuer can freeze</Pill>}
        {status?.issuerCanClawBack && <Pill tone="warning">Issuer can claw back</Pill>}
      </Row>
      {isEditing && <AssetDialog asset={asset} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
