import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ReviewScreen } from '../../../src/components/signing/review-screen';
import { useSigningStore } from '../../../src/stores/signing-store';

export default function ReviewRoute(): ReactNode {
  // Read once, so that a later request cannot replace the one that this screen displays.
  const [request] = useState(() => useSigningStore.getState().request);
  return request ? <ReviewScreen request={request} /> : <Redirect href="/home" />;
}
