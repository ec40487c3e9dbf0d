import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import {
  type CallHandler,
  type ExecutionContext,
  HttpException,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_EVIDENCE_BYTES } from '@tramo/domain';
import { finalize, type Observable } from 'rxjs';
import { getRequest } from '../auth/access.decorator.ts';
import { ApiException } from '../common/api.exception.ts';
import { createFileTooLargeError } from './evidence-file.ts';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const DiskFileInterceptor = FileInterceptor('file', {
  dest: tmpdir(),
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_EVIDENCE_BYTES, files: 1, fields: 0 },
});

/** Streams the `file` part to a temporary file, and deletes that file when the handler ends. */
@Injectable()
export class EvidenceUploadInterceptor extends DiskFileInterceptor {
  override async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = getRequest(context);
    // Multer answers only after the whole body, so a declared excess is refused before it starts.
    if (Number(request.headers['content-length']) > MAX_EVIDENCE_BYTES + MULTIPART_OVERHEAD_BYTES)
      throw createFileTooLargeError();
    try {
      const result = await super.intercept(context, next);
      return result.pipe(finalize(() => request.file && rm(request.file.path, { force: true })));
    } catch (error) {
      if (error instanceof PayloadTooLargeException) throw createFileTooLargeError();
      // A phone that loses its connection mid-upload is not a server fault.
      if (!(error instanceof HttpException) && !request.readableAborted) throw error;
      const message = 'Send a complete multipart/form-data body with one part, named “file”.';
      throw new ApiException(400, 'bad_request', message);
    }
  }
}
