import base64 from 'base64-js';
import { clamp } from './signal.js';

const MAX_INT8 = 127;

/** Returns values as base64 text, each rounded and clamped to one signed byte. */
export function encodeInt8Base64(values) {
  const bytes = values.map((value) => clamp(Math.round(value), -MAX_INT8, MAX_INT8));
  return base64.fromByteArray(new Uint8Array(bytes));
}

export function decodeInt8Base64(text) {
  return Array.from(new Int8Array(base64.toByteArray(text)));
}
