import {createWords} from '../../format/words';
import {isOpenString} from '../../practice/music/fingerboard';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {trendsOf} from '../../practice/trends';
import {piecesIn, simulateSessions} from '../../synth/progress';
import {createRandom} from '../../synth/random';

export const english = createWords('en', DEFAULT_SETTINGS);

export const C_SHARP_5 = 73;
/** In first position, with all four open strings but the G. */
export const D_MAJOR_MIDIS = [57, 59, 61, 62, 64, 66, 67, 69, 71, 73, 74, 76, 78, 79, 81];

/** Every fingered note is exactly so many cents off, to either side, so the truth needs no statistics. */
export const off = (cents, more = {}) => ({
  habit: ({midi, errorCents}) => (isOpenString(midi) ? 0 : cents * Math.sign(errorCents)),
  ...more,
});

/** A D major piece in which these notes lean by so many cents, about which all fingered ones scatter. */
export const leaning = (leans, more = {}) => ({
  midis: D_MAJOR_MIDIS,
  scatterCents: 5,
  habit: ({midi, errorCents}) => (isOpenString(midi) ? 0 : errorCents + (leans[midi] ?? 0)),
  ...more,
});

export const played = (plans, seed = 1) => simulateSessions(createRandom(seed), plans);

/** Trends over all the sessions, as seen so many days after the last. */
export function trendsOver(sessions, daysLater = 0, filter = {}) {
  const today = (sessions.at(-1)?.localDay ?? 0) + daysLater;
  return finish(
    trendsOf(sessions, piecesIn(sessions), {range: 'all', pieceId: null, today, ...filter}),
  );
}

/** The session as it is stored when its pegs and its hand can't be told apart. */
export const withoutHand = session => ({
  ...session,
  digest: {...session.digest, hand: null, named: []},
  pieces: session.pieces.map(piece => ({...piece, figures: {...piece.figures, fromStrings: null}})),
});
