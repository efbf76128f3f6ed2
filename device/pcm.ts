// A base64 library calls charCodeAt for each letter, which on Hermes takes half as long as the whole
// pitch engine. Hermes's own TextEncoder copies the letters at once, so they can be read in fours.

/* eslint-disable no-bitwise */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'];

/** The 12 bits of each pair of letters, by their two codes. Padding counts as 0. */
const BITS_OF_PAIR = new Uint16Array(1 << 15);
LETTERS.forEach((first, high) =>
  [...LETTERS, '='].forEach((second, low) => {
    BITS_OF_PAIR[first.charCodeAt(0) | (second.charCodeAt(0) << 8)] = (high << 6) | (low % 64);
  }),
);

/** Eight letters hold six bytes, which are three samples. */
const GROUP_LETTERS = 8;
const GROUP_SAMPLES = 3;

/** Reads a chunk of 16-bit little-endian samples, which is also every phone's own byte order. */
export function decodePcm(base64: string): Int16Array {
  const groups = Math.ceil(base64.length / GROUP_LETTERS);
  const letters = new TextEncoder().encode(base64.padEnd(groups * GROUP_LETTERS, '='));
  const words = new Uint32Array(letters.buffer, letters.byteOffset, 2 * groups);
  const samples = new Int16Array(groups * GROUP_SAMPLES);
  const bits = BITS_OF_PAIR;
  for (let from = 0, to = 0, end = words.length; from < end; from += 2, to += GROUP_SAMPLES) {
    const firstWord = words[from];
    const secondWord = words[from + 1];
    const first = (bits[firstWord & 0xffff] << 12) | bits[firstWord >> 16];
    const second = (bits[secondWord & 0xffff] << 12) | bits[secondWord >> 16];
    samples[to] = (first >> 16) | (first & 0xff00);
    samples[to + 1] = (first & 0xff) | ((second >> 8) & 0xff00);
    samples[to + 2] = ((second >> 8) & 0xff) | (second << 8);
  }
  const letterCount = base64.includes('=') ? base64.indexOf('=') : base64.length;
  return samples.subarray(0, Math.floor((letterCount * GROUP_SAMPLES) / GROUP_LETTERS));
}
