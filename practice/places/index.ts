import {greatest, groups, sort} from 'd3-array';
import type {Analysis} from '../analysis/types';
import type {PlayedPiece, TimeSpan} from '../pieces/piece';
import type {Steps} from '../steps';
import {SessionLine} from '../tries/SessionLine';
import {placesOverDays, type PiecePlaces} from './overDays';
import {placesOverTries} from './overTries';
import {MOST_PLACES, type Places, type WeakPlace} from './place';
import {takeOfPiece, takeOfSession, takeOfTrace, type PlayedSession} from './takes';

export type {Places, WeakPlace};

/** A piece is judged by the last so many days on which it was played, within four weeks. */
export const COMPARED_DAYS = 10;
export const LOOK_BACK_DAYS = 28;
/** Without a session to look at, these are the pieces that are being played. */
const CURRENT = {days: 7, mostPieces: 6};

/** One piece in one session. */
interface Occasion {
  session: PlayedSession;
  piece: PlayedPiece;
}

/** Oldest first. */
function recentOccasionsOf(sessions: readonly PlayedSession[], today: number): Occasion[] {
  let first = sessions.length;
  while (first > 0 && sessions[first - 1].localDay > today - LOOK_BACK_DAYS) {
    first -= 1;
  }
  return sessions
    .slice(first)
    .filter(session => !session.leftOut)
    .flatMap(session => (session.pieces ?? []).map(piece => ({session, piece})));
}

/** For each day on which the piece was played, the session that has most of it. */
const daysOf = (pieceId: string, occasions: Occasion[]): Occasion[] =>
  groups(
    occasions.filter(({piece}) => piece.pieceId === pieceId),
    ({session}) => session.localDay,
  ).flatMap(([, ofDay]) => greatest(ofDay, ({piece}: Occasion) => piece.trace.length) ?? []);

const tracesBefore = ({session, piece}: Occasion, occasions: Occasion[]) =>
  daysOf(piece.pieceId, occasions)
    .filter(earlier => earlier.session.localDay < session.localDay)
    .slice(1 - COMPARED_DAYS)
    .map(earlier => earlier.piece.trace)
    .reverse();

/**
 * So much of a miss is hardly heard. A few notes far off thus come before many that are a little
 * off.
 */
const UNHEARD_CENTS = 10;
const severityOf = ({cost, cents}: WeakPlace) => cost * (1 - UNHEARD_CENTS / Math.abs(cents)) ** 2;

/** Of places that would be told in the same words, as in a repeat, only the worst is kept. */
const worst = (places: WeakPlace[]): WeakPlace[] =>
  groups(
    sort(places, place => -severityOf(place)),
    ({pieceId, from, midi, cents}) => `${pieceId} ${from?.midi} ${midi} ${Math.sign(cents)}`,
  )
    .slice(0, MOST_PLACES)
    .map(([, [place]]) => place);

const touches = ({spans}: WeakPlace, {fromMs, toMs}: TimeSpan) =>
  spans.some(span => span.fromMs <= toMs && fromMs <= span.toMs);

function* placesOfSession(
  analysis: Analysis,
  session: PlayedSession | undefined,
  occasions: Occasion[],
): Steps<PiecePlaces[]> {
  const line = yield* SessionLine.of(analysis.notes);
  const whole = takeOfSession(line, analysis.conditions.toleranceCents, session);
  const overDays: PiecePlaces[] = [];
  for (const occasion of session?.pieces?.map(piece => ({session, piece})) ?? []) {
    yield;
    const take = takeOfPiece(whole, line, occasion.piece);
    overDays.push(yield* placesOverDays(take, tracesBefore(occasion, occasions)));
  }
  const lasting = overDays.flatMap(places => places.weak);
  const weak: WeakPlace[] = [];
  for (const place of yield* placesOverTries(whole, analysis)) {
    const same = lasting.find(other => place.spans.some(span => touches(other, span)));
    if (same) {
      // The tries may be other copies of a repeat, so the one that goes wrong daily stays first.
      same.spans = same.spans.concat(place.spans.filter(span => !touches(same, span)));
      same.cost = Math.max(same.cost, place.cost);
    } else {
      weak.push(place);
    }
  }
  return [...overDays, {weak, followed: []}];
}

/**
 * The places that go wrong, and those that just stopped doing so. `sessions` are oldest first.
 * With the analysis of the last one, they are that session's places, judged by its tries and by the
 * days before it. Without, they are those of all the pieces that are being played.
 */
export function* placesOf(sessions: readonly PlayedSession[], analysis?: Analysis): Steps<Places> {
  const last: PlayedSession | undefined = sessions[sessions.length - 1];
  const today = last?.localDay ?? 0;
  const occasions = recentOccasionsOf(sessions, today);
  const found = analysis ? yield* placesOfSession(analysis, last, occasions) : [];
  if (!analysis) {
    const current = occasions.filter(({session}) => session.localDay > today - CURRENT.days);
    const ids = new Set(current.reverse().map(({piece}) => piece.pieceId));
    for (const id of Array.from(ids).slice(0, CURRENT.mostPieces)) {
      const [latest] = daysOf(id, occasions).slice(-1);
      const take = takeOfTrace(latest.session, latest.piece);
      found.push(yield* placesOverDays(take, tracesBefore(latest, occasions)));
    }
  }
  const followed = found.flatMap(places => places.followed);
  return {
    weak: worst(found.flatMap(places => places.weak)),
    followed,
    fixed: worst(followed.flatMap(({place, outcome}) => (outcome === 'fixed' ? [place] : []))),
  };
}
