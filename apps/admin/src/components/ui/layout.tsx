import { clsx } from 'clsx';
import type { HTMLAttributes, ReactNode } from 'react';
import styles from './layout.module.css';

interface ContainerProps extends HTMLAttributes<HTMLElement> {
  as?: 'div' | 'section' | 'ul' | 'li';
  gap?: 'none' | 'small' | 'medium';
}

export function Stack({
  as: Element = 'div',
  gap = 'medium',
  className,
  ...props
}: ContainerProps): ReactNode {
  return <Element className={clsx(styles.stack, styles[gap], className)} {...props} />;
}

interface RowProps extends ContainerProps {
  canWrap?: boolean;
  /** Pushes the first and last children to opposite ends. */
  isJustified?: boolean;
}

export function Row({
  as: Element = 'div',
  gap = 'medium',
  canWrap,
  isJustified,
  className,
  ...props
}: RowProps): ReactNode {
  const modifiers = [canWrap && styles.wrap, isJustified && styles.justified];
  return <Element className={clsx(styles.row, styles[gap], modifiers, className)} {...props} />;
}

export function Card({ className, ...props }: ContainerProps): ReactNode {
  return <Stack className={clsx(styles.card, className)} {...props} />;
}

/** Lays its children out in as many equal columns as fit. */
export function Grid({
  as: Element = 'div',
  gap = 'medium',
  className,
  ...props
}: ContainerProps): ReactNode {
  return <Element className={clsx(styles.grid, styles[gap], className)} {...props} />;
}
