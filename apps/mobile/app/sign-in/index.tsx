import { getCountryName } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../src/components/connection/connection-banner';
import { OnboardingProgress } from '../../src/components/onboarding/onboarding-progress';
import { Button, ListRow, RowGroup, Screen, TextField } from '../../src/components/ui';
import { SPACING } from '../../src/constants/theme';
import { useAppStage } from '../../src/hooks/use-app-stage';
import { useCodeRequestMutation } from '../../src/hooks/use-sign-in';
import { getErrorMessage } from '../../src/services/api/api-error';
import { useSignInStore } from '../../src/stores/sign-in-store';

export default function SignInScreen(): ReactNode {
  const { email, country } = useSignInStore();
  const isFirstSignIn = useAppStage() === 'signIn';
  const request = useCodeRequestMutation();
  const isCountryMissing = isFirstSignIn && !country;

  function sendCode(): void {
    // The next screen's KeyboardAvoidingView ignores a keyboard that is already open.
    Keyboard.dismiss();
    if (!isCountryMissing) request.mutate(email, { onSuccess: () => router.navigate('/sign-in/code') });
  }

  function changeEmail(text: string): void {
    useSignInStore.setState({ email: text });
    request.reset();
  }

  return (
    <Screen
      title="Sign in with email"
      subtitle="It’s only for sharing agreements and for notifications. It can’t move your money."
      hasBackButton={!isFirstSignIn}
      headerCenter={isFirstSignIn && <OnboardingProgress step="signIn" />}
      footer={
        <Button
          label="Send code"
          disabledReason={isCountryMissing ? 'Choose your country first.' : null}
          isLoading={request.isPending}
          onPress={sendCode}
        />
      }
    >
      <ConnectionBanner offlineMessage="Connect to the internet to sign in." onRetry={sendCode} />
      <View style={styles.fields}>
        <TextField
          label="Email"
          placeholder="name@example.com"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          value={email}
          error={request.error && getErrorMessage(request.error, 'email')}
          onChangeText={changeEmail}
          onSubmitEditing={sendCode}
        />
        {isFirstSignIn && (
          <RowGroup>
            <ListRow
              icon="globe-outline"
              tone="accent"
              title={country ? getCountryName(country) : 'Choose your country'}
              subtitle="Your country"
              onPress={() => router.push('/sign-in/country')}
            />
          </RowGroup>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { marginTop: SPACING.sm, gap: SPACING.sm } });
