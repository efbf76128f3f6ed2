import {pureIntervalCents} from '../music/temperament';
import {nearerZero, sharedLevel} from './level';
import {stoppedOn, type NoteLevel} from './noteLevels';

/**
 * By MIDI number, how much of a fingered note's offset comes from a string that is off: as much of
 * that as the notes stopped on it share.
 */
export function carriedCents(
  levels: readonly NoteLevel[],
  offStrings: readonly {midi: number; cents: number}[],
): number[] {
  const carried: number[] = [];
  for (const string of offStrings) {
    const stopped = stoppedOn(string.midi, levels);
    const part = nearerZero(sharedLevel(stopped), string.cents);
    stopped.forEach(({midi}) => (carried[midi] = part));
  }
  return carried;
}

/** Pure fifths alone put a string up to 4 cents from its place. */
const LEAST_STRING_CENTS = 6;

/**
 * By MIDI number, how much of a note's offset its own string has too. The finger is not blamed for
 * that, even if the string is too near the others to be called off.
 */
export function sharedWithStringCents(
  levels: readonly NoteLevel[],
  strings: readonly {midi: number; cents: number}[],
): number[] {
  const shared: number[] = [];
  for (const string of strings.filter(({cents}) => Math.abs(cents) >= LEAST_STRING_CENTS)) {
    stoppedOn(string.midi, levels).forEach(
      ({midi, cents}) => (shared[midi] = nearerZero(cents, string.cents)),
    );
  }
  return shared;
}

/** How much of a note's offset it needed to make its double stop pure, if that was pure. */
export function pureIntervalPart(
  cents: number,
  partnerCents: number,
  toleranceCents: number,
): number {
  const size = Math.abs(partnerCents);
  const pure = pureIntervalCents(size);
  if (pure === null || Math.abs(size - pure) > toleranceCents) {
    return 0;
  }
  const widening = pure - 100 * Math.round(size / 100);
  return nearerZero(cents, partnerCents < 0 ? widening : -widening);
}
