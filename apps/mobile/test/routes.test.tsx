import { router } from 'expo-router';
import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { queryClient } from '../src/services/api/query-client';
import { installWallet } from '../src/services/wallet-lifecycle';
import { confirmBackup, createWalletDraft } from '../src/stores/onboarding-store';
import { useSendDraftStore } from '../src/stores/send-draft-store';
import { saveSession } from '../src/stores/session-store';
import { useSignInStore } from '../src/stores/sign-in-store';
import { useSigningStore } from '../src/stores/signing-store';
import { useSubmissionStore } from '../src/stores/submission-store';
import { buildAgreement, NOW } from './agreement-fixtures';
import { MNEMONIC, PUBLIC_KEY, registerFakeServices, stubApi } from './fake-services';
import { API_RESPONSES } from './route-fixtures';
import { SEND_REQUEST } from './wallet-fixtures';

const PARAMETERS: Record<string, string> = {
  'activity/[id]': 'payment-1',
  'agreement/[id]': 'agreement-1',
  'asset/[id]': 'native',
  'milestone/[milestoneIndex]': '0',
  'evidence/[evidenceId]': 'guide',
  'invitation/[code]': '7K2M9XQ4BD',
  'partners/[feature]': 'cashWithdrawal',
  '[feature]/[id]': 'partner-1',
  // A valid code would redirect.
  'a/[code]': 'INVALID',
};

const ROUTE_FILES = getMockContext('./app')
  .keys()
  .filter((file) => !/_layout|\+|^\.\/index/.test(file));

function buildPath(routeFile: string) {
  const segments = routeFile
    .replace(/(\/index)?\.tsx$/, '')
    .split('/')
    .slice(1)
    .filter((segment) => !segment.startsWith('('));
  return segments
    .map((segment, index) => `/${PARAMETERS[`${segments[index - 1]}/${segment}`] ?? segment}`)
    .join('');
}

function prepareSendFlow() {
  const recipient = { address: SEND_REQUEST.destination, memo: null, isActive: true, requiresMemo: false };
  useSendDraftStore.setState({ recipient: { ...recipient, receivableAssetIds: ['native'] } });
  useSigningStore.setState({ request: SEND_REQUEST });
  useSubmissionStore.setState({
    submission: {
      request: SEND_REQUEST,
      hash: 'a'.repeat(64),
      envelopeXdr: '',
      signedAt: NOW.toISOString(),
      status: 'confirmed',
      failure: null,
      isResultSeen: false,
    },
  });
}

/** Puts the phone in the state in which the guards admit `routeFile`. */
async function preparePhone(routeFile: string) {
  const { deviceUnlock } = registerFakeServices();
  const draft = { '/agreements/agreement-1': buildAgreement({ status: 'Draft', provider: null }) };
  stubApi({ ...API_RESPONSES, ...(routeFile.endsWith('share.tsx') && draft) });
  if (routeFile.includes('(onboarding)')) {
    createWalletDraft();
    return confirmBackup();
  }

  await installWallet({ origin: 'restored', mnemonic: MNEMONIC, backupConfirmed: true }, { type: 'device' });
  if (routeFile.includes('sign-in')) return useSignInStore.setState({ email: 'ana@tramo.test' });
  if (routeFile.includes('(lock)')) deviceUnlock.getType.mockResolvedValue('none');
  await saveSession({ level: 'user', token: 'token', publicKey: PUBLIC_KEY });
  prepareSendFlow();
}

async function flushUpdates() {
  // Startup, the unlock and a screen's queries each follow a render.
  for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(100));
}

afterEach(() => queryClient.clear());

it.each(ROUTE_FILES)('renders %s', async (routeFile) => {
  const logError = jest.spyOn(console, 'error');
  const path = buildPath(routeFile);
  jest.useFakeTimers({ now: NOW });
  await preparePhone(routeFile);

  const { getPathname } = renderRouter('./app');
  await flushUpdates();
  act(() => router.navigate(path));
  await flushUpdates();

  expect(getPathname()).toBe(path);
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByText('Tramo is locked')).toBeNull();
  expect(logError).not.toHaveBeenCalled();
});
