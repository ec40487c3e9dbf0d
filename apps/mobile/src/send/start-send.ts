import { router } from 'expo-router';

import { resetSendDraft } from '../stores/send-draft-store';

export function startSend(initialValues?: Parameters<typeof resetSendDraft>[0]): void {
  resetSendDraft(initialValues);
  router.navigate('/send');
}

/** Opens the scanner outside the send flow, where a scanned address starts a new payment. */
export function startScan(): void {
  resetSendDraft();
  router.navigate('/scan');
}
