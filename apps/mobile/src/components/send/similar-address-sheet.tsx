import type { ReactNode } from 'react';

import type { SimilarAddresses } from '../../hooks/use-recipient-form';
import { Address, Button, KeyValueRow, RowGroup, Sheet, Text } from '../ui';

interface SimilarAddressSheetProps {
  addresses: SimilarAddresses | null;
  onClose: () => void;
  onAccept: () => void;
}

export function SimilarAddressSheet({ addresses, onClose, onAccept }: SimilarAddressSheetProps): ReactNode {
  return (
    <Sheet isOpen={addresses !== null} onClose={onClose} title="This is a different address">
      <Text color="secondary">
        It starts and ends like one that you paid before. Scammers make addresses like this, so check it with
        the recipient.
      </Text>
      {addresses && (
        <RowGroup>
          <KeyValueRow label="You entered">
            <Address address={addresses.enteredAddress} />
          </KeyValueRow>
          <KeyValueRow label="You paid before">
            <Address address={addresses.knownAddress} />
          </KeyValueRow>
        </RowGroup>
      )}
      <Button label="Go back and check" onPress={onClose} />
      <Button label="Use the new address" variant="danger" onPress={onAccept} />
    </Sheet>
  );
}
