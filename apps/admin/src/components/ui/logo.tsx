import type { ReactNode } from 'react';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

export function Logo(): ReactNode {
  return (
    <Row gap="small" role="img" aria-label="Tramo">
      <svg width="26" height="22" viewBox="0 0 26 22" fill="currentColor">
        <rect y="16" width="14" height="6" rx="3" />
        <rect x="6" y="8" width="14" height="6" rx="3" />
        <rect x="12" width="14" height="6" rx="3" opacity="0.4" />
      </svg>
      <Text as="span" variant="pageTitle">
        tramo
      </Text>
    </Row>
  );
}
