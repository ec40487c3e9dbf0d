import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { registerFakeServices } from '../../test/fake-services';
import { useLockStore } from '../stores/lock-store';
import { useSettingsStore } from '../stores/settings-store';
import { useAutoLock } from './use-auto-lock';

jest.useFakeTimers();

function renderAutoLock(autoLockSeconds: number, systemPromptCount: number) {
  registerFakeServices();
  useSettingsStore.setState({ autoLockSeconds });
  useLockStore.setState({ isLocked: false, systemPromptCount });
  return renderHook(useAutoLock);
}

function setAppState(state: AppStateStatus) {
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1](state));
}

it.each([
  { autoLockSeconds: 60, elapsedSeconds: 59, promptCount: 0, isLocked: false },
  { autoLockSeconds: 60, elapsedSeconds: 60, promptCount: 0, isLocked: true },
  { autoLockSeconds: 60, elapsedSeconds: -1, promptCount: 0, isLocked: true },
  { autoLockSeconds: 0, elapsedSeconds: 0, promptCount: 0, isLocked: true },
  { autoLockSeconds: 0, elapsedSeconds: 30, promptCount: 1, isLocked: false },
  { autoLockSeconds: 0, elapsedSeconds: 600, promptCount: 1, isLocked: true },
])(
  'sets isLocked to $isLocked after $elapsedSeconds s of a $autoLockSeconds s timeout with $promptCount system prompts',
  ({ autoLockSeconds, elapsedSeconds, promptCount, isLocked }) => {
    renderAutoLock(autoLockSeconds, promptCount);

    setAppState('background');
    jest.setSystemTime(Date.now() + elapsedSeconds * 1000);
    setAppState('active');

    expect(useLockStore.getState().isLocked).toBe(isLocked);
  },
);

it.each([
  ['covers the screen in the app switcher', 0, true],
  ['leaves the screen visible during Face ID', 1, false],
])('%s', (_title, promptCount, isCovered) => {
  const { result } = renderAutoLock(60, promptCount);

  setAppState('inactive');

  expect(result.current).toEqual({ isCovered });
});
