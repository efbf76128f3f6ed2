/** A channel's loudness is remembered for about this long. */
const MEMORY_SECONDS = 10;

/** Each change of channel is a jump in the wave, so another must be 6 dB louder to take over. */
const TAKEOVER_ENERGY_RATIO = 4;

/**
 * Makes interleaved channels mono by following the loudest. Their average would be too faint
 * beside a silent channel, and would cancel where two microphones are out of phase.
 */
export async function* loudestChannel(
  chunks: AsyncIterable<Int16Array>,
  channelCount: number,
  rateHz: number,
): AsyncGenerator<Int16Array> {
  const energies = new Float64Array(channelCount);
  let chosen = 0;
  for await (const interleaved of chunks) {
    const remembered = Math.exp(-interleaved.length / channelCount / rateHz / MEMORY_SECONDS);
    for (let channel = 0; channel < channelCount; channel++) {
      energies[channel] =
        remembered * energies[channel] + energyOf(interleaved, channel, channelCount);
    }
    const loudest = energies.indexOf(Math.max(...energies));
    if (energies[loudest] > TAKEOVER_ENERGY_RATIO * energies[chosen]) {
      chosen = loudest;
    }
    yield samplesOf(interleaved, chosen, channelCount);
  }
}

function energyOf(interleaved: Int16Array, channel: number, channelCount: number): number {
  let energy = 0;
  for (let i = channel; i < interleaved.length; i += channelCount) {
    energy += interleaved[i] * interleaved[i];
  }
  return energy;
}

function samplesOf(interleaved: Int16Array, channel: number, channelCount: number): Int16Array {
  const samples = new Int16Array(interleaved.length / channelCount);
  for (let i = 0; i < samples.length; i++) {
    samples[i] = interleaved[i * channelCount + channel];
  }
  return samples;
}
