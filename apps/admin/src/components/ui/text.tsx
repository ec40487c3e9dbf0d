import { clsx } from 'clsx';
import type { HTMLAttributes, ReactNode } from 'react';
import styles from './text.module.css';

interface TextProps extends HTMLAttributes<HTMLElement> {
  as?: 'p' | 'span' | 'h1' | 'h2' | 'h3';
  variant: 'pageTitle' | 'cardTitle' | 'rowTitle' | 'secondary' | 'caption' | 'section';
}

export function Text({ as: Element = 'p', variant, className, ...props }: TextProps): ReactNode {
  return <Element className={clsx(styles[variant], className)} {...props} />;
}

/** A paragraph that a user wrote: keeps its line breaks and takes its direction from its own script. */
export function UserText({ children }: { children: string }): ReactNode {
  return (
    <p dir="auto" className={styles.userText}>
      {children}
    </p>
  );
}
