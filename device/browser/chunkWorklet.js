/* global AudioWorkletProcessor, registerProcessor */

const FULL_SCALE = 32768;

/** Runs on the audio thread. Its messages queue while the page is busy, so no sample is lost. */
class Chunker extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.chunk = new Int16Array(processorOptions.chunkSamples);
    this.filled = 0;
  }

  process([[samples = []]]) {
    for (let index = 0; index < samples.length; index++) {
      const scaled = Math.round(samples[index] * FULL_SCALE);
      this.chunk[this.filled++] = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, scaled));
      if (this.filled === this.chunk.length) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('chunker', Chunker);
