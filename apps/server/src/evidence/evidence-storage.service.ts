import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { createDownload } from '../common/download.ts';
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

  downloadFile(evidence: EvidenceEntity): StreamableFile {
    return createDownload(evidence, this.readWholeFile(evidence));
  }

  /** Returns the SHA-256 of the bytes as they are stored now, to compare with the recorded one. */
  hashStoredFile(evidenceId: string): Promise<string> {
    return hashChunks(this.readChunks(evidenceId));
  }

  /** Throws if the file is deleted midway. The client would otherwise wait for the rest of Content-Length. */
  private async *readWholeFile({ id, sizeBytes }: EvidenceEntity): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const chunk of this.readChunks(id)) {
      byteCount += chunk.length;
      yield chunk;
    }
    if (byteCount < sizeBytes) throw new Error(`Evidence ${id} has ${byteCount} of ${sizeBytes} bytes`);
  }

  private async *readChunks(evidenceId: string): AsyncGenerator<Buffer> {
    for (let index = 0; ; index++) {
      const chunk = await this.manager.findOneBy(EvidenceChunkEntity, { evidenceId, index });
      if (!chunk) return;
      yield chunk.bytes;
    }
  }
}
