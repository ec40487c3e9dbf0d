import type { DatePickerProps } from '@tramo/mobile/src/services/device/types';
import { useEffect, useEffectEvent } from 'react';

import { createElement, showSystemDialog } from './system-dialog';

function formatInputDate(date: Date | undefined): string {
  // The Swedish short date format is ISO 8601, which a date input requires.
  return date?.toLocaleDateString('sv') ?? '';
}

export function DatePicker(props: DatePickerProps): null {
  const showPicker = useEffectEvent(async () => {
    const input = createElement('input', {
      type: 'date',
      ariaLabel: 'Date',
      required: true,
      value: formatInputDate(props.value),
      min: formatInputDate(props.minimumDate),
      max: formatInputDate(props.maximumDate),
    });
    const isConfirmed = await showSystemDialog({
      title: 'Date picker',
      message: props.title,
      input,
      confirmLabel: 'Done',
    });
    if (isConfirmed) props.onSelect(new Date(`${input.value}T12:00`));
    else props.onDismiss();
  });

  useEffect(() => void showPicker(), []);
  return null;
}
