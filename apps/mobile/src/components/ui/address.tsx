import type { ReactNode } from 'react';
import { Text } from './text';

export function Address({ address }: { address: string }): ReactNode {
  return (
    <Text variant="address" aria-label={address}>
      {address.match(/.{1,4}/g)?.join(' ')}
    </Text>
  );
}
