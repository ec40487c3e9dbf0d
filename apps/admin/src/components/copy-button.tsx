import { type ReactNode, useState } from 'react';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';
import styles from './copy-button.module.css';

const CONFIRMATION_DURATION_MS = 1500;

/** Shows `children`, a shortened form of `value`, and copies all of `value`. */
export function CopyButton({ value, children }: { value: string; children: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <button type="button" className={styles.button} title={value} onClick={copyValue}>
      <span aria-live="polite" className="visually-hidden">
        {isCopied ? 'Copied' : 'Copy'}
      </span>
      {children}
      {isCopied ? <IoCheckmark aria-hidden className={styles.copied} /> : <IoCopyOutline aria-hidden />}
    </button>
  );
}
