declare module 'audio-type' {
  export default function audioType(start: Uint8Array): string | undefined;
}
