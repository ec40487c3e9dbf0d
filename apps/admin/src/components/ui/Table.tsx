import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import styles from './Table.module.css';

interface TableProps {
  label: string;
  className?: string;
  children: ReactNode;
}

/** A table in a card. The card is focusable so that the keyboard can scroll it in a narrow window. */
export function Table({ label, className, children }: TableProps): ReactNode {
  return (
    <div role="region" aria-label={label} tabIndex={0} className={styles.container}>
      <table aria-label={label} className={clsx(styles.table, className)}>
        {children}
      </table>
    </div>
  );
}
