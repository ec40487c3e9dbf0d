import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { lockApp, useLockStore } from '../stores/lock-store';
import { useSettingsStore } from '../stores/settings-store';

// On Android a picker or the passcode prompt is another activity, which sends the app to the background.
const SYSTEM_PROMPT_TIMEOUT_SECONDS = 120;

function getTimeoutMs(hasSystemPrompt: boolean): number {
  const { autoLockSeconds } = useSettingsStore.getState();
  return 1000 * Math.max(autoLockSeconds, hasSystemPrompt ? SYSTEM_PROMPT_TIMEOUT_SECONDS : 0);
}

/** Locks the app when it returns after the auto-lock timeout. `isCovered` is true while it is away. */
export function useAutoLock(): { isCovered: boolean } {
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    let background: { startedAt: number; timeoutMs: number } | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      const hasSystemPrompt = useLockStore.getState().systemPromptCount > 0;
      if (state === 'background')
        background ??= { startedAt: Date.now(), timeoutMs: getTimeoutMs(hasSystemPrompt) };
      if (state === 'active' && background) {
        // The monotonic clock stops while the phone sleeps. A wall clock that was set back locks too.
        const elapsedMs = Date.now() - background.startedAt;
        if (elapsedMs < 0 || elapsedMs >= background.timeoutMs) lockApp();
        background = null;
      }
      // iOS is also inactive during Face ID, when the user has to see what is being signed.
      setIsCovered(background !== null || (state === 'inactive' && !hasSystemPrompt));
    });
    return () => subscription.remove();
  }, []);

  return { isCovered };
}
