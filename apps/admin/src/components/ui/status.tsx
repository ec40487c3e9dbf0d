import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';
import styles from './status.module.css';
import type { Tone } from './tone.ts';

interface ToneProps {
  tone: Tone;
  children?: ReactNode;
}

export function Pill({ tone, children }: ToneProps): ReactNode {
  return (
    <span data-tone={tone} className={styles.pill}>
      {children}
    </span>
  );
}

/** A decorative circle around an icon or an initial. */
export function Avatar({ tone, children }: ToneProps): ReactNode {
  return (
    <span aria-hidden data-tone={tone} className={styles.avatar}>
      {children}
    </span>
  );
}

interface NoticeProps extends ToneProps {
  title: string;
  icon?: IconType;
  role?: 'alert' | 'status';
}

export function Notice({
  tone,
  title,
  icon: Icon = IoAlertCircleOutline,
  role,
  children,
}: NoticeProps): ReactNode {
  return (
    <div role={role} data-tone={tone} className={styles.notice}>
      <Icon aria-hidden size={20} />
      <div className={styles.noticeBody}>
        <p className={styles.noticeTitle}>{title}</p>
        {children}
      </div>
    </div>
  );
}
