import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { describeEvent } from '../../agreements/event-text';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, SectionLabel, StepList } from '../ui';

export function Timeline({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const steps = agreement.events
    .map((event) => describeEvent(event, agreement.milestones, context))
    .reverse();
  return (
    <>
      <SectionLabel>Timeline</SectionLabel>
      <Card>
        <StepList steps={steps} />
      </Card>
    </>
  );
}
