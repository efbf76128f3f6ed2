import type {HeardNote} from '../pitch';
import {intonationOf} from '../practice/intonation';
import {addTotals, NO_TOTALS, type NoteTotals} from '../practice/noteTotals';
import {figuresOf, newSession, type Session} from '../practice/session';
import {DEFAULT_SETTINGS} from '../practice/settings';

export interface Occasion {
  id?: string;
  start?: Date;
  label?: string;
  toleranceCents?: number;
  a4Hz?: number;
  /** Until the end of the last note, unless given. */
  activeMs?: number;
}

/**
 * The completed session that holds these notes. It equals what `withNote` builds, but in one
 * pass, since a simulation plays millions of notes.
 */
export function playedSession(notes: readonly HeardNote[], occasion: Occasion = {}): Session {
  const last = notes[notes.length - 1];
  const {
    start = new Date(2026, 0, 5, 18),
    id = `simulated-${start.getTime()}`,
    label = '',
    toleranceCents = DEFAULT_SETTINGS.toleranceCents,
    a4Hz = DEFAULT_SETTINGS.a4Hz,
    activeMs = last ? last.startMs + last.durationMs : 0,
  } = occasion;

  const byMidi: NoteTotals[] = [];
  let scoredMs = 0;
  let sharpCount = 0;
  for (const {midi, cents, durationMs} of notes) {
    const intonation = intonationOf(cents, toleranceCents);
    scoredMs += durationMs;
    sharpCount += intonation === 'sharp' ? 1 : 0;
    addTotals((byMidi[midi] ??= {midi, ...NO_TOTALS}), {
      count: 1,
      inTuneCount: intonation === 'inTune' ? 1 : 0,
      sumCents: cents,
      sumAbsCents: Math.abs(cents),
      sumSquaredCents: cents ** 2,
    });
  }
  const noteTotals = byMidi.filter(Boolean);
  for (const row of noteTotals) {
    for (const sum of ['sumCents', 'sumAbsCents', 'sumSquaredCents'] as const) {
      row[sum] = Math.round(100 * row[sum]) / 100 || 0;
    }
  }

  return {
    ...newSession(id, start, {toleranceCents, a4Hz}),
    ...figuresOf(noteTotals),
    state: 'completed',
    endedAt: new Date(start.getTime() + activeMs).toISOString(),
    label,
    activeMs,
    soundingMs: scoredMs,
    scoredMs,
    sharpCount,
  };
}
