import { InputError, SHARE_CODE_LENGTH } from '@tramo/domain';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { Button, Chip, ChipRow, Screen, TextField } from '../../../src/components/ui';
import { useInvitationLookup } from '../../../src/hooks/use-agreement-queries';
import { useOfflineReason } from '../../../src/hooks/use-offline-reason';
import { getErrorMessage } from '../../../src/services/api/api-error';
import { runSystemPrompt } from '../../../src/stores/lock-store';

export default function OpenAgreementScreen(): ReactNode {
  const [linkOrCode, setLinkOrCode] = useState('');
  const { error, ...lookup } = useInvitationLookup();
  const offlineReason = useOfflineReason();

  function changeInput(text: string): void {
    setLinkOrCode(text);
    lookup.reset();
  }

  function openInvitation(): void {
    lookup.mutate(linkOrCode, { onSuccess: ({ shareCode }) => router.replace(`/invitation/${shareCode}`) });
  }

  return (
    <Screen
      title="Open an agreement"
      subtitle="You’ll see the terms before you accept anything."
      footer={
        <Button
          label="See the terms"
          isLoading={lookup.isPending}
          disabledReason={offlineReason}
          onPress={openInvitation}
        />
      }
    >
      <ConnectionBanner />
      <TextField
        label="Link or code"
        placeholder="7K2M9XQ4BD"
        hint={`The code is the last ${SHARE_CODE_LENGTH} characters of the link.`}
        value={linkOrCode}
        onChangeText={changeInput}
        error={error && (error instanceof InputError ? error.message : getErrorMessage(error))}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={openInvitation}
      />
      <ChipRow>
        <Chip
          icon="clipboard-outline"
          label="Paste"
          onPress={async () => changeInput(await runSystemPrompt(getStringAsync))}
        />
        <Chip icon="scan-outline" label="Scan QR code" onPress={() => router.replace('/scan')} />
      </ChipRow>
    </Screen>
  );
}
