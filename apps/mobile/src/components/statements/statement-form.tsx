import type { ReactNode } from 'react';
import { getPartyActions } from '../../agreements/milestone-controls';
import type { StatementKind } from '../../agreements/statement-draft';
import { STATEMENT_FORMS } from '../../agreements/statement-forms';
import { useStatementForm } from '../../hooks/use-statement-form';
import { useTextContext } from '../../hooks/use-text-context';
import { formatCount } from '../../utils/text';
import { ConnectionBanner } from '../connection/connection-banner';
import type { MilestoneProps } from '../milestones/milestone-loader';
import { Button, Notice, Screen, Text, TextField } from '../ui';
import { EvidenceField } from './evidence-field';

interface StatementFormProps extends MilestoneProps {
  kind: StatementKind;
  notice?: ReactNode;
}

export function StatementForm({ kind, notice, agreement, milestone }: StatementFormProps): ReactNode {
  const config = STATEMENT_FORMS[kind];
  const { format, now, assetCode } = useTextContext(agreement);
  const { skippedFileCount, ...form } = useStatementForm(kind, agreement, milestone, now);
  const isActionAvailable = getPartyActions(agreement, milestone, now).includes(config.action);

  const footer = (
    <>
      {form.submitError ? <Notice tone="danger" title={form.submitError} /> : null}
      {skippedFileCount > 0 && (
        <Text variant="caption" color="secondary" align="center">
          No need to wait: you can add files later.
        </Text>
      )}
      <Button
        label={
          skippedFileCount > 0
            ? `Continue without ${formatCount(skippedFileCount, 'file')}`
            : config.submitLabel
        }
        isLoading={form.isSubmitting}
        disabledReason={isActionAvailable ? form.blockedReason : config.closedReason}
        onPress={form.submitStatement}
      />
    </>
  );
  const subtitle = config.describePurpose({
    amount: format.formatAmount(milestone.amount, assetCode),
    reviewPeriod: formatCount(agreement.reviewDays, 'day'),
  });

  return (
    <Screen headerCenter={milestone.title} title={config.title} subtitle={subtitle} footer={footer}>
      <ConnectionBanner />
      {notice}
      <TextField
        label={config.fieldLabel}
        placeholder={config.placeholder}
        value={form.text}
        onChangeText={form.changeText}
        error={form.textError}
        characterLimit={config.textRule.maxLength}
        multiline
      />
      <EvidenceField
        milestoneId={milestone.id}
        draftKey={form.draftKey}
        maxFileCount={config.maxFileCount}
        now={now}
      />
    </Screen>
  );
}
