import { listSubjectRules } from '@tramo/domain';
import type { ReactNode } from 'react';
import { useOutletContext } from 'react-router';
import { Text } from '../../components/ui/index.ts';
import type { RuleDraft } from './rule-draft.ts';
import { RuleTable } from './rule-table.tsx';

export function FeaturesTab(): ReactNode {
  const { rules } = useOutletContext<RuleDraft>();
  return (
    <>
      <RuleTable
        label="Features by country"
        columns={listSubjectRules(rules).filter(({ subject }) => 'feature' in subject)}
      />
      <Text variant="caption">
        A feature also needs an offered asset. Automatic release needs protected agreements, and the last
        three features need a partner with funds. Preview shows the result.
      </Text>
    </>
  );
}
