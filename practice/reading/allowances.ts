import {pureIntervalCents} from '../temperament';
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
