import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import styles from './skeleton.module.css';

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
