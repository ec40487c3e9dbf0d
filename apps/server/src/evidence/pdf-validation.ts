import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { ApiException } from '../common/api.exception.ts';

/** The end marker should be the last line, but some producers pad the file or append a web page to it. */
const MAX_TRAILING_BYTES = 128 * 1024;

/** Throws 422 for a PDF that was cut off, which nobody could open once its hash is signed. */
export async function assertCompletePdf(path: string, sizeBytes: number): Promise<void> {
  const tail = await text(createReadStream(path, { start: Math.max(0, sizeBytes - MAX_TRAILING_BYTES) }));
  if (!tail.includes('%%EOF')) {
    throw new ApiException(422, 'damaged_pdf', 'This PDF is incomplete. Download or export it again.');
  }
}
