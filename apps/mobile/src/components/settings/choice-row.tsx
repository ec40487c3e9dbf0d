import { useState, type ReactNode } from 'react';

import { ListRow, RowGroup, Sheet, Text, type IconName } from '../ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  description?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows the current option and opens a sheet with the others. */
export function ChoiceRow<Value>({
  title,
  icon,
  description,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {description && <Text color="secondary">{description}</Text>}
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
