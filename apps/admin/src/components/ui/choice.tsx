import type { ComponentProps, ReactNode } from 'react';
import styles from './choice.module.css';
import { FieldMessage, type FieldProps } from './field.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

type InputProps = ComponentProps<'input'>;

interface LabeledInputProps extends InputProps {
  label: string;
  description?: string;
}

export function Checkbox(props: InputProps): ReactNode {
  return (
    <label className={styles.target}>
      <input type="checkbox" className={styles.checkbox} {...props} />
    </label>
  );
}

export function Switch(props: InputProps): ReactNode {
  return (
    <label className={styles.target}>
      <input type="checkbox" role="switch" className={styles.switch} {...props} />
    </label>
  );
}

function ChoiceText({ label, description }: LabeledInputProps): ReactNode {
  return (
    <span className={styles.text}>
      <Text as="span" variant="rowTitle">
        {label}
      </Text>{' '}
      <Text as="span" variant="caption">
        {description}
      </Text>
    </span>
  );
}

export function SwitchRow({ label, description, ...props }: LabeledInputProps): ReactNode {
  return (
    <label className={styles.row}>
      <ChoiceText label={label} description={description} />
      <input type="checkbox" role="switch" className={styles.switch} {...props} />
    </label>
  );
}

export function RadioCard({ label, description, ...props }: LabeledInputProps): ReactNode {
  return (
    <label className={styles.radioCard}>
      <input type="radio" className={styles.radio} {...props} />
      <ChoiceText label={label} description={description} />
    </label>
  );
}

export function Chip({
  label,
  type,
  ...props
}: InputProps & { label: string; type: 'checkbox' | 'radio' }): ReactNode {
  return (
    <label className={styles.chip}>
      <input type={type} className={styles[type]} {...props} />
      {label}
    </label>
  );
}

export function ChipGroup({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <fieldset>
      <legend className={styles.legend}>{label}</legend>
      <Row gap="small" canWrap>
        {children}
      </Row>
      <FieldMessage hint={hint} error={error} />
    </fieldset>
  );
}
