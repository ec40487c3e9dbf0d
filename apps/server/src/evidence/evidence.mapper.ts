import type { Evidence } from '@tramo/domain/schemas';

export function toEvidence({ id, fileName, mime, sizeBytes, sha256 }: Omit<Evidence, 'fileUrl'>): Evidence {
  return { id, fileName, fileUrl: `/evidence/${id}`, mime, sizeBytes, sha256 };
}
