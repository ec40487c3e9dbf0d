import { isAxiosError } from 'axios';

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
  if (!response) return new ApiError(null, { code: 'unreachable', message: UNREACHABLE_MESSAGE });
  // A proxy in front of the server answers with a body of its own.
  const { code, message, fields } = response.data ?? {};
  if (code && message) return new ApiError(response.status, { code, message, fields });
  return new ApiError(response.status, { code: 'unexpected_response', message: UNEXPECTED_MESSAGE });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
