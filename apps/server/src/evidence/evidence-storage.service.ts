import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { Injectable, StreamableFile } from '@nestjs/common';
import { create as createContentDisposition } from 'content-disposition';
import { EntityManager } from 'typeorm';
import { EvidenceChunkEntity } from './evidence-chunk.entity.ts';
import type { EvidenceEntity } from './evidence.entity.ts';

const CHUNK_BYTES = 256 * 1024;

export async function hashChunks(chunks: AsyncIterable<Buffer>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

/** Reads and writes the bytes of evidence files. Callers check access. */
@Injectable()
export class EvidenceStorageService {
  constructor(private readonly manager: EntityManager) {}

  async storeFile(transaction: EntityManager, evidenceId: string, path: string): Promise<void> {
    let index = 0;
    for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      await transaction.insert(EvidenceChunkEntity, { evidenceId, index: index++, bytes });
    }
  }

  /** Always an attachment, so that a browser never runs a PDF's scripts on the API's origin. */
  createDownload(evidence: EvidenceEntity): StreamableFile {
    return new StreamableFile(Readable.from(this.readChunks(evidence.id), { objectMode: false }), {
      type: evidence.mime,
      length: evidence.sizeBytes,
      disposition: createContentDisposition(evidence.fileName),
    });
  }

  /** Returns the SHA-256 of the bytes as they are stored now, to compare with the recorded one. */
  hashStoredFile(evidenceId: string): Promise<string> {
    return hashChunks(this.readChunks(evidenceId));
  }

  private async *readChunks(evidenceId: string): AsyncGenerator<Buffer> {
    for (let index = 0; ; index++) {
      const chunk = await this.manager.findOneBy(EvidenceChunkEntity, { evidenceId, index });
      if (!chunk) return;
      yield chunk.bytes;
    }
  }
}
