import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { win32 } from 'node:path';
import { unescape } from 'node:querystring';
import { EVIDENCE_MIME_TYPES, MAX_EVIDENCE_BYTES, normalizeText, type TextRule } from '@tramo/domain';
import type { Evidence } from '@tramo/domain/schemas';
import { fileTypeFromFile } from 'file-type';
import { ApiException } from '../common/api.exception.ts';
import { hashChunks } from './evidence-storage.service.ts';
import { reencodeImage } from './image-reencoding.ts';

export type EvidenceFile = Pick<Evidence, 'fileName' | 'mime' | 'sizeBytes' | 'sha256'>;

const FILE_NAME_RULE: TextRule = { maxLength: 100, isMultiline: false, requiredMessage: null };

export function createFileTooLargeError(): ApiException {
  return new ApiException(413, 'file_too_large', `A file can be at most ${MAX_EVIDENCE_BYTES / 2 ** 20} MB.`);
}

/** Identifies the upload at `path` by its bytes, rewrites an image without its metadata, and describes the result. */
export async function sanitizeUpload(path: string, uploadedName: string): Promise<EvidenceFile> {
  // The detector rejects on some truncated archives, which are as unsupported as unknown bytes.
  const fileType = await fileTypeFromFile(path).catch(() => undefined);
  const mime = EVIDENCE_MIME_TYPES.find((candidate) => candidate === fileType?.mime);
  if (!fileType || !mime)
    throw new ApiException(422, 'unsupported_file', 'Attach a JPEG, PNG or WebP image, or a PDF.');
  if (mime !== 'application/pdf') await reencodeImage(path);

  const { size: sizeBytes } = await stat(path);
  if (sizeBytes > MAX_EVIDENCE_BYTES) throw createFileTooLargeError();
  const sha256 = await hashChunks(createReadStream(path));
  return { fileName: buildFileName(uploadedName, fileType.ext), mime, sizeBytes, sha256 };
}

/** Returns a name that is safe to display and to save, with the `extension` of the detected type. */
export function buildFileName(uploadedName: string, extension: string): string {
  // React Native percent-encodes the name in a multipart body. `win32` splits on both separators.
  const { name } = win32.parse(normalizeText(unescape(uploadedName), FILE_NAME_RULE));
  const characters = [...name.replace(/^\.+|[<>:"|?*]/g, '')];
  return `${characters.slice(0, FILE_NAME_RULE.maxLength).join('').trim() || 'evidence'}.${extension}`;
}
