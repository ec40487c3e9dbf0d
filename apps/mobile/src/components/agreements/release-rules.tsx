import type { ReactNode } from 'react';
import { listReleaseRules, type ReleaseTerms } from '../../agreements/release-rules';
import { ListRow, RowGroup, Text } from '../ui';

export const RELEASE_RULES_TITLE = 'How the money moves';

export function ReleaseRules(terms: ReleaseTerms): ReactNode {
  return (
    <>
      <RowGroup>
        {listReleaseRules(terms).map((rule) => (
          <ListRow key={rule.title} {...rule} />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary" align="center">
        Fees are not refunded. Protection does not guarantee delivery or cover every loss.
      </Text>
    </>
  );
}
