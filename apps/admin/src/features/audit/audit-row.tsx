import type { AuditAction, AuditEntry } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAdd,
  IoChevronDown,
  IoConstructOutline,
  IoCreateOutline,
  IoFlagOutline,
  IoGlobeOutline,
  IoKeyOutline,
  IoLogInOutline,
  IoLogOutOutline,
  IoSwapHorizontal,
  IoTrashOutline,
} from 'react-icons/io5';
import { Avatar, ListRow, UserText, type Tone } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format.ts';
import styles from './audit-row.module.css';
import { describeChanges } from './describe-changes.ts';

const ACTION_STYLES: Record<AuditAction, [label: string, tone: Tone, icon: IconType]> = {
  'session.created': ['Signed in', 'neutral', IoLogInOutline],
  'session.revoked': ['Signed out', 'neutral', IoLogOutOutline],
  'decision.codeRequested': ['Decision code requested', 'neutral', IoKeyOutline],
  'decision.submitted': ['Decision submitted', 'warning', IoFlagOutline],
  'asset.created': ['Asset added', 'success', IoAdd],
  'asset.updated': ['Asset edited', 'accent', IoCreateOutline],
  'asset.deleted': ['Asset removed', 'danger', IoTrashOutline],
  'asset.setupRequested': ['Asset setup started', 'accent', IoConstructOutline],
  'rule.updated': ['Rule changed', 'accent', IoGlobeOutline],
  'partner.created': ['Partner added', 'success', IoAdd],
  'partner.updated': ['Partner edited', 'accent', IoCreateOutline],
  'partner.deleted': ['Partner removed', 'danger', IoTrashOutline],
  'rates.updated': ['Rates updated', 'accent', IoSwapHorizontal],
};

export function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const [label, tone, Icon] = ACTION_STYLES[entry.action];
  const lines = [...describeChanges(entry), ...(entry.targetId ? [`ID: ${entry.targetId}`] : [])];
  const summary = (
    <ListRow
      as="div"
      leading={
        <Avatar tone={tone}>
          <Icon />
        </Avatar>
      }
      title={
        <>
          {label}
          {entry.targetName && (
            <>
              {' '}
              · <bdi>{entry.targetName}</bdi>
            </>
          )}
        </>
      }
      caption={`${entry.actor} · ${formatDateTime(entry.createdAt)}`}
      trailing={lines.length > 0 && <IoChevronDown aria-hidden className={styles.chevron} />}
    />
  );

  return (
    <li className={styles.entry}>
      {lines.length === 0 ? (
        summary
      ) : (
        <details>
          <summary>{summary}</summary>
          <div className={styles.changes}>
            {lines.map((line) => (
              <UserText key={line}>{line}</UserText>
            ))}
          </div>
        </details>
      )}
    </li>
  );
}
