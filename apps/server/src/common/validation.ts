import { type ArgumentMetadata, Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { ApiException } from './api.exception.ts';

const MAX_REPORTED_ISSUES = 50;

/** `fields` maps field paths to messages. The first message is also the error's own. */
export function createValidationError(fields: Record<string, string>): ApiException {
  const [message = 'Check what you entered.'] = Object.values(fields);
  return new ApiException(422, 'validation_failed', message, fields);
}

/** A zod error map that adds the field's path to zod's default messages. A schema's own message wins. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.join('.') || 'Request';
  return issue.input === undefined ? `${field} is required.` : `${field}: ${z.config().localeError?.(issue)}`;
}

/** Validates every parameter that declares a `schema`, and refuses with 422 and one message per field. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        const fields: Record<string, string> = {};
        for (const { path = [], message } of issues.slice(0, MAX_REPORTED_ISSUES)) {
          fields[path.join('.')] ??= message;
        }
        return createValidationError(fields);
      },
    });
  }

  override transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    // The JSON parser leaves the body undefined for every other content type.
    if (metadata.type === 'body' && value === undefined) {
      const message = 'Send a JSON body, with the header Content-Type: application/json.';
      throw new ApiException(415, 'json_required', message);
    }
    return super.transform(value, metadata);
  }
}

/** A path parameter that must be a UUID. */
export function IdParam(): ParameterDecorator {
  return Param('id', { schema: z.guid('This link is not valid.').toLowerCase() });
}
