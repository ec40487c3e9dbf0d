import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { ApiException } from './api.exception.ts';

const MAX_REPORTED_ISSUES = 50;

/** `fields` maps field paths to messages. The first message is also the error's own. */
export function createValidationError(fields: Record<string, string>): ApiException {
  const [message = 'Check what you entered.'] = Object.values(fields);
  return new ApiException(422, 'validation_failed', message, fields);
}

/** Validates every parameter that declares a `schema`, and refuses with 422 and one message per field. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const fields: Record<string, string> = {};
      for (const { path = [], message } of issues.slice(0, MAX_REPORTED_ISSUES)) {
        fields[path.join('.')] ??= message;
      }
      return createValidationError(fields);
    },
  });
}

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: z.guid('This link is not valid.').toLowerCase() });
}
