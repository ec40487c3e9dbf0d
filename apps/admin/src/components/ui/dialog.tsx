import { clsx } from 'clsx';
import { type ReactNode, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';
import { IoClose } from 'react-icons/io5';
import { IconButton } from './button.tsx';
import styles from './dialog.module.css';

interface DialogProps {
  title: string;
  size?: 'small' | 'medium' | 'large';
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted. The `<dialog>` element traps the focus and restores it on close. */
export function Dialog({ title, size = 'small', onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault();
    // React propagates the event from a nested dialog to its parent.
    event.stopPropagation();
    onClose();
  }

  // The close button is last in the DOM, so that the first control of `children` receives the focus.
  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={clsx(styles.dialog, styles[size])}
      onCancel={handleCancel}
      // The `cancel` event of a repeated Escape cannot be prevented, but its `keydown` event can.
      onKeyDown={(event) => event.key === 'Escape' && handleCancel(event)}
    >
      <h2 id={titleId} className={styles.title}>
        {title}
      </h2>
      {children}
      <div className={styles.close}>
        <IconButton icon={IoClose} label="Close" onClick={onClose} />
      </div>
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.actions}>{children}</div>;
}
