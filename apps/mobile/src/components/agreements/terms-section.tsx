import { getAssetCode, GRACE_PERIOD_DAYS, toStroops } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { useState, type ReactNode } from 'react';
import { getViewerSide } from '../../agreements/parties';
import { formatCount } from '../../utils/text';
import { KeyValueRow, ListRow, RowGroup, SectionLabel, Sheet } from '../ui';
import { OperatorFeeRow } from './operator-fee-row';
import { RELEASE_RULES_TITLE, ReleaseRules } from './release-rules';

export function TermsSection({ agreement }: { agreement: Agreement }): ReactNode {
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const { reviewDays, autoRelease, operatorFeeRate } = agreement;
  const role = getViewerSide(agreement);
  const isDraft = agreement.status === 'Draft';
  const rules = <ReleaseRules role={role} reviewDays={reviewDays} autoRelease={autoRelease} />;

  return (
    <>
      <SectionLabel>Terms</SectionLabel>
      <RowGroup>
        <KeyValueRow label="Review period" value={formatCount(reviewDays, 'day')} />
        <KeyValueRow label="Automatic release" value={autoRelease ? 'On' : 'Off'} />
        <KeyValueRow label="If never delivered" value={`Refund ${GRACE_PERIOD_DAYS} days after due`} />
        <OperatorFeeRow
          total={toStroops(agreement.total)}
          feeRate={operatorFeeRate}
          assetCode={getAssetCode(agreement.assetId)}
          role={role}
        />
        {!isDraft && (
          <ListRow title={RELEASE_RULES_TITLE} titleColor="accent" onPress={() => setAreRulesOpen(true)} />
        )}
      </RowGroup>
      {isDraft ? (
        <>
          <SectionLabel>{RELEASE_RULES_TITLE}</SectionLabel>
          {rules}
        </>
      ) : (
        <Sheet title={RELEASE_RULES_TITLE} isOpen={areRulesOpen} onClose={() => setAreRulesOpen(false)}>
          {rules}
        </Sheet>
      )}
    </>
  );
}
