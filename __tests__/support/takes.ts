const NOTE_MS = 400;

/**
 * Notes from text such as "67 69-20 | 71": a MIDI number, then any cents, then any landing as
 * "<-35". A bar is a rest of 3 s, a colon a halt of 1.2 s and a comma a breath.
 */
export function played(text: string, noteMs = NOTE_MS) {
  const gapsMs = {'|': 3000, ':': 1200, ',': 500};
  const notes = [];
  let startMs = 0;
  for (const word of text.trim().split(/\s+/)) {
    const [, midi, cents = 0, landed] = word.match(/^(\d+)([+-][\d.]+)?(?:<(.+))?$/) ?? [];
    if (midi) {
      const landing = landed === undefined ? {} : {landedCents: Number(landed)};
      notes.push({
        startMs,
        durationMs: noteMs - 20,
        midi: Number(midi),
        cents: Number(cents),
        confidence: 0.97,
        ...landing,
      });
    }
    startMs += midi ? noteMs : gapsMs[word];
  }
  return notes;
}
