import {bisector, sum} from 'd3-array';
import type {LocalDay} from '../calendar/localDay';
import {firstDayOf, type Range} from '../history/range';
import type {Piece, PlayedPiece} from '../pieces/piece';
import {wasMostlyMasked} from '../sessions/masking';
import type {Session} from '../sessions/session';
import {meanAbsCents} from '../statistics/noteTotals';
import {eachInSteps, type Steps} from '../steps';

/** What has not been played for longer than this says nothing about the present. */
export const RECENT_DAYS = 14;

export interface Days {
  firstDay: LocalDay;
  lastDay: LocalDay;
}

/** A session's position on a calendar axis. */
export interface Dated {
  session: Session;
  /** The local day, plus a fraction: the sessions of a day share its width, in order. */
  time: number;
}

/** One piece in one session. */
export interface Playing extends Dated {
  piece: PlayedPiece;
  /** The days on which it had been played before. Infinite for a scale or an arpeggio, which is never new. */
  daysKnown: number;
}

/** What Trends is asked to show. */
export interface Filter {
  range: Range;
  /** Null for all pieces. */
  pieceId: string | null;
  today: LocalDay;
}

/** What passes a filter, in calendar order. */
export interface Period extends Filter {
  dated: Dated[];
  playings: Playing[];
  /** The sessions of `dated` and of the weeks before, which weak places need in a short range. */
  withLeadUp: Session[];
}

export const isCounted = (session: Session): boolean =>
  !session.leftOut && !wasMostlyMasked(session);

/** A flight west can put a session on tomorrow. Only a wrong clock puts one later. */
export const isMisdated = ({localDay}: Session, today: LocalDay): boolean => localDay > today + 1;

/** A session as if only that piece had been played. Undefined if it was not. */
export function narrowedTo(pieceId: string | null, session: Session): Session | undefined {
  if (pieceId === null) {
    return session;
  }
  const piece = session.pieces?.find(each => each.pieceId === pieceId);
  return (
    piece && {
      ...session,
      activeMs: Math.min(
        session.activeMs,
        sum(piece.spans, ({fromMs, toMs}) => toMs - fromMs),
      ),
      noteCount: piece.figures.all.count,
      inTuneCount: piece.figures.all.inTuneCount,
      meanAbsCents: meanAbsCents(piece.figures.all),
      pieces: [piece],
    }
  );
}

/** Takes sessions oldest first, which is calendar order but for a flight west. */
function* onCalendar(sessions: readonly Session[]): Steps<Dated[]> {
  const dated: Dated[] = [];
  const perDay = new Map<LocalDay, number>();
  yield* eachInSteps(sessions, session => {
    const earlier = perDay.get(session.localDay) ?? 0;
    perDay.set(session.localDay, earlier + 1);
    let index = dated.length;
    while (index > 0 && dated[index - 1].session.localDay > session.localDay) {
      index--;
    }
    dated.splice(index, 0, {session, time: earlier + 0.5});
  });
  yield* eachInSteps(dated, each => {
    const day = each.session.localDay;
    each.time = day + each.time / (perDay.get(day) ?? 1);
  });
  return dated;
}

/** How long a piece has been known is read from so many days before a period. */
const LOOK_BACK_DAYS = 90;

/** No earlier session changes the trends of that range. */
export const firstNeededDay = (range: Range, today: LocalDay): LocalDay =>
  firstDayOf(range, today) - LOOK_BACK_DAYS;

/** A piece played on the first days of a history was most likely practised before it began. */
const ALREADY_KNOWN = {firstDays: 3, daysKnown: 10};

/** Takes the history oldest first. */
export function* periodOf(
  history: readonly Session[],
  pieces: readonly Piece[],
  filter: Filter,
): Steps<Period> {
  const firstDay = firstDayOf(filter.range, filter.today);
  const neededFrom = firstNeededDay(filter.range, filter.today);
  const sessions: Session[] = [];
  yield* eachInSteps(history, session => {
    const isNeeded = session.localDay >= neededFrom;
    if (isNeeded && isCounted(session) && !isMisdated(session, filter.today)) {
      sessions.push(session);
    }
  });

  const period: Period = {...filter, dated: [], playings: [], withLeadUp: []};
  const exercises = new Set(pieces.filter(({kind}) => kind !== 'music').map(({id}) => id));
  const known = new Map<string, {day: LocalDay; daysKnown: number}>();
  const days = new Set<LocalDay>();
  yield* eachInSteps(yield* onCalendar(sessions), ({session: whole, time}) => {
    const day = whole.localDay;
    days.add(day);
    const session = narrowedTo(filter.pieceId, whole);
    if (!session) {
      return;
    }
    period.withLeadUp.push(session);
    session.pieces?.forEach(piece => {
      const last = known.get(piece.pieceId);
      const atFirst = days.size <= ALREADY_KNOWN.firstDays ? ALREADY_KNOWN.daysKnown : 0;
      const soFar = last ? last.daysKnown + Number(day > last.day) : atFirst;
      const daysKnown = exercises.has(piece.pieceId) ? Infinity : soFar;
      known.set(piece.pieceId, {day, daysKnown});
      if (day >= firstDay) {
        period.playings.push({session, time, piece, daysKnown});
      }
    });
    if (day >= firstDay) {
      period.dated.push({session, time});
    }
  });
  return period;
}

/** The days on which something was played. */
export function practiceDaysOf(dated: readonly Dated[]): LocalDay[] {
  const days: LocalDay[] = [];
  for (let index = 0, last = NaN; index < dated.length; index++) {
    const day = Math.floor(dated[index].time);
    if (day !== last) {
      days.push((last = day));
    }
  }
  return days;
}

export const daysOf = (dated: readonly Dated[]): Days => ({
  firstDay: dated[0].session.localDay,
  lastDay: dated[dated.length - 1].session.localDay,
});

const indexOfTime = bisector(({time}: Dated) => time).left;

export const during = <Each extends Dated>(
  dated: readonly Each[],
  firstDay: LocalDay,
  lastDay = Infinity,
): Each[] => dated.slice(indexOfTime(dated, firstDay), indexOfTime(dated, lastDay + 1));

/** The first and the last third of the practice days, 14 at most each. One day gives one group. */
export function endsOf<Each extends Dated>(dated: readonly Each[]): Each[][] {
  const days = practiceDaysOf(dated);
  const length = Math.min(RECENT_DAYS, Math.ceil(days.length / 3));
  return days.length < 2
    ? days.map(day => during(dated, day))
    : [during(dated, days[0], days[length - 1]), during(dated, days[days.length - length])];
}

const FIRST_POSITION_SHARE = 0.8;

/** Whether most sessions were in first position. Only then does a note tell its finger. */
export const isInFirstPosition = (dated: readonly Dated[]): boolean =>
  sum(dated, ({session}) => Number(session.digest?.inFirstPosition)) >=
  FIRST_POSITION_SHARE * dated.length;

/** With fewer days of practice, one good day would pass for progress. */
export const MIN_PRACTICE_DAYS = 5;

/** The first of the latest days: two weeks, or more if they hold too little practice. */
export function firstRecentDay(days: readonly LocalDay[]): LocalDay {
  const enoughFrom = days[Math.max(0, days.length - MIN_PRACTICE_DAYS)];
  return Math.min(enoughFrom, days[days.length - 1] - RECENT_DAYS + 1);
}
