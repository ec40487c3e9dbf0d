import type { UseQueryResult } from '@tanstack/react-query';
import type { Statement, StatementCheck } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { IoFingerPrint } from 'react-icons/io5';
import { QueryContent } from '../../components/query-content.tsx';
import { Notice } from '../../components/ui/index.ts';
import { formatCount } from '../../format.ts';

function describeMatch(statements: Statement[], checks: StatementCheck[]): string {
  const signedStatements = statements.filter(({ id }) =>
    checks.some((check) => check.statementId === id && check.isSigned),
  );
  const fileCount = signedStatements.flatMap((statement) => statement.evidence).length;
  const signedContent =
    fileCount === 0 ? 'The text matches' : `The text and ${formatCount(fileCount, 'file')} match`;
  return [
    signedStatements.length > 0 && `${signedContent} the hashes that were signed on the network.`,
    signedStatements.length < statements.length &&
      'Later statements are not signed; they match what Tramo received.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface IntegrityNoticeProps {
  statements: Statement[];
  query: UseQueryResult<StatementCheck[]>;
}

export function IntegrityNotice({ statements, query }: IntegrityNoticeProps): ReactNode {
  return (
    <QueryContent query={query} contentName="the evidence check" skeletonHeights={[62]}>
      {(checks) =>
        checks.every((check) => check.isIntact) ? (
          <Notice tone="success" icon={IoFingerPrint} title="Evidence is unchanged">
            {describeMatch(statements, checks)}
          </Notice>
        ) : (
          <Notice role="alert" tone="danger" icon={IoFingerPrint} title="Evidence was changed">
            The marked text or files differ from what their author submitted. Don’t rely on them, and have the
            database checked.
          </Notice>
        )
      }
    </QueryContent>
  );
}
