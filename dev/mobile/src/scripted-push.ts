import type { PushEvent, PushMessage, PushService } from '@tramo/mobile/src/services/device/types';

interface PushScript {
  isAllowed(): boolean;
  presentAlert(message: PushMessage, open: () => void): void;
}

export interface ScriptedPush extends PushService {
  emit(event: PushEvent): void;
}

export function createScriptedPush(script: PushScript): ScriptedPush {
  const listeners = new Set<(event: PushEvent) => void>();
  const emit = (event: PushEvent): void => listeners.forEach((listener) => listener(event));

  return {
    emit,
    getPermission: async () => (script.isAllowed() ? 'granted' : 'denied'),
    register: async () => (script.isAllowed() ? 'scripted-push-token' : null),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async showLocalAlert(message) {
      if (script.isAllowed()) script.presentAlert(message, () => emit({ ...message, isOpened: true }));
    },
  };
}
