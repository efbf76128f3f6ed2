declare module '@echogarden/speex-resampler-wasm/simd' {
  type Pointer = number;

  /** The calls of SpeexDSP's speex_resampler.h that are used here. */
  export interface Speex {
    HEAP16: Int16Array;
    HEAPU32: Uint32Array;
    _malloc(bytes: number): Pointer;
    _free(pointer: Pointer): void;
    _speex_resampler_init(
      channels: number,
      fromHz: number,
      toHz: number,
      quality: number,
      error: Pointer,
    ): Pointer;
    _speex_resampler_skip_zeros(state: Pointer): number;
    _speex_resampler_get_input_latency(state: Pointer): number;
    _speex_resampler_process_int(
      state: Pointer,
      channel: number,
      input: Pointer,
      inputCount: Pointer,
      output: Pointer,
      outputCount: Pointer,
    ): number;
    _speex_resampler_destroy(state: Pointer): void;
  }

  export default function loadSpeex(): Promise<Speex>;
}
