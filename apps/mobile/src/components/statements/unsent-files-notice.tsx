import type { ReactNode } from 'react';
import { getDraftKey } from '../../agreements/statement-draft';
import { useMilestoneActions } from '../../hooks/use-milestone-actions';
import { useStatementDraft } from '../../stores/statement-draft-store';
import { useUploads } from '../../stores/upload-store';
import { formatCount } from '../../utils/text';
import type { MilestoneProps } from '../milestones/milestone-loader';
import { Notice } from '../ui';

/** A dispute is signed without its unfinished uploads, and those reach nobody until a statement cites them. */
export function UnsentFilesNotice({ agreement, milestone }: MilestoneProps): ReactNode {
  const { startAction } = useMilestoneActions(agreement, milestone);
  const draftKey = getDraftKey('statement', milestone.id);
  const fileCount = useStatementDraft(draftKey).evidence.length + useUploads(draftKey).length;
  if (milestone.status !== 'Disputed' || fileCount === 0) return null;

  return (
    <Notice
      icon="attach"
      title={`${formatCount(fileCount, 'file')} not sent yet`}
      action={{ label: 'Finish sending', onPress: () => startAction('addStatement') }}
    >
      The administrator sees a file only once you send it with a statement.
    </Notice>
  );
}
