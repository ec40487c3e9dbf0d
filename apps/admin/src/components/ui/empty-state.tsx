import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './empty-state.module.css';
import { Text } from './text.tsx';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  action?: ReactNode;
  role?: 'alert';
  children: ReactNode;
}

export function EmptyState({ icon: Icon, title, action, role, children }: EmptyStateProps): ReactNode {
  return (
    <div role={role} className={styles.emptyState}>
      <span aria-hidden className={styles.rings}>
        <Icon size={26} />
      </span>
      <Text variant="cardTitle">{title}</Text>
      <Text variant="secondary" className={styles.description}>
        {children}
      </Text>
      {action}
    </div>
  );
}
