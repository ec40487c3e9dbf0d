export const INVALID_REQUEST = -32600;
export const METHOD_NOT_FOUND = -32601;
export const INVALID_PARAMS = -32602;
export const INTERNAL_ERROR = -32603;

export class RpcError extends Error {
  constructor(
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the result of `decode`, and reports its failure as invalid parameters. */
export function decodeParameter<T>(decode: () => T, message: string): T {
  try {
    return decode();
  } catch {
    throw new RpcError(INVALID_PARAMS, message);
  }
}
