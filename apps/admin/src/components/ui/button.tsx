import { clsx } from 'clsx';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import styles from './button.module.css';
import { Spinner } from './spinner.tsx';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  size?: 'large' | 'compact';
  icon?: IconType;
  isLoading?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

export function Button({
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isLoading = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant], styles[size], className)}
      // The `disabled` attribute would drop the keyboard focus for the duration of the request.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? ignoreClick : onClick}
      {...props}
    >
      {isLoading ? <Spinner /> : Icon && <Icon aria-hidden size={18} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles.icon)}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon aria-hidden size={20} />
    </button>
  );
}
