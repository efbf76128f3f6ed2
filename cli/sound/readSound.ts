import {millisecondsInHour} from 'date-fns/constants';
import {FULL_SCALE, SAMPLE_RATE_HZ} from '../../pitch';
import {MAX_LISTENED_MS} from '../../practice/sessions/session';
import {Refusal} from '../refusal';
import type {SoundBlock} from './codecs';
import {decode} from './decode';
import {followLoudestChannel} from './loudestChannel';
import {resample} from './resample';
import {openSoundFile} from './soundFile';

/** Below this a violin's top notes are missing; above it, the header is wrong. */
const RATE_HZ = {min: 8000, max: 768_000};

export type OnProgress = (readMs: number, lengthMs: number | null) => void;

function refuseIfTooLong(ms: number | null): void {
  if (ms !== null && ms > MAX_LISTENED_MS) {
    throw new Refusal(
      `is longer than ${MAX_LISTENED_MS / millisecondsInHour} hours, the most that a session lasts`,
    );
  }
}

function refuseAsUnreadable(error: Error): never {
  throw error instanceof Refusal ? error : new Refusal(`can't be decoded (${error.message})`);
}

/** Leaves out empty blocks, and puts a decoder's failure down to the file. */
async function* soundIn(blocks: AsyncIterable<SoundBlock>): AsyncGenerator<SoundBlock> {
  try {
    for await (const block of blocks) {
      if (block.channelData[0]?.length) {
        yield block;
      }
    }
  } catch (error) {
    refuseAsUnreadable(error as Error);
  }
}

function toSixteenBits(samples: Float32Array): Int16Array {
  // Under tsx an import is a getter, far too slow to call for each sample.
  const fullScale = FULL_SCALE;
  const pcm = new Int16Array(samples.length);
  for (let i = 0; i < samples.length; i++) {
    const rounded = Math.floor(samples[i] * fullScale + 0.5);
    pcm[i] = rounded >= fullScale ? fullScale - 1 : rounded < -fullScale ? -fullScale : rounded;
  }
  return pcm;
}

/** Streams a sound file as the microphone would deliver it: mono, 16 bits, at the engine's rate. */
export async function* readSound(path: string, onProgress: OnProgress): AsyncGenerator<Int16Array> {
  const file = await openSoundFile(path);
  try {
    const {lengthSeconds, blocks} = await decode(file).catch(refuseAsUnreadable);
    const lengthMs = lengthSeconds ? 1000 * lengthSeconds : null;
    refuseIfTooLong(lengthMs);

    // Only the sound itself tells its rate: a header may give half of it, as for HE-AAC.
    const sound = soundIn(blocks);
    let next = await sound.next();
    if (next.done) {
      throw new Refusal('holds no sound');
    }
    const rateHz = next.value.sampleRate;

    async function* mono() {
      const loudestOf = followLoudestChannel(rateHz);
      for (let sampleCount = 0; !next.done; next = await sound.next()) {
        if (next.value.sampleRate !== rateHz) {
          throw new Refusal('changes its sample rate part-way; analyse its parts one by one');
        }
        const samples = toSixteenBits(loudestOf(next.value.channelData));
        sampleCount += samples.length;
        const readMs = (1000 * sampleCount) / rateHz;
        refuseIfTooLong(readMs);
        yield samples;
        onProgress(readMs, lengthMs);
      }
    }

    if (!(rateHz >= RATE_HZ.min && rateHz <= RATE_HZ.max)) {
      throw new Refusal(
        `has a sample rate of ${rateHz} Hz, outside ${RATE_HZ.min} to ${RATE_HZ.max}`,
      );
    }
    yield* rateHz === SAMPLE_RATE_HZ ? mono() : resample(mono(), rateHz);
  } finally {
    await file.close();
  }
}
