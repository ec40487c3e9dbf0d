import { getAssetCode, isRateFresh } from '@tramo/domain';
import type { Asset, FiatRate } from '@tramo/domain/schemas';
import { type ReactNode, useState } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { api } from '../../api/client.ts';
import { useNetworkTime } from '../../api/network-time.ts';
import { RemoveButton } from '../../components/remove-button.tsx';
import { IconButton, ListRow, Pill, Row } from '../../components/ui/index.ts';
import { formatDecimal, formatDuration } from '../../format.ts';
import { RateDialog } from './rate-dialog.tsx';

export function RateRow({ rate, assets }: { rate: FiatRate; assets: Asset[] }): ReactNode {
  const now = useNetworkTime();
  const [isEditing, setIsEditing] = useState(false);
  const { assetId, currency } = rate;
  const age = formatDuration(rate.updatedAt, now);
  const pairName = `${getAssetCode(assetId)} in ${currency}`;

  return (
    <ListRow
      title={`${formatDecimal(rate.rate)} ${currency}`}
      caption={isRateFresh(rate, now) ? `Set ${age} ago` : <Pill tone="warning">Expired · {age} old</Pill>}
      trailing={
        <Row gap="none">
          <IconButton icon={IoCreateOutline} label={`Edit ${pairName}`} onClick={() => setIsEditing(true)} />
          <RemoveButton
            itemName={pairName}
            consequence={`Users who chose ${currency} will see no estimate for this asset.`}
            remove={() => api.put('/admin/rates', { rates: [{ assetId, currency, rate: null }] })}
          />
          {isEditing && <RateDialog rate={rate} assets={assets} onClose={() => setIsEditing(false)} />}
        </Row>
      }
    />
  );
}
