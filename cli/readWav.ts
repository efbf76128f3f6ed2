import {
  AudioSampleSink,
  Input,
  UnsupportedInputFormatError,
  WAVE,
  type InputAudioTrack,
} from 'mediabunny';
import {SAMPLE_RATE_HZ} from '../pitch';
import {MAX_LISTENED_MS} from '../practice/session';
import {loudestChannel} from './loudestChannel';
import {Refusal} from './refusal';
import {resample} from './resample';
import {openWavSource} from './wavSource';

const HOUR_MS = 3_600_000;

/** Below this a violin's top notes are missing; above it, the header is wrong. */
const RATE_HZ = {min: 8000, max: 768_000};

/** Reads no more than the header. */
async function openTrack(input: Input) {
  const [track] = await input.getAudioTracks().catch((error: Error) => {
    if (error instanceof Refusal) {
      throw error;
    }
    throw new Refusal(
      error instanceof UnsupportedInputFormatError
        ? 'is not a WAV file'
        : `can't be read as WAV (${error.message})`,
    );
  });
  const rateHz = await track.getSampleRate();
  if (rateHz < RATE_HZ.min || rateHz > RATE_HZ.max) {
    throw new Refusal(
      `has a sample rate of ${rateHz} Hz, outside ${RATE_HZ.min} to ${RATE_HZ.max}`,
    );
  }
  const seconds = await track.getDurationFromMetadata();
  if (!seconds) {
    throw new Refusal('holds no sound');
  }
  if (seconds * 1000 > MAX_LISTENED_MS) {
    throw new Refusal(
      `is longer than ${MAX_LISTENED_MS / HOUR_MS} hours, the most that a session lasts`,
    );
  }
  return {track, rateHz, channelCount: await track.getNumberOfChannels()};
}

async function* decode(track: InputAudioTrack): AsyncGenerator<Int16Array> {
  for await (const block of new AudioSampleSink(track).samples()) {
    const interleaved = new Int16Array(block.numberOfFrames * block.numberOfChannels);
    block.copyTo(interleaved, {planeIndex: 0, format: 's16'});
    block.close();
    yield interleaved;
  }
}

/** Streams a WAV file as the microphone would deliver it: mono, 16 bits, at the engine's rate. */
export async function* readWav(path: string): AsyncGenerator<Int16Array> {
  const input = new Input({source: await openWavSource(path), formats: [WAVE]});
  try {
    const {track, rateHz, channelCount} = await openTrack(input);
    const mono =
      channelCount === 1 ? decode(track) : loudestChannel(decode(track), channelCount, rateHz);
    yield* rateHz === SAMPLE_RATE_HZ ? mono : resample(mono, rateHz);
  } finally {
    input.dispose();
  }
}
