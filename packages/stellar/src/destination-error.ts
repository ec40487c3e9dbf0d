export type DestinationErrorCode =
  | 'empty'
  | 'secret_key'
  | 'unsupported_type'
  | 'checksum'
  | 'wrong_network'
  | 'malformed'
  | 'invalid_request';

/** `message` is written for the user and never quotes the input, which may be a secret. */
export class DestinationError extends Error {
  override readonly name = 'DestinationError';
  readonly code: DestinationErrorCode;

  constructor(code: DestinationErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
