import type { ReactNode } from 'react';
import { Text } from './text';

export function Address({ address, align }: { address: string; align?: 'center' }): ReactNode {
  return (
    <Text variant="address" align={align} aria-label={address}>
      {address.match(/.{1,4}/g)?.join(' ')}
    </Text>
  );
}
