import type {AudioData, RawOptions} from '@audio/decode-aac';

export type SoundBlock = AudioData;

/** Each holds its own WebAssembly, so only the one that a file needs is loaded. */
const DECODERS = {
  aac: () => import('@audio/decode-aac'),
  aiff: () => import('@audio/decode-aiff'),
  caf: () => import('@audio/decode-caf'),
  flac: () => import('@audio/decode-flac'),
  mp3: () => import('@audio/decode-mp3'),
  opus: () => import('@audio/decode-opus'),
  vorbis: () => import('@audio/decode-vorbis'),
};

export type Codec = keyof typeof DECODERS;

/** With a `header`, the AAC decoder takes one packet a chunk, also of Apple Lossless. */
export async function* decodeChunks(
  codec: Codec,
  chunks: AsyncIterable<Uint8Array>,
  header?: RawOptions,
): AsyncGenerator<SoundBlock> {
  const decoder = await (await DECODERS[codec]()).decoder(header);
  try {
    for await (const chunk of chunks) {
      yield decoder.decode(chunk);
    }
    if ('flush' in decoder) {
      yield decoder.flush();
    }
  } finally {
    decoder.free();
  }
}
