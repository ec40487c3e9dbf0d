import { BASE_RESERVE, getAssetCode, getAssetIssuer } from '@tramo/domain';
import type { Party, SendIntent } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { getNetworkTime } from '../../services/api/network-time';
import type {
  AssetRequest,
  FundRequest,
  SettlementRequest,
  SigningRequest,
  StatementRequest,
} from '../../services/signing/signing-request';
import { getStatementText } from '../../services/signing/transaction-action';
import { useAddressName } from '../../stores/address-names-store';
import { formatCount } from '../../utils/text';
import { Address, KeyValueRow, RowGroup, Text } from '../ui';

function PartyRow({ label, party }: { label: string; party: Party }): ReactNode {
  return (
    <KeyValueRow label={label}>
      <Address address={party.publicKey} />
      <Text variant="caption" color="secondary">
        {party.email}
      </Text>
    </KeyValueRow>
  );
}

function SendDetails({ destination, memo }: SendIntent): ReactNode {
  const name = useAddressName(destination);
  return (
    <RowGroup>
      <KeyValueRow label={name ? `To ${name}` : 'To'}>
        <Address address={destination} />
      </KeyValueRow>
      {memo && <KeyValueRow label={memo.type === 'id' ? 'Memo ID' : 'Memo'} value={memo.value} />}
    </RowGroup>
  );
}

function AssetDetails({ type, assetId }: AssetRequest): ReactNode {
  const { formatAmount } = useFormat();
  const issuer = getAssetIssuer(assetId);
  return (
    <RowGroup>
      {issuer && (
        <KeyValueRow label={`${getAssetCode(assetId)} is issued by`}>
          <Address address={issuer} />
        </KeyValueRow>
      )}
      {type === 'addAsset' && (
        <KeyValueRow label="Reserved in your wallet" value={formatAmount(BASE_RESERVE, 'XLM')} />
      )}
    </RowGroup>
  );
}

function FundDetails({ agreement }: FundRequest): ReactNode {
  const { formatAmount, formatShortDate } = useFormat();
  const { provider, milestones, assetId, reviewDays, autoRelease } = agreement;
  return (
    <RowGroup>
      {provider && <PartyRow label="Released only to" party={provider} />}
      {milestones.map((milestone) => (
        <KeyValueRow
          key={milestone.id}
          label={`${milestone.title} · ${formatShortDate(milestone.deadline, getNetworkTime())}`}
          value={formatAmount(milestone.amount, getAssetCode(assetId))}
        />
      ))}
      <KeyValueRow
        label="Review"
        value={`${formatCount(reviewDays, 'day')}, ${autoRelease ? 'then automatic' : 'you approve'}`}
      />
    </RowGroup>
  );
}

function SettlementDetails({ type, agreement, milestone }: SettlementRequest): ReactNode {
  const isRelease = type === 'approve' || type === 'release';
  const recipient = isRelease ? agreement.provider : agreement.client;
  return (
    <RowGroup>
      {recipient && <PartyRow label={isRelease ? 'Released to' : 'Refunded to'} party={recipient} />}
      <KeyValueRow label="Agreement" value={agreement.title} />
      <KeyValueRow label={`Milestone ${milestone.index + 1}`} value={milestone.title} />
    </RowGroup>
  );
}

function StatementDetails(request: StatementRequest): ReactNode {
  const { formatAmount } = useFormat();
  const { type, agreement, milestone, evidence } = request;
  return (
    <RowGroup>
      <KeyValueRow label="Agreement" value={agreement.title} />
      <KeyValueRow
        label={`Milestone ${milestone.index + 1}`}
        value={milestone.title}
        caption={formatAmount(milestone.amount, getAssetCode(agreement.assetId))}
      />
      <KeyValueRow label={type === 'recordDelivery' ? 'Your note' : 'Your reason'}>
        <Text>{getStatementText(request)}</Text>
      </KeyValueRow>
      {evidence.length > 0 && (
        <KeyValueRow label={formatCount(evidence.length, 'file')}>
          {evidence.map((file) => (
            <Text key={file.id} numberOfLines={1} ellipsizeMode="middle">
              {file.fileName}
            </Text>
          ))}
        </KeyValueRow>
      )}
    </RowGroup>
  );
}

export function ReviewDetails({ request }: { request: SigningRequest }): ReactNode {
  switch (request.type) {
    case 'send':
      return <SendDetails {...request} />;
    case 'addAsset':
    case 'activate':
      return <AssetDetails {...request} />;
    case 'fund':
      return <FundDetails {...request} />;
    case 'recordDelivery':
    case 'openDispute':
      return <StatementDetails {...request} />;
    default:
      return <SettlementDetails {...request} />;
  }
}
