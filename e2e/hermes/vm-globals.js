// What the phone's runtime provides and the standalone Hermes 0.12 does not.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextEncoder, TextDecoder });
Uint8Array.prototype.at = function (index) {
  return this[index < 0 ? this.length + index : index];
};
