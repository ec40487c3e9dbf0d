import { getAssetCode, MAX_MILESTONE_COUNT } from '@tramo/domain';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { EMPTY_MILESTONE, hasMilestoneError, type MilestoneDraft } from '../../agreements/agreement-draft';
import { SIZES } from '../../constants/theme';
import type { DraftForm } from '../../hooks/use-draft-form';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { updateAgreementDraft } from '../../stores/agreement-draft-store';
import { Button, FieldMessage } from '../ui';
import { DraftStep } from './draft-step';
import { DraftTotal } from './draft-total';
import { MilestoneEditor } from './milestone-editor';
import { MilestoneSummary } from './milestone-summary';

export function MilestonesStep({ draft, input, errors, now }: DraftForm): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [openIndex, setOpenIndex] = useState(0);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const revealedIndexRef = useRef(openIndex);
  const { milestones } = draft;
  const assetCode = getAssetCode(draft.assetId);
  const invalidIndex = milestones.findIndex((_, index) => hasMilestoneError(errors, index));
  const stepError =
    invalidIndex === -1 ? errors.milestones : `Check milestone ${invalidIndex + 1} to continue.`;

  function addMilestone(): void {
    updateAgreementDraft({ milestones: [...milestones, EMPTY_MILESTONE] });
    setOpenIndex(milestones.length);
    setAreErrorsVisible(false);
  }

  function removeOpenMilestone(): void {
    updateAgreementDraft({ milestones: milestones.filter((_, index) => index !== openIndex) });
    setOpenIndex(Math.max(0, openIndex - 1));
  }

  function scrollToEditor({ nativeEvent }: LayoutChangeEvent): void {
    if (revealedIndexRef.current === openIndex) return;
    revealedIndexRef.current = openIndex;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SIZES.touchTarget });
  }

  function submitStep(): void {
    Keyboard.dismiss();
    setAreErrorsVisible(Boolean(stepError));
    if (invalidIndex !== -1) setOpenIndex(invalidIndex);
    if (!stepError) router.navigate('/agreement/new/review');
  }

  function renderMilestone(milestone: MilestoneDraft, index: number): ReactNode {
    if (index === openIndex) {
      return (
        <View key={index} onLayout={scrollToEditor}>
          <MilestoneEditor
            draft={draft}
            milestone={milestone}
            index={index}
            errors={areErrorsVisible ? errors : {}}
            now={now}
            onRemove={removeOpenMilestone}
          />
        </View>
      );
    }
    return (
      <MilestoneSummary
        key={index}
        milestone={milestone}
        index={index}
        amount={input.milestones[index]?.amount ?? '0'}
        assetCode={assetCode}
        hasError={hasMilestoneError(errors, index)}
        onPress={() => setOpenIndex(index)}
      />
    );
  }

  const footer = (
    <>
      {areErrorsVisible && stepError ? <FieldMessage error={stepError} /> : null}
      <View>
        {!isKeyboardVisible && <DraftTotal milestones={input.milestones} assetCode={assetCode} />}
        <Button label="Continue" onPress={submitStep} />
      </View>
    </>
  );

  return (
    <DraftStep
      step={2}
      title="Split it into milestones"
      subtitle="Each one is delivered and paid on its own."
      scrollRef={scrollRef}
      footer={footer}
    >
      {milestones.map(renderMilestone)}
      <Button
        label="Add milestone"
        icon="add"
        variant="secondary"
        disabledReason={
          milestones.length >= MAX_MILESTONE_COUNT
            ? `An agreement has at most ${MAX_MILESTONE_COUNT} milestones.`
            : null
        }
        onPress={addMilestone}
      />
    </DraftStep>
  );
}
