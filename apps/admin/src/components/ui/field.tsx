import { clsx } from 'clsx';
import { type ComponentProps, type ReactNode, useId } from 'react';
import { IoChevronDown, IoSearchOutline } from 'react-icons/io5';
import styles from './field.module.css';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

type ControlProps = Pick<ComponentProps<'input'>, 'id' | 'className' | 'aria-invalid' | 'aria-describedby'>;

/** Always occupies one line, so that an error appears without a layout shift. */
export function FieldMessage({ id, hint, error }: Omit<FieldProps, 'label'> & { id?: string }): ReactNode {
  return (
    <p id={id} className={styles.message}>
      <span aria-live="polite" className={styles.error}>
        {error}
      </span>
      {!error && hint}
    </p>
  );
}

function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (props: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': messageId,
      })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}

export function TextField({ label, hint, error, ...props }: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      {(control) => <input autoComplete="off" {...control} {...props} />}
    </Field>
  );
}

export function CodeField({ label, hint, error, ...props }: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      {(control) => (
        <input
          {...control}
          className={clsx(control.className, styles.code)}
          inputMode="numeric"
          autoComplete="one-time-code"
          {...props}
        />
      )}
    </Field>
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...props
}: FieldProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <Field {...{ label, hint, error }}>{(control) => <textarea dir="auto" {...control} {...props} />}</Field>
  );
}

export function SelectField({
  label,
  hint,
  error,
  ...props
}: FieldProps & ComponentProps<'select'>): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      {(control) => (
        <div className={styles.select}>
          <select {...control} {...props} />
          <IoChevronDown aria-hidden />
        </div>
      )}
    </Field>
  );
}

export function SearchField({ label, ...props }: { label: string } & ComponentProps<'input'>): ReactNode {
  return (
    <label className={styles.search}>
      <IoSearchOutline aria-hidden size={16} />
      <input type="search" aria-label={label} placeholder="Search" maxLength={100} {...props} />
    </label>
  );
}
