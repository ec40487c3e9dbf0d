import { getOtherRole } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { getCounterparty, getViewerSide } from '../../agreements/parties';
import { capitalizeText } from '../../utils/text';
import { Address, CopyButton, Icon, KeyValueRow, ListRow, RowGroup, SectionLabel, Text } from '../ui';
import { PartyAvatar } from './party-avatar';

export function CounterpartySection({ agreement }: { agreement: Agreement }): ReactNode {
  const party = getCounterparty(agreement);
  if (!party) return null;

  return (
    <>
      <SectionLabel>{capitalizeText(getOtherRole(getViewerSide(agreement)))}</SectionLabel>
      <RowGroup>
        {party.displayName ? (
          <ListRow
            leading={<PartyAvatar party={party} tone="accent" />}
            title={party.displayName}
            subtitle="The name they chose"
          />
        ) : null}
        {party.email ? (
          <KeyValueRow label="Verified email" trailing={<Icon name="checkmark-circle" color="accent" />}>
            <Text variant="rowTitle" selectable>
              {party.email}
            </Text>
          </KeyValueRow>
        ) : null}
        <KeyValueRow
          label="Wallet address"
          trailing={<CopyButton value={party.publicKey} label="Copy their address" />}
        >
          <Address address={party.publicKey} />
        </KeyValueRow>
      </RowGroup>
    </>
  );
}
