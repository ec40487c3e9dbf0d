import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import styles from './table.module.css';

interface TableProps {
  label: string;
  className?: string;
  children: ReactNode;
}

/** A table in a card. The card is focusable so that the keyboard can scroll it in a narrow window. */
export function Table({ label, className, children }: TableProps): ReactNode {
  return (
    <div role="region" aria-label={label} tabIndex={0} className={clsx(styles.container, className)}>
      <table aria-label={label} className={styles.table}>
        {children}
      </table>
    </div>
  );
}
