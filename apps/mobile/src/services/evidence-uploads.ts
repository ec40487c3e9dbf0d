import type { Evidence } from '@tramo/domain/schemas';
import { updateStatementDraft } from '../stores/statement-draft-store';
import { addUpload, removeUpload, updateUpload, type Upload } from '../stores/upload-store';
import { getErrorMessage } from './api/api-error';
import { api } from './api/client';
import { getNetworkTime } from './api/network-time';
import { getServices } from './registry';

async function postFile({ id, milestoneId, file, abortController }: Upload): Promise<Evidence> {
  const form = new FormData();
  await getServices().files.appendToForm(form, 'file', file);
  const response = await api.post<Evidence>(`/milestones/${milestoneId}/evidence`, form, {
    signal: abortController.signal,
    onUploadProgress: ({ progress = 0 }) => updateUpload(id, { progress }),
  });
  return response.data;
}

/** Sends or resends `upload`. On success its file moves to the statement draft. */
export async function sendUpload(upload: Upload): Promise<void> {
  updateUpload(upload.id, { progress: 0, error: null });
  try {
    const uploadedAt = getNetworkTime().toISOString();
    const uploadedFile = { ...(await postFile(upload)), uploadedAt };
    updateStatementDraft(upload.draftKey, ({ evidence }) => ({
      evidence: [...evidence.filter(({ id }) => id !== uploadedFile.id), uploadedFile],
    }));
    removeUpload(upload.id);
  } catch (error) {
    updateUpload(upload.id, { error: getErrorMessage(error) });
  }
}

export function startUpload(target: Pick<Upload, 'milestoneId' | 'draftKey' | 'file'>): void {
  const id = getServices().random.createUuid();
  const upload = { ...target, id, progress: 0, error: null, abortController: new AbortController() };
  addUpload(upload);
  void sendUpload(upload);
}

export function cancelUpload(upload: Upload): void {
  upload.abortController.abort();
  removeUpload(upload.id);
}

export function removeStagedEvidence(draftKey: string, evidenceId: string): void {
  updateStatementDraft(draftKey, ({ evidence }) => ({
    evidence: evidence.filter(({ id }) => id !== evidenceId),
  }));
  // A staged file is visible only to its uploader, so a failed delete costs nothing but storage quota.
  api.delete(`/evidence/${evidenceId}`).catch(() => undefined);
}
