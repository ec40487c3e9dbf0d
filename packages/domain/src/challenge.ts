/**
 * Returns the SEP-53 message that proves control of `publicKey`. The app builds it itself,
 * so that it never signs text chosen by the server.
 */
export function buildChallengeMessage(publicKey: string, nonce: string): string {
  if (!/^[0-9a-f]{64}$/.test(nonce)) {
    throw new RangeError(`nonce must be 64 hexadecimal characters, got ${nonce.length} characters`);
  }
  return `Tramo wallet sign-in\nAccount: ${publicKey}\nNonce: ${nonce}`;
}
