import { findTextError, TEXT_RULES } from '@tramo/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { Button, goBack, Screen, TextField } from '../../../src/components/ui';
import { SPACING } from '../../../src/constants/theme';
import { useProfileMutation, useProfileQuery } from '../../../src/hooks/use-profile';
import { getErrorMessage } from '../../../src/services/api/api-error';

export default function DisplayNameScreen(): ReactNode {
  const savedName = useProfileQuery().data?.displayName;
  const [editedName, setEditedName] = useState<string>();
  const update = useProfileMutation();
  const displayName = editedName ?? savedName ?? '';
  const inputError = findTextError(displayName, TEXT_RULES.displayName);

  function saveName(): void {
    if (!inputError) update.mutate({ displayName }, { onSuccess: goBack });
  }

  return (
    <Screen
      title="Your name"
      subtitle="The other party sees it on your agreements."
      footer={<Button label="Save name" isLoading={update.isPending} onPress={saveName} />}
    >
      <ConnectionBanner offlineMessage="Connect to the internet to change this." />
      <View style={styles.field}>
        <TextField
          label="Display name"
          hint="Optional"
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          value={displayName}
          error={inputError ?? (update.error && getErrorMessage(update.error, 'displayName'))}
          onChangeText={setEditedName}
          onSubmitEditing={saveName}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.sm } });
