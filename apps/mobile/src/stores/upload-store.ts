import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PickedFile } from '../services/device/types';

/** An unfinished upload. It is global state so that it continues while the user signs. */
export interface Upload {
  id: string;
  milestoneId: string;
  draftKey: string;
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  error: string | null;
  abortController: AbortController;
}

const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

export function useUploads(draftKey: string): Upload[] {
  return useUploadStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.draftKey === draftKey)),
  );
}

export function addUpload(upload: Upload): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(uploadId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(uploadId: string): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== uploadId) }));
}
