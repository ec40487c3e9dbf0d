import { HttpException } from '@nestjs/common';

export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 503;

/** An expected refusal. Clients branch on `code` and display `message` and `fields` unchanged. */
export class ApiException extends HttpException {
  constructor(
    statusCode: ErrorStatus,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message, statusCode);
  }
}
