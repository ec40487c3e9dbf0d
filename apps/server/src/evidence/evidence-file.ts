import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { win32 } from 'node:path';
import { unescape } from 'node:querystring';
import { EVIDENCE_MIME_TYPES, MAX_EVIDENCE_BYTES, normalizeText } from '@tramo/domain';
import type { Evidence } from '@tramo/domain/schemas';
import { fileTypeFromFile } from 'file-type';
import { ApiException } from '../common/api.exception.ts';
import { hashChunks } from './evidence-storage.service.ts';
import { reencodeImage } from './image-reencoding.ts';
import { erasePdfLocation } from './pdf-location.ts';
import { assertCompletePdf } from './pdf-validation.ts';

export type EvidenceFile = Pick<Evidence, 'fileName' | 'mime' | 'sizeBytes' | 'sha256'>;

const MAX_MEGABYTES = MAX_EVIDENCE_BYTES / 2 ** 20;
/** File systems allow 255 bytes, and the extension and a download's " (1)" are added to the name. */
const MAX_NAME_BYTES = 200;

export function createFileTooLargeError(): ApiException {
  return new ApiException(413, 'file_too_large', `A file can be at most ${MAX_MEGABYTES} MB.`);
}

/** Identifies `upload` by its bytes, removes its location metadata, and describes the result. */
export async function sanitizeUpload({
  path,
  size,
  originalname,
}: Express.Multer.File): Promise<EvidenceFile> {
  if (size === 0) throw new ApiException(422, 'unsupported_file', 'This file is empty.');
  const { mime, extension } = await detectFileType(path);
  if (mime === 'application/pdf') {
    await assertCompletePdf(path, size);
    await erasePdfLocation(path);
  } else {
    await reencodeImage(path);
  }

  const { size: sizeBytes } = await stat(path);
  if (sizeBytes > MAX_EVIDENCE_BYTES) {
    const message = `This image grows past ${MAX_MEGABYTES} MB when its metadata is removed. Attach a smaller one.`;
    throw new ApiException(413, 'file_too_large', message);
  }
  const sha256 = await hashChunks(createReadStream(path));
  return { fileName: buildFileName(originalname, extension), mime, sizeBytes, sha256 };
}

async function detectFileType(path: string): Promise<{ mime: Evidence['mime']; extension: string }> {
  // The detector rejects on some truncated archives, which are as unsupported as unknown bytes.
  const fileType = await fileTypeFromFile(path).catch(() => undefined);
  const mime = EVIDENCE_MIME_TYPES.find((candidate) => candidate === fileType?.mime);
  if (fileType && mime) return { mime, extension: fileType.ext };

  const format = fileType?.ext.toUpperCase() ?? 'unknown';
  const message = `This file’s format is ${format}. Attach a JPEG, PNG or WebP image, or a PDF.`;
  throw new ApiException(422, 'unsupported_file', message);
}

/** Returns a name that is safe to display and to save, with the `extension` of the detected type. */
export function buildFileName(uploadedName: string, extension: string): string {
  // React Native percent-encodes the name in a multipart body. `win32` splits on both separators.
  const baseName = win32.basename(normalizeText(unescape(uploadedName), { isMultiline: false }));
  const name = baseName.replace(/\.[a-z][a-z0-9]{0,4}$/i, '').replace(/^\.+|[<>:"|?*]/g, '');
  const { read: fittingLength } = new TextEncoder().encodeInto(name, new Uint8Array(MAX_NAME_BYTES));
  return `${name.slice(0, fittingLength).trim() || 'evidence'}.${extension}`;
}
