import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { create as createContentDisposition } from 'content-disposition';
import type { Response } from 'express';
import { sendError } from './api-exception.filter.ts';

interface DownloadedFile {
  fileName: string;
  mime: string;
  sizeBytes?: number;
}

/**
 * Streams `chunks` as fast as the client reads them. Always an attachment, so that a browser never
 * runs a PDF's scripts on the API's origin.
 */
export function createDownload(file: DownloadedFile, chunks: AsyncIterable<Buffer | string>): StreamableFile {
  return new StreamableFile(Readable.from(chunks, { objectMode: false }), {
    type: file.mime,
    length: file.sizeBytes,
    disposition: createContentDisposition(file.fileName),
  }).setErrorHandler((error, response) => sendError(error, response as Response));
}
