import { FEATURE_NAMES, getAssetCode } from '@tramo/domain';
import type { Asset, Partner, PartnerAsset } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { api } from '../../api/client.ts';
import { RemoveButton } from '../../components/remove-button.tsx';
import { SubjectAvatar } from '../../components/subject-avatar.tsx';
import { Card, DetailList, IconButton, ListRow, Pill, Row, UserText } from '../../components/ui/index.ts';
import { toPercent } from '../../form-schemas.ts';
import { formatCountries, formatDecimal } from '../../format.ts';
import { PartnerDialog } from './partner-dialog.tsx';
import styles from './partners.module.css';
import { useAudience } from './use-audience.ts';

function describeAsset({ assetId, minAmount, maxAmount, fixedFee, feeRate }: PartnerAsset): [string, string] {
  const limits = `${formatDecimal(minAmount)} to ${formatDecimal(maxAmount)}`;
  const fees = [formatDecimal(fixedFee), `${toPercent(feeRate)}%`].filter(
    (fee) => !['0', '0%'].includes(fee),
  );
  return [getAssetCode(assetId), `${limits} · ${fees.length > 0 ? `fee ${fees.join(' + ')}` : 'no fee'}`];
}

export function PartnerCard({ partner, assets }: { partner: Partner; assets: Asset[] }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const audience = useAudience(partner.countries);

  return (
    <Card as="li">
      <ListRow
        as="div"
        leading={<SubjectAvatar subject={{ feature: partner.feature }} />}
        title={<bdi>{partner.name}</bdi>}
        caption={FEATURE_NAMES[partner.feature]}
        trailing={
          <Row gap="none">
            <IconButton
              icon={IoCreateOutline}
              label={`Edit ${partner.name}`}
              onClick={() => setIsEditing(true)}
            />
            <RemoveButton
              itemName={partner.name}
              consequence={`It leaves the directory of ${audience} in ${formatCountries(partner.countries)}.`}
              remove={() => api.delete(`/admin/partners/${partner.id}`)}
            />
          </Row>
        }
      />
      {partner.description && <UserText>{partner.description}</UserText>}
      <DetailList
        details={[
          ['Countries', formatCountries(partner.countries)],
          ['Methods', partner.methods.join(', ')],
          ['Website', new URL(partner.url).host],
          ...partner.assets.map(describeAsset),
        ]}
      />
      <div className={styles.liquidity}>
        {partner.hasLiquidity ? (
          <Pill tone="success">Has funds now</Pill>
        ) : (
          <Pill tone="warning">No funds now</Pill>
        )}
      </div>
      {isEditing && <PartnerDialog partner={partner} assets={assets} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
