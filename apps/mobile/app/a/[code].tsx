import { parseShareCode } from '@tramo/domain';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { InvalidLinkScreen } from '../../src/components/app/invalid-link-screen';
import { goBack } from '../../src/components/ui';
import { usePendingLinkStore } from '../../src/stores/pending-link-store';

function findShareCode(code: string): string | null {
  try {
    return parseShareCode(code);
  } catch {
    return null;
  }
}

/** The public link. It only stores the code; `usePendingLink` opens it once the app is ready. */
export default function ShareLinkRoute(): ReactNode {
  const shareCode = findShareCode(useLocalSearchParams<{ code: string }>().code);

  useFocusEffect(
    useCallback(() => {
      if (!shareCode) return;
      usePendingLinkStore.setState({ shareCode });
      goBack();
    }, [shareCode]),
  );

  return shareCode ? null : <InvalidLinkScreen />;
}
