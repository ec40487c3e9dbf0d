import type { AuditEntry, AuditValues } from '@tramo/domain/schemas';

type AuditValue = AuditValues[string] | undefined;

/** Converts a camelCase key, such as "enabledCountries", to a label. Other keys are labels already. */
function toLabel(key: string): string {
  if (!/^[a-z][A-Za-z]*$/.test(key)) return key;
  return key.charAt(0).toUpperCase() + key.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function formatValue(value: AuditValue): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return (Array.isArray(value) ? value.join(', ') : value) || 'none';
}

function describeListChange(oldItems: string[], newItems: string[]): string {
  const added = newItems.filter((item) => !oldItems.includes(item));
  const removed = oldItems.filter((item) => !newItems.includes(item));
  return [
    added.length > 0 && `added ${formatValue(added)}`,
    removed.length > 0 && `removed ${formatValue(removed)}`,
  ]
    .filter(Boolean)
    .join('; ');
}

function describeChange(oldValue: AuditValue, newValue: AuditValue): string {
  if (formatValue(oldValue) === formatValue(newValue)) return '';
  if (oldValue === undefined || newValue === undefined) return formatValue(oldValue ?? newValue);
  if (Array.isArray(oldValue) && Array.isArray(newValue)) return describeListChange(oldValue, newValue);
  return `${formatValue(oldValue)} → ${formatValue(newValue)}`;
}

/** Returns a line for each value that an audit entry set, changed or deleted. */
export function describeChanges({
  oldValues,
  newValues,
}: Pick<AuditEntry, 'oldValues' | 'newValues'>): string[] {
  return Object.keys({ ...oldValues, ...newValues }).flatMap((key) => {
    const change = describeChange(oldValues[key], newValues[key]);
    return change ? [`${toLabel(key)}: ${change}`] : [];
  });
}
