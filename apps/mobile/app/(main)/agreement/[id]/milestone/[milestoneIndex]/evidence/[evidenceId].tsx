import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getMilestoneRoute } from '../../../../../../../src/agreements/routes';
import {
  MilestoneLoader,
  type MilestoneProps,
} from '../../../../../../../src/components/milestones/milestone-loader';
import { EvidenceViewer } from '../../../../../../../src/components/statements/evidence-viewer';

export default function EvidenceScreen(): ReactNode {
  const { evidenceId } = useLocalSearchParams<{ evidenceId: string }>();

  function renderViewer({ agreement, milestone }: MilestoneProps): ReactNode {
    const statements = [milestone.delivery, ...(milestone.dispute?.statements ?? [])];
    const files = statements.find((statement) =>
      statement?.evidence.some(({ id }) => id === evidenceId),
    )?.evidence;
    const evidence = files?.find(({ id }) => id === evidenceId);
    if (!files || !evidence) return <Redirect href={getMilestoneRoute(agreement.id, milestone.index)} />;
    return <EvidenceViewer evidence={evidence} files={files} />;
  }

  return <MilestoneLoader>{renderViewer}</MilestoneLoader>;
}
