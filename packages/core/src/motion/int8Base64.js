import base64 from 'base64-js';

/** Returns values from -127 to 127 as base64 text, each rounded to one signed byte. */
export function encodeInt8Base64(values) {
  return base64.fromByteArray(new Uint8Array(values.map(Math.round)));
}

export function decodeInt8Base64(text) {
  return Array.from(new Int8Array(base64.toByteArray(text)));
}
