import { router } from 'expo-router';

import { resetSendDraft, type SendOptions } from '../stores/send-draft-store';

export function startSend(options?: SendOptions): void {
  resetSendDraft(options);
  router.navigate('/send');
}
