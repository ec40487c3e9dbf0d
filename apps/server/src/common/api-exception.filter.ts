import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import { InputError } from '@tramo/domain';
import type { ErrorBody } from '@tramo/domain/schemas';
import type { Response } from 'express';
import { z } from 'zod';
import { RpcError } from '../stellar/rpc-client.ts';
import { ApiException } from './api.exception.ts';

type ErrorText = Pick<ErrorBody, 'code' | 'message'>;

const BAD_REQUEST: ErrorText = {
  code: 'bad_request',
  message: 'The request’s JSON body or URL is malformed.',
};
const ERROR_TEXT_BY_STATUS: Record<number, ErrorText> = {
  404: { code: 'not_found', message: 'There is nothing at this address.' },
  413: { code: 'too_large', message: 'That is too large to send.' },
  429: { code: 'rate_limited', message: 'Too many requests. Wait a minute and try again.' },
  500: { code: 'internal_error', message: 'Something went wrong on our side. Try again in a moment.' },
  503: {
    code: 'network_unavailable',
    message: 'The payment network can’t be reached. Try again in a moment.',
  },
};

/** The shape of the errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), expose: z.literal(true) });

const logger = new Logger('Request');

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    sendError(exception, host.switchToHttp().getResponse());
  }
}

/** Gives every error the same response shape. Only an ApiException's own message reaches the client. */
export function sendError(exception: unknown, response: Response): void {
  const body = toErrorBody(exception);
  if (body.statusCode === 500) logger.error('Request failed', exception);

  // A streamed response that fails midway must not look complete.
  if (response.headersSent) response.destroy();
  else response.status(body.statusCode).type('json').json(body);
}

function toErrorBody(exception: unknown): ErrorBody {
  if (exception instanceof ApiException) {
    const { code, message, fields } = exception;
    return { statusCode: exception.getStatus(), code, message, fields };
  }
  if (exception instanceof InputError)
    return { statusCode: 422, code: 'validation_failed', message: exception.message };
  const statusCode = getStatusCode(exception);
  return { statusCode, ...(ERROR_TEXT_BY_STATUS[statusCode] ?? BAD_REQUEST) };
}

function getStatusCode(exception: unknown): number {
  if (exception instanceof RpcError) return 503;
  if (exception instanceof HttpException) return Math.min(exception.getStatus(), 500);
  return clientErrorSchema.safeParse(exception).data?.status ?? 500;
}
