import type { CSSProperties, ReactNode } from 'react';
import styles from './figure.module.css';

/** A large number with its unit. A long `value` shrinks to fit one line. */
export function Figure({ value, unit }: { value: string; unit: string }): ReactNode {
  return (
    <p className={styles.figure} style={{ '--character-count': value.length } as CSSProperties}>
      <span className={styles.value}>{value}</span> {unit}
    </p>
  );
}
