/** Why the microphone stopped by itself. `otherApp` covers a call. `muted` gives only zeros. */
export type Interruption = 'otherApp' | 'revoked' | 'stalled' | 'muted' | 'failed';

export interface MicrophoneHandlers {
  /** Mono 44.1 kHz samples, in order, about 12 ms at a time. */
  onSamples(samples: Int16Array): void;
  onInterrupted(reason: Interruption): void;
}

export interface Microphone {
  close(): void;
}

interface AudioStreamHandlers extends MicrophoneHandlers {
  /** The stream is open, so samples are now due. */
  onOpened(): void;
}

/** A platform's raw stream. It reports nothing before it has returned, bar `onOpened`. */
export type OpenAudioStream = (handlers: AudioStreamHandlers) => Microphone;

/** `undetermined`: a request would show the system's prompt. `denied`: only its settings help. */
export type MicrophoneAccess = 'granted' | 'undetermined' | 'denied';

/** `offered`: the share sheet was shown. Android does not tell what the player did with it. */
export type ShareOutcome = 'offered' | 'copied';

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  dark: boolean;
  locale: string;
  onPick(date: Date): void;
  onCancel(): void;
}
