// Lays WAV files out byte by byte, since no encoder writes the odd ones that recorders do.
import {Buffer} from 'node:buffer';

interface WavLayout {
  rateHz?: number;
  bits?: number;
  float?: boolean;
  extensible?: boolean;
  /** Whole chunks, placed before and after the sound. */
  before?: Buffer[];
  after?: Buffer[];
  /** What a recorder that never learnt the length left in both size fields. */
  claimedSize?: number;
}

/** Little-endian numbers, each with its size in bytes. */
const fields = (...values: [bytes: number, value: number][]): Buffer =>
  Buffer.concat(
    values.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );

export const chunk = (id: string, body: Buffer, size = body.length): Buffer =>
  Buffer.concat([Buffer.from(id), fields([4, size]), body, Buffer.alloc(body.length % 2)]);

const SUBFORMAT_GUID_END = Buffer.from('000000001000800000aa00389b71', 'hex');

function formatChunk(channelCount: number, {rateHz, bits, float, extensible}: WavLayout): Buffer {
  const tag = float ? 3 : 1;
  const frameBytes = (channelCount * bits) / 8;
  const basics = fields(
    [2, extensible ? 0xfffe : tag],
    [2, channelCount],
    [4, rateHz],
    [4, rateHz * frameBytes],
    [2, frameBytes],
    [2, bits],
  );
  const extension = [fields([2, 22], [2, bits], [4, 0], [2, tag]), SUBFORMAT_GUID_END];
  return chunk('fmt ', Buffer.concat([basics, ...(extensible ? extension : [])]));
}

function encode(channels: Float32Array[], {bits, float}: WavLayout): Buffer {
  const bytes = bits / 8;
  const data = Buffer.alloc(channels.length * channels[0].length * bytes);
  const {round} = Math;
  channels.forEach((samples, channel) =>
    samples.forEach((sample, frame) => {
      const at = (frame * channels.length + channel) * bytes;
      if (float) {
        data[bits === 32 ? 'writeFloatLE' : 'writeDoubleLE'](sample, at);
      } else if (bits === 8) {
        data[at] = round(128 + 127 * sample);
      } else {
        data.writeIntLE(round(sample * (2 ** (bits - 1) - 1)), at, bytes);
      }
    }),
  );
  return data;
}

export function wavFile(channels: Float32Array[], options: WavLayout = {}): Buffer {
  const layout = {rateHz: 44_100, bits: 16, before: [], after: [], ...options};
  const body = Buffer.concat([
    Buffer.from('WAVE'),
    formatChunk(channels.length, layout),
    ...layout.before,
    chunk('data', encode(channels, layout), layout.claimedSize),
    ...layout.after,
  ]);
  return chunk('RIFF', body, layout.claimedSize);
}

/** Turns a streamed 16-bit mono file into the form that recorders use beyond 4 GB. */
export function rf64File(streamed: Buffer, sampleCount: number): Buffer {
  const sizes = Buffer.alloc(28);
  [streamed.length + 28, 2 * sampleCount, sampleCount].forEach((size, i) =>
    sizes.writeUInt32LE(size, 8 * i),
  );
  const [start, rest] = [streamed.subarray(4, 12), streamed.subarray(12)];
  return Buffer.concat([Buffer.from('RF64'), start, chunk('ds64', sizes), rest]);
}
