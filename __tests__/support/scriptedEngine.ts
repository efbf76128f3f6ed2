/**
 * Stands in for the pitch engine where a test needs hours of playing or thousands of sessions.
 * Import it before anything that imports the store.
 */
const mockScript = {cents: [], soundingCents: null};

jest.mock('../../pitch/listener', () => ({
  createListener: ({onNote}) => {
    let startMs = 0;
    const report = cents => onNote({startMs, durationMs: 100, midi: 69, cents, confidence: 0.97});
    return {
      push(samples) {
        mockScript.cents.splice(0).forEach(report);
        startMs += Math.round(samples.length / 44.1);
      },
      finish() {
        if (mockScript.soundingCents !== null) {
          report(mockScript.soundingCents);
          mockScript.soundingCents = null;
        }
      },
    };
  },
}));

/** The next chunk ends an A4 at each of these offsets. */
export function scriptNotes(cents: number[]) {
  mockScript.cents = [...cents];
}

/** An A4 is still sounding when listening next ends. */
export function scriptSoundingNote(cents: number) {
  mockScript.soundingCents = cents;
}
