import type { ReactNode } from 'react';
import styles from './list-row.module.css';
import { Text } from './text.tsx';

interface ListRowProps {
  as?: 'li' | 'div';
  leading?: ReactNode;
  title: ReactNode;
  caption?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ as: Element = 'li', leading, title, caption, trailing }: ListRowProps): ReactNode {
  return (
    <Element className={styles.row}>
      {leading}
      <div className={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {caption && <Text variant="caption">{caption}</Text>}
      </div>
      {trailing}
    </Element>
  );
}

/** Label and value pairs, one pair a line. */
export function DetailList({ details }: { details: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <dl className={styles.details}>
      {details.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
