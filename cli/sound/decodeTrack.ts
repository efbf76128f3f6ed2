import {
  AudioSampleSink,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  NullTarget,
  OggOutputFormat,
  Output,
  PCM_AUDIO_CODECS,
  type InputAudioTrack,
} from 'mediabunny';
import {Refusal} from '../refusal';
import {decodeChunks, type SoundBlock} from './codecs';
import {CONVERT_FIRST, type SoundFile} from './soundFile';

/** The size, name and version of the MP4 box that holds Apple Lossless's "magic cookie". */
const ALAC_BOX = Buffer.from('\0\0\0\x24alac\0\0\0\0', 'latin1');
const ALAC_COOKIE_BYTES = 24;

async function* pcmBlocks(track: InputAudioTrack): AsyncGenerator<SoundBlock> {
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

async function* packetsOf(track: InputAudioTrack, ...first: Uint8Array[]) {
  yield* first;
  for await (const {data} of new EncodedPacketSink(track).packets()) {
    yield data;
  }
}

/** The Opus and Vorbis decoders take their packets only in Ogg pages. */
async function* oggPagesOf(track: InputAudioTrack, codec: 'opus' | 'vorbis') {
  const pages: Uint8Array[] = [];
  const format = new OggOutputFormat({onPage: page => pages.push(page.slice())});
  const output = new Output({format, target: new NullTarget()});
  const source = new EncodedAudioPacketSource(codec);
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    // Ogg counts samples itself, and refuses the negative time of an encoder's lead-in.
    await source.add(packet.clone({timestamp: 0}), {decoderConfig});
    yield* pages.splice(0);
  }
  await output.finalize();
  yield* pages;
}

/** An MP3 packet does not tell its decoder what lies before time zero. */
async function* withoutLeadIn(blocks: AsyncIterable<SoundBlock>, track: InputAudioTrack) {
  let seconds = await track.getFirstTimestamp();
  for await (const {channelData, sampleRate} of blocks) {
    const early = Math.max(0, Math.round(-seconds * sampleRate));
    seconds += channelData.length && channelData[0].length / sampleRate;
    yield {channelData: channelData.map(samples => samples.subarray(early)), sampleRate};
  }
}

/**
 * Packet by packet. A phone writes the index of a memo or a film last, so a decoder that was given
 * the file would hold all of it until then, and answer with gigabytes of sound at once.
 */
export async function* decodeTrack(file: SoundFile, track: InputAudioTrack) {
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  const header = (await track.getDecoderConfig())?.description as Uint8Array;
  switch (codec) {
    case 'aac':
      return yield* decodeChunks('aac', packetsOf(track), {asc: header});
    case 'alac': {
      // Mediabunny finds these packets, but not their header.
      const alac = await file.bytesAfter(ALAC_BOX, ALAC_COOKIE_BYTES);
      if (!alac) {
        throw new Refusal('has a damaged Apple Lossless header');
      }
      return yield* decodeChunks('aac', packetsOf(track), {alac});
    }
    case 'flac':
      return yield* decodeChunks(codec, packetsOf(track, header));
    case 'mp3':
      return yield* withoutLeadIn(decodeChunks(codec, packetsOf(track)), track);
    case 'opus':
    case 'vorbis':
      return yield* decodeChunks(codec, oggPagesOf(track, codec));
  }
  if (!PCM_AUDIO_CODECS.some(pcm => pcm === codec)) {
    throw new Refusal(`has ${codec.toUpperCase()} sound; ${CONVERT_FIRST}`);
  }
  yield* pcmBlocks(track);
}
