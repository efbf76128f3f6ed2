/** A channel's loudness is remembered for about this long. */
const MEMORY_SECONDS = 10;

/** Each change of channel is a jump in the wave, so another must be 6 dB louder to take over. */
const TAKEOVER_ENERGY_RATIO = 4;

function energyOf(samples: Float32Array): number {
  let energy = 0;
  for (let i = 0; i < samples.length; i++) {
    energy += samples[i] * samples[i];
  }
  // One bad sample of a float file must not settle the choice for good.
  return Number.isFinite(energy) ? energy : 0;
}

/**
 * Makes sound mono, block by block, by following the loudest channel. Their average would be too
 * faint beside a silent channel, and would cancel where two microphones are out of phase.
 */
export function followLoudestChannel(rateHz: number) {
  let energies: number[] = [];
  let chosen = 0;
  return (channels: Float32Array[]): Float32Array => {
    if (channels.length === 1) {
      return channels[0];
    }
    const remembered = Math.exp(-channels[0].length / rateHz / MEMORY_SECONDS);
    energies = channels.map((samples, i) => remembered * (energies[i] ?? 0) + energyOf(samples));
    const loudest = energies.indexOf(Math.max(...energies));
    if (chosen >= channels.length || energies[loudest] > TAKEOVER_ENERGY_RATIO * energies[chosen]) {
      chosen = loudest;
    }
    return channels[chosen];
  };
}
