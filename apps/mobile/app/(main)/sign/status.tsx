import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusScreen } from '../../../src/components/signing/status-screen';
import { useSubmissionStore } from '../../../src/stores/submission-store';

export default function StatusRoute(): ReactNode {
  const submission = useSubmissionStore((state) => state.submission);
  return submission ? <StatusScreen submission={submission} /> : <Redirect href="/home" />;
}
