import type {Session} from './session';

/** A louder sound hid more of the playing than was scored, so the score says little. */
export const wasMostlyMasked = ({maskedMs, scoredMs}: Pick<Session, 'maskedMs' | 'scoredMs'>) =>
  (maskedMs ?? 0) > scoredMs;
