import type { ReactNode } from 'react';
import { Stack } from './Layout.tsx';
import styles from './Skeleton.module.css';

/** One placeholder block for each entry of `heights`, in pixels. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  return (
    <Stack role="status" aria-label="Loading">
      {heights.map((height, index) => (
        <div key={index} className={styles.block} style={{ height }} />
      ))}
    </Stack>
  );
}
