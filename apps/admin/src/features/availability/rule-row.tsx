import { getSubjectId, getSubjectName, type SubjectRule } from '@tramo/domain';
import type { AvailabilityRule } from '@tramo/domain/schemas';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useOutletContext } from 'react-router';
import { type Checkbox, type Switch, Text } from '../../components/ui/index.ts';
import { moveCellFocus } from './move-cell-focus.ts';
import type { RuleDraft } from './rule-draft.ts';
import styles from './rule-table.module.css';

interface RuleRowProps {
  label: string;
  caption?: string;
  control: typeof Checkbox | typeof Switch;
  columns: SubjectRule[];
  isChecked: (rule: AvailabilityRule) => boolean;
  setChecked: (rule: AvailabilityRule, isChecked: boolean) => Partial<AvailabilityRule>;
}

/** One setting of every column's rule. A cell that differs from the stored rule is highlighted. */
export function RuleRow({
  label,
  caption,
  control: Control,
  columns,
  isChecked,
  setChecked,
}: RuleRowProps): ReactNode {
  const { changes, addEdit } = useOutletContext<RuleDraft>();
  return (
    <tr>
      <th scope="row">
        <Text as="span" variant="rowTitle">
          {label}
        </Text>{' '}
        <Text as="span" variant="caption">
          {caption}
        </Text>
      </th>
      {columns.map(({ subject, rule }) => {
        const subjectId = getSubjectId(subject);
        const storedRule =
          changes.find((change) => getSubjectId(change.subject) === subjectId)?.expectedRule ?? rule;
        return (
          <td
            key={subjectId}
            className={clsx(
              isChecked(rule) !== isChecked(storedRule) && styles.changed,
              !rule.enabled && styles.inactive,
            )}
            onKeyDown={moveCellFocus}
          >
            <Control
              aria-label={`${getSubjectName(subject)}: ${label}`}
              checked={isChecked(rule)}
              onChange={({ target: { checked } }) =>
                addEdit({ subjectId, update: (editedRule) => setChecked(editedRule, checked) })
              }
            />
          </td>
        );
      })}
    </tr>
  );
}
