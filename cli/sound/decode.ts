import {
  FLAC,
  Logging,
  LogLevel,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
  type InputFormat,
} from 'mediabunny';
import {Refusal} from '../refusal';
import {FORMAT_NAMES} from '../words';
import {decodeChunks, type Codec} from './codecs';
import {decodeTrack} from './decodeTrack';
import type {SoundFile} from './soundFile';

// Its warnings are about codecs that it is not asked to decode.
Logging.level = LogLevel.Silent;

interface Format {
  /** Where Mediabunny may find the track, which tells the length. */
  containers: InputFormat[];
  /** The decoder that takes the file as it is. */
  codec?: Codec;
}

/** By the names that audio-type gives. */
const FORMATS: Partial<Record<string, Format>> = {
  wav: {containers: [WAVE]},
  m4a: {containers: [MP4, QTFF]},
  webm: {containers: [WEBM]},
  mp3: {containers: [MP3], codec: 'mp3'},
  flac: {containers: [FLAC, OGG], codec: 'flac'},
  oga: {containers: [OGG], codec: 'vorbis'},
  opus: {containers: [OGG], codec: 'opus'},
  aiff: {containers: [], codec: 'aiff'},
  aac: {containers: [], codec: 'aac'},
  caf: {containers: [], codec: 'caf'},
};

function blocksOf(file: SoundFile, {codec}: Format, track: InputAudioTrack | null) {
  // Given arbitrary chunks, the FLAC decoder loses each frame whose header two of them share.
  if (track && (!codec || codec === 'flac')) {
    return decodeTrack(file, track);
  }
  if (!codec) {
    throw new Refusal('has no sound track');
  }
  return decodeChunks(codec, file.stream());
}

/** Decodes nothing until `blocks` are asked for. Not every format tells its length. */
export async function decode(file: SoundFile) {
  const format = FORMATS[file.format ?? ''];
  if (!format) {
    throw new Refusal(`is not a ${FORMAT_NAMES} file`);
  }
  const track = format.containers.length ? await file.trackIn(format.containers) : null;
  // An MP3's header may only guess at its length, and be out by several times.
  const stated = format.codec === 'mp3' ? null : await track?.getDurationFromMetadata();
  return {
    lengthSeconds: stated ?? (await track?.computeDuration()),
    blocks: blocksOf(file, format, track),
  };
}
