import type {Speex} from '@echogarden/speex-resampler-wasm/simd';
import {SAMPLE_RATE_HZ} from '../../pitch';

/** Of Speex's 0 to 10, the first with a stop band of 80 dB. Higher ones cost time and move no note. */
const QUALITY = 3;

/** Samples that the resampler is given, or may give back, at one time. */
const BLOCK_SAMPLES = 16_384;
const BLOCK_BYTES = BLOCK_SAMPLES * Int16Array.BYTES_PER_ELEMENT;
const COUNT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

let loading: Promise<Speex> | undefined;

/** Brings mono sound to the engine's rate. A chunk is valid only until the next is asked for. */
export async function* resample(
  chunks: AsyncIterable<Int16Array>,
  fromHz: number,
): AsyncGenerator<Int16Array> {
  loading ??= import('@echogarden/speex-resampler-wasm/simd').then(wasm => wasm.default());
  const speex = await loading;
  const state = speex._speex_resampler_init(1, fromHz, SAMPLE_RATE_HZ, QUALITY, 0);
  const input = speex._malloc(2 * BLOCK_BYTES + 2 * COUNT_BYTES);
  const output = input + BLOCK_BYTES;
  const inputCount = output + BLOCK_BYTES;
  const outputCount = inputCount + COUNT_BYTES;

  function* convert(samples: Int16Array): Generator<Int16Array> {
    const counts = new Uint32Array(speex.HEAPU32.buffer, inputCount, 2);
    for (let from = 0; from < samples.length; from += counts[0]) {
      const block = samples.subarray(from, from + BLOCK_SAMPLES);
      new Int16Array(speex.HEAP16.buffer, input).set(block);
      counts.set([block.length, BLOCK_SAMPLES]);
      speex._speex_resampler_process_int(state, 0, input, inputCount, output, outputCount);
      yield new Int16Array(speex.HEAP16.buffer, output, counts[1]);
    }
  }

  try {
    // Dropping the filter's delay here, and flushing it at the end, keeps every note's time.
    speex._speex_resampler_skip_zeros(state);
    for await (const chunk of chunks) {
      yield* convert(chunk);
    }
    yield* convert(new Int16Array(speex._speex_resampler_get_input_latency(state)));
  } finally {
    speex._free(input);
    speex._speex_resampler_destroy(state);
  }
}
