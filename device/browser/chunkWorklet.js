/* global AudioWorkletProcessor, registerProcessor */

/** Runs on the audio thread. Its messages queue while the page is busy, so no sample is lost. */
class Chunker extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.chunk = new Int16Array(processorOptions.chunkSamples);
    this.fullScale = processorOptions.fullScale;
    this.filled = 0;
  }

  process([[samples = []]]) {
    const {fullScale} = this;
    for (let index = 0; index < samples.length; index++) {
      const scaled = Math.round(samples[index] * fullScale);
      this.chunk[this.filled++] = Math.max(-fullScale, Math.min(fullScale - 1, scaled));
      if (this.filled === this.chunk.length) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('chunker', Chunker);
