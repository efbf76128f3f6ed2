/**
 * Stands in for the pitch engine where a test needs hours of playing or thousands of sessions.
 * Import it before anything that imports the store.
 */
const mockScript = {cents: [], soundingCents: null};

jest.mock('../../pitch/listener', () => ({
  createListener: ({onNote}) => {
    let startMs = 0;
    const noteAt = cents => ({startMs, durationMs: 100, midi: 69, cents, confidence: 0.97});
    const unfinished = () =>
      mockScript.soundingCents === null ? [] : [noteAt(mockScript.soundingCents)];
    return {
      push(samples) {
        mockScript.cents
          .splice(0)
          .map(noteAt)
          .forEach(note => onNote(note));
        startMs += Math.round(samples.length / 44.1);
      },
      unfinished,
      finish() {
        unfinished().forEach(note => onNote(note));
        mockScript.soundingCents = null;
      },
    };
  },
}));

beforeEach(() => {
  Object.assign(mockScript, {cents: [], soundingCents: null});
});

/** The next chunk ends an A4 at each of these offsets. */
export function scriptNotes(cents: number[]) {
  mockScript.cents = [...cents];
}

/** An A4 sounds until listening next ends. Null takes it back. */
export function scriptSoundingNote(cents: number | null) {
  mockScript.soundingCents = cents;
}
