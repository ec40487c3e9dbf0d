import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
