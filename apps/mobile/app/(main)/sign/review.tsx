import { Redirect, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReviewScreen } from '../../../src/components/signing/review-screen';
import { useSigningStore } from '../../../src/stores/signing-store';

export default function ReviewRoute(): ReactNode {
  // Read once, so that a later request cannot replace the one that this screen displays.
  const [request] = useState(() => useSigningStore.getState().request);
  if (!request) return <Redirect href="/home" />;
  return (
    <>
      {/* On iOS, the swipe that goes back competes with the slider. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ReviewScreen request={request} />
    </>
  );
}
