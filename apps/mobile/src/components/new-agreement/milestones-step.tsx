import { getAssetCode, MAX_MILESTONE_COUNT } from '@tramo/domain';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import {
  describeFirstError,
  EMPTY_MILESTONE,
  hasMilestoneError,
  hasMilestoneText,
  type MilestoneDraft,
} from '../../agreements/agreement-draft';
import { SIZES } from '../../constants/theme';
import type { DraftForm } from '../../hooks/use-draft-form';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { updateAgreementDraft } from '../../stores/agreement-draft-store';
import { Button, ButtonRow, FieldMessage } from '../ui';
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
  const isFull = milestones.length >= MAX_MILESTONE_COUNT;
  const invalidIndex = milestones.findIndex((_, index) => hasMilestoneError(errors, index));
  const stepError = describeFirstError(errors);

  function addMilestone(): void {
    // An added milestone that is still blank is reused, so that a double tap adds only one.
    const blankIndex = milestones.findIndex((milestone, index) => index > 0 && !hasMilestoneText(milestone));
    if (blankIndex === -1) updateAgreementDraft({ milestones: [...milestones, EMPTY_MILESTONE] });
    setOpenIndex(blankIndex === -1 ? milestones.length : blankIndex);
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
    const amount = input.milestones[index]?.amount ?? '0';
    if (index === openIndex) {
      return (
        <View key={index} onLayout={scrollToEditor}>
          <MilestoneEditor
            draft={draft}
            milestone={milestone}
            index={index}
            amount={amount}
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
        amount={amount}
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
        <ButtonRow>
          <Button label="Add another" variant="secondary" isDisabled={isFull} onPress={addMilestone} />
          <Button label="Continue" onPress={submitStep} />
        </ButtonRow>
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
      {isFull && <FieldMessage hint={`An agreement has at most ${MAX_MILESTONE_COUNT} milestones.`} />}
    </DraftStep>
  );
}
