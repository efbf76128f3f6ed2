import {toByteArray} from 'base64-js';

/** Reads a chunk of 16-bit little-endian samples, which is also every phone's own byte order. */
export function decodePcm(base64: string): Int16Array {
  const bytes = toByteArray(base64);
  return new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / Int16Array.BYTES_PER_ELEMENT));
}
