import type { ReactNode } from 'react';
import { CopyButton } from './copy-button';
import { KeyValueRow } from './key-value-row';
import { Text } from './text';

export function TransactionHashRow({ label, hash }: { label: string; hash: string }): ReactNode {
  return (
    <KeyValueRow label={label} trailing={<CopyButton value={hash} label="Copy transaction hash" />}>
      <Text variant="captionStrong">{hash}</Text>
    </KeyValueRow>
  );
}
