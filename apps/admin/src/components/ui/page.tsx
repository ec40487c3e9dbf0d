import type { ReactNode } from 'react';
import { Row, Stack } from './layout.tsx';
import styles from './page.module.css';
import { Text } from './text.tsx';

interface PageProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, action, children }: PageProps): ReactNode {
  return (
    <Stack>
      <title>{`${title} · Tramo console`}</title>
      <Row isJustified canWrap className={description && styles.describedHeader}>
        <Stack gap="none">
          <Text as="h1" variant="pageTitle">
            {title}
          </Text>
          {description && <Text variant="secondary">{description}</Text>}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
