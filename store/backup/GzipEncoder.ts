/* eslint-disable no-bitwise */
import {range} from 'd3-array';

// Gzip (RFC 1952) as one deflate block (RFC 1951) of literals, under a Huffman code that is chosen
// beforehand for rows of numbers. Measured numbers hardly repeat, so zlib packs them little better,
// and on Hermes it takes several times as long.

const END_OF_BLOCK = 256;

/** Deflate, with no flags, no time and no named system. */
const GZIP_HEADER = [0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255];

const COMMON_LENGTHS = [
  [/,/, 3],
  [/\d/, 4],
  [/[[\]-]/, 5],
  [/\./, 6],
  [/[a-zA-Z":]/, 9],
] as const;

/** So many of the other symbols take 12 bits, and the rest 13. That uses up every code, as deflate demands. */
const TWELVE_BIT_COUNT = 100;

/** Huffman codes alone are sent with their highest bit first. */
const reversed = (code: number, length: number) =>
  range(length).reduce((bits, place) => (bits << 1) | ((code >> place) & 1), 0);

/** The canonical code of RFC 1951, section 3.2.2. */
function huffmanCode() {
  let rareCount = 0;
  const lengths = range(END_OF_BLOCK + 1).map(
    (symbol): number =>
      COMMON_LENGTHS.find(([kind]) => kind.test(String.fromCharCode(symbol)))?.[1] ??
      (rareCount++ < TWELVE_BIT_COUNT ? 12 : 13),
  );
  const codes = lengths.map(() => 0);
  for (let length = 1, code = 0; length <= 13; length++, code <<= 1) {
    for (let symbol = 0; symbol < lengths.length; symbol++) {
      if (lengths[symbol] === length) {
        codes[symbol] = reversed(code++, length);
      }
    }
  }
  return {lengths, codes};
}

const CRC32_POLYNOMIAL = 0xedb88320;

const crcTable = () =>
  range(256).map(byte => range(8).reduce(crc => (crc >>> 1) ^ (crc & 1 && CRC32_POLYNOMIAL), byte));

export class GzipEncoder {
  /** How many bytes wait to be taken. */
  length = 0;

  private readonly code = huffmanCode();
  private readonly crcTable = crcTable();
  private readonly output: Uint8Array<ArrayBuffer>;
  private bits = 0;
  private bitCount = 0;
  private crc = -1;
  private inputLength = 0;

  /** No more than `mostInputBytes` may be pushed between two takes. */
  constructor(mostInputBytes: number) {
    this.output = new Uint8Array(2 * mostInputBytes + 256);
    GZIP_HEADER.forEach(byte => this.put(byte, 8));
    // The last block, with a code of its own: 257 symbols, one distance, and 19 length codes.
    this.put(1, 1);
    this.put(2, 2);
    this.put(0, 10);
    this.put(15, 4);
    // The three codes for runs are unused, so each length is spelled in four bits.
    range(19).forEach(place => this.put(place < 3 ? 0 : 4, 3));
    [...this.code.lengths, 1].forEach(length => this.put(reversed(length, 4), 4));
  }

  /** Runs for every byte of a backup, so it calls nothing. */
  push(input: Uint8Array): void {
    const {output, crcTable: table} = this;
    const {codes, lengths} = this.code;
    let {bits, bitCount, crc, length} = this;
    for (let at = 0, end = input.length; at < end; at++) {
      const byte = input[at];
      crc = table[(crc ^ byte) & 255] ^ (crc >>> 8);
      bits |= codes[byte] << bitCount;
      for (bitCount += lengths[byte]; bitCount >= 8; bitCount -= 8) {
        output[length++] = bits;
        bits >>= 8;
      }
    }
    Object.assign(this, {bits, bitCount, crc, length});
    this.inputLength += input.length;
  }

  finish(): void {
    this.put(this.code.codes[END_OF_BLOCK], this.code.lengths[END_OF_BLOCK]);
    this.put(0, (8 - this.bitCount) % 8);
    for (const word of [~this.crc, this.inputLength]) {
      this.put(word & 0xffff, 16);
      this.put(word >>> 16, 16);
    }
  }

  take(): Uint8Array<ArrayBuffer> {
    const bytes = this.output.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  private put(value: number, bitCount: number) {
    this.bits |= value << this.bitCount;
    for (this.bitCount += bitCount; this.bitCount >= 8; this.bitCount -= 8) {
      this.output[this.length++] = this.bits;
      this.bits >>= 8;
    }
  }
}
