import type {AudioData} from '@audio/decode';
import {
  AudioSampleSink,
  EncodedPacketSink,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  type InputAudioTrack,
  type InputFormat,
} from 'mediabunny';
import {Refusal} from '../refusal';
import {FORMAT_NAMES} from '../words';
import type {SoundFile} from './soundFile';

// Its warnings are about codecs that it is not asked to decode.
Logging.level = LogLevel.Silent;

/** Each format that is read, and the containers in which Mediabunny may find its track. */
const CONTAINERS = {
  wav: [WAVE],
  m4a: [MP4, QTFF],
  mp3: [MP3],
  flac: [FLAC, OGG],
  oga: [OGG],
  opus: [OGG],
  aiff: [],
  aac: [],
  caf: [],
  webm: [],
} satisfies Record<string, InputFormat[]>;

type Format = keyof typeof CONTAINERS;
const isRead = (format = ''): format is Format => format in CONTAINERS;

const CHUNK_BYTES = 65_536;

async function* pcmBlocks(track: InputAudioTrack): AsyncGenerator<AudioData> {
  for await (const block of new AudioSampleSink(track).samples()) {
    const channelData = Array.from({length: block.numberOfChannels}, (_, planeIndex) => {
      const samples = new Float32Array(block.numberOfFrames);
      block.copyTo(samples, {planeIndex, format: 'f32-planar'});
      return samples;
    });
    block.close();
    yield {channelData, sampleRate: block.sampleRate};
  }
}

/** The codec's own header, then each packet of sound. */
async function* packetsOf(track: InputAudioTrack): AsyncGenerator<Uint8Array, void> {
  yield (await track.getDecoderConfig())?.description as Uint8Array;
  for await (const {data} of new EncodedPacketSink(track).packets()) {
    yield data;
  }
}

async function* aacBlocks(track: InputAudioTrack): AsyncGenerator<AudioData> {
  const {decoder} = await import('@audio/decode-aac');
  const packets = packetsOf(track);
  const aac = await decoder({asc: (await packets.next()).value as Uint8Array});
  try {
    for await (const packet of packets) {
      yield aac.decode(packet);
    }
  } finally {
    aac.free();
  }
}

async function* blocksOf(file: SoundFile, format: Format, track: InputAudioTrack | null) {
  if (track && format === 'wav') {
    return yield* pcmBlocks(track);
  }
  const codec = await track?.getCodec();
  // A phone writes the index of a memo or a film last. Given the file, the decoder would hold all
  // of it until then, and answer with gigabytes of sound at once.
  if (track && codec === 'aac') {
    return yield* aacBlocks(track);
  }
  const {decodeChunked} = await import('@audio/decode');
  // Given arbitrary chunks, it loses each FLAC frame whose header two of them share.
  if (track && codec === 'flac') {
    return yield* decodeChunked(packetsOf(track), 'flac');
  }
  // Apple Lossless has no packets here. In chunks, the wait for its index takes quadratic time.
  yield* decodeChunked(file.stream(format === 'm4a' ? file.size : CHUNK_BYTES), format);
}

/** Decodes nothing until `blocks` are asked for. Not every format tells its length. */
export async function decode(file: SoundFile) {
  const {format, source} = file;
  if (!isRead(format)) {
    throw new Refusal(`is not a ${FORMAT_NAMES} file`);
  }
  const formats: InputFormat[] = CONTAINERS[format];
  const track = formats.length ? await new Input({source, formats}).getPrimaryAudioTrack() : null;
  // An MP3's header may only guess at its length, and be out by several times.
  const stated = format === 'mp3' ? null : await track?.getDurationFromMetadata();
  return {
    lengthSeconds: stated ?? (await track?.computeDuration()),
    blocks: blocksOf(file, format, track),
  };
}
