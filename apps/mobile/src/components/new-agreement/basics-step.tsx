import { getAssetCode, TEXT_RULES } from '@tramo/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { EMPTY_DRAFT, hasDraftText } from '../../agreements/agreement-draft';
import type { DraftForm } from '../../hooks/use-draft-form';
import {
  replaceAgreementDraft,
  updateAgreementDraft,
  useAgreementDraftStore,
} from '../../stores/agreement-draft-store';
import { formatCount } from '../../utils/text';
import { AssetIcon, Button, ListRow, Notice, RowGroup, SectionLabel, TextField } from '../ui';
import { DiscardButton } from './discard-button';
import { DraftStep } from './draft-step';

const ROLE_OPTIONS = [
  { role: 'client', icon: 'arrow-up', title: 'I’m paying', subtitle: 'You are the client' },
  { role: 'provider', icon: 'arrow-down', title: 'I’m getting paid', subtitle: 'You are the provider' },
] as const;

export function BasicsStep({ draft, errors, availability }: DraftForm): ReactNode {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const storedAssetId = useAgreementDraftStore((state) => state.draft.assetId);
  const { offeredAssets, hiddenAssets } = availability;

  function submitStep(): void {
    setAreErrorsVisible(Boolean(errors.title));
    if (errors.title) return;
    Keyboard.dismiss();
    updateAgreementDraft({ assetId: draft.assetId });
    router.navigate('/agreement/new/milestones');
  }

  return (
    <DraftStep
      step={1}
      title="New agreement"
      subtitle="Saved on this phone as you go."
      headerRight={
        hasDraftText(draft) && (
          <DiscardButton
            label="Discard this agreement"
            variant="fill"
            hasText
            onDiscard={() => replaceAgreementDraft(EMPTY_DRAFT)}
          />
        )
      }
      footer={<Button label="Continue" onPress={submitStep} />}
    >
      {storedAssetId && storedAssetId !== draft.assetId ? (
        <Notice title={`${getAssetCode(storedAssetId)} isn’t offered to you now`}>
          Choose another asset, then check the amounts.
        </Notice>
      ) : null}
      <TextField
        label="Agreement title"
        placeholder="What is the job or purchase?"
        value={draft.title}
        onChangeText={(title) => updateAgreementDraft({ title })}
        error={areErrorsVisible ? errors.title : null}
        characterLimit={TEXT_RULES.agreementTitle.maxLength}
        returnKeyType="done"
      />
      <RowGroup>
        {ROLE_OPTIONS.map(({ role, ...row }) => (
          <ListRow
            key={role}
            {...row}
            tone={role === draft.role ? 'accent' : 'neutral'}
            isSelected={role === draft.role}
            onPress={() => updateAgreementDraft({ role })}
          />
        ))}
      </RowGroup>
      <SectionLabel>Paid in</SectionLabel>
      <RowGroup>
        {offeredAssets.map(({ id, code, name }) => (
          <ListRow
            key={id}
            leading={<AssetIcon code={code} />}
            title={name}
            subtitle={code}
            isSelected={id === draft.assetId}
            onPress={() => updateAgreementDraft({ assetId: id })}
          />
        ))}
        {hiddenAssets.length > 0 && (
          <ListRow
            icon="globe-outline"
            title={`${formatCount(hiddenAssets.length, 'asset')} hidden`}
            subtitle="Not offered to you. See why"
            onPress={() => router.navigate('/availability')}
          />
        )}
      </RowGroup>
    </DraftStep>
  );
}
