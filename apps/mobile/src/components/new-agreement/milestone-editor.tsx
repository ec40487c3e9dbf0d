import { getAssetCode, TEXT_RULES, toStroops, type FieldErrors } from '@tramo/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { hasMilestoneText, type MilestoneDraft, type OfferedDraft } from '../../agreements/agreement-draft';
import { SIZES, SPACING } from '../../constants/theme';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { updateAgreementDraft } from '../../stores/agreement-draft-store';
import { Card, IconCircle, RowContent, Text, TextField } from '../ui';
import { DeadlineField } from './deadline-field';
import { DiscardButton } from './discard-button';

interface MilestoneEditorProps {
  draft: OfferedDraft;
  milestone: MilestoneDraft;
  index: number;
  /** The parsed value of `milestone.amountText`; "0" if it is invalid. */
  amount: string;
  errors: FieldErrors;
  now: Date;
  onRemove: () => void;
}

export function MilestoneEditor({
  draft,
  milestone,
  index,
  amount,
  errors,
  now,
  onRemove,
}: MilestoneEditorProps): ReactNode {
  const deliverablesRef = useRef<TextInput>(null);
  const fiatEstimate = useFiatEstimate()({ assetId: draft.assetId, amount: toStroops(amount) });
  const getError = (field: string): string | undefined => errors[`milestones.${index}.${field}`];

  function updateMilestone(changes: Partial<MilestoneDraft>): void {
    updateAgreementDraft({
      milestones: draft.milestones.map((item, itemIndex) =>
        itemIndex === index ? { ...item, ...changes } : item,
      ),
    });
  }

  const removeButton = (
    <DiscardButton
      label={`Remove milestone ${index + 1}`}
      variant="inset"
      hasText={hasMilestoneText(milestone)}
      onDiscard={onRemove}
    />
  );
  return (
    <Card>
      {draft.milestones.length > 1 && (
        <RowContent
          leading={<IconCircle text={String(index + 1)} tone="accent" />}
          title={`Milestone ${index + 1}`}
          trailing={removeButton}
        />
      )}
      <View style={styles.fields}>
        <TextField
          isInset
          label="Title"
          placeholder="Name this step"
          value={milestone.title}
          onChangeText={(title) => updateMilestone({ title })}
          error={getError('title')}
          characterLimit={TEXT_RULES.milestoneTitle.maxLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => deliverablesRef.current?.focus()}
        />
        <TextField
          ref={deliverablesRef}
          isInset
          multiline
          style={styles.deliverables}
          label="Deliverables"
          placeholder="What exactly will be handed over?"
          value={milestone.deliverables}
          onChangeText={(deliverables) => updateMilestone({ deliverables })}
          error={getError('deliverables')}
          characterLimit={TEXT_RULES.deliverables.maxLength}
        />
        <TextField
          isInset
          label="Amount"
          placeholder="0"
          keyboardType="decimal-pad"
          returnKeyType="done"
          value={milestone.amountText}
          onChangeText={(amountText) => updateMilestone({ amountText })}
          error={getError('amount')}
          hint={fiatEstimate && amount !== '0' ? `≈ ${fiatEstimate}` : undefined}
          trailing={
            <Text variant="rowTitle" color="secondary" style={styles.assetCode}>
              {getAssetCode(draft.assetId)}
            </Text>
          }
        />
        <DeadlineField
          deadline={milestone.deadline}
          previousDeadline={draft.milestones[index - 1]?.deadline ?? null}
          now={now}
          error={getError('deadline')}
          onChange={(deadline) => updateMilestone({ deadline })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  deliverables: { minHeight: SIZES.compactTextArea },
  assetCode: { paddingRight: SPACING.md },
});
