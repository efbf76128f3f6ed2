/** Each byte becomes an argument, and so takes a place on the stack. */
const BYTES_A_CALL = 16 * 1024;

/** A character for each byte. Hermes has no `TextDecoder`. */
export function latin1Of(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_A_CALL) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_A_CALL));
  }
  return text;
}
