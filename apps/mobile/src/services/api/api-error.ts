import { isAxiosError } from 'axios';

/** The code of a request that got no response, or a response from something other than the server. */
export const UNREACHABLE_CODE = 'unreachable';
const UNREACHABLE_MESSAGE = 'We can’t reach Tramo right now. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** A failed request. `message` is written for the user. */
export class ApiError extends Error {
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** The result has no `cause`, because an axios error holds the session token in its request headers. */
export function createApiError(error: unknown): ApiError {
  const response = isAxiosError<Partial<ErrorBody> | null>(error) ? error.response : undefined;
  const status = response?.status ?? null;
  const { code, message, fields } = response?.data ?? {};
  if (code && message) return new ApiError(status, { code, message, fields });
  // A response without the server's error body came from a proxy or a captive portal.
  return new ApiError(status, { code: UNREACHABLE_CODE, message: UNREACHABLE_MESSAGE });
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** Returns a message for the user, preferring the server's message about `fieldName`. */
export function getErrorMessage(error: unknown, fieldName = ''): string {
  return error instanceof ApiError ? (error.fields[fieldName] ?? error.message) : UNEXPECTED_MESSAGE;
}
