import {randomGamma, randomNormal} from 'd3-random';
import {figuresOf, type Figures} from '../practice/analysis/figures';
import type {Piece, PlayedPiece} from '../practice/pieces/piece';
import {conclusionOf} from '../practice/sessions/conclude';
import type {Session} from '../practice/sessions/session';
import {finish} from '../practice/steps';
import {periodOf} from '../practice/trends/period';
import {stoppedPointsOf, verdictOf, type VerdictKind} from '../practice/trends/verdict';
import {playedSession} from './playedSession';
import {simulateNotes} from './player';
import {createRandom, type Random} from './random';
import type {Plan, Story} from './stories';

const SCALES = 'Scales';

const playedPiece = ({piece = SCALES, activeMs = 0}: Plan, figures: Figures): PlayedPiece => ({
  pieceId: piece,
  spans: [{fromMs: 0, toMs: activeMs}],
  tries: 1,
  trace: '',
  figures,
});

/** The pieces of simulated sessions, each named by its id. */
export const piecesIn = (sessions: readonly Session[]): Piece[] =>
  Array.from(new Set(sessions.flatMap(({pieces}) => pieces?.[0].pieceId ?? [])), id => ({
    id,
    name: id,
    kind: id === SCALES ? 'scale' : 'music',
    key: null,
    opening: [],
  }));

export function simulateSessions(random: Random, plans: readonly Plan[]): Session[] {
  return plans.map((plan, index) => {
    const start = new Date(2026, 0, 5 + (plan.day ?? index), 8, 0, index);
    const notes = plan.notes ?? simulateNotes(random, plan);
    const {session, analysis} = finish(conclusionOf(playedSession(notes, {...plan, start}), notes));
    return {...session, pieces: [playedPiece(plan, figuresOf(analysis, analysis.notes))]};
  });
}

/** Four of the plain player's twenty names are open strings. */
const FINGERED_SHARE = 0.8;
/** The relative variance of the size of a normally scattered error. */
const SIZE_VARIANCE = Math.PI / 2 - 1;

const BLANK = playedSession([]);

/** Draws each session's totals without playing its notes, which is a thousand times quicker. */
export function drawSessions(random: Random, plans: readonly Plan[]): Session[] {
  const normal = randomNormal.source(random)();
  const gamma = randomGamma.source(random);
  return plans.map((plan, index) => {
    const {day = index, noteCount = 300, scatterCents = 8} = plan;
    const count = Math.round(FINGERED_SHARE * noteCount);
    const form = Math.exp((plan.dayToDayVariation ?? 0.05) * normal());
    const luck = gamma(count / SIZE_VARIANCE, SIZE_VARIANCE / count)();
    const cents = Math.sqrt(2 / Math.PI) * scatterCents * form * luck;
    const totals = {
      count,
      inTuneCount: 0,
      sumCents: 0,
      sumAbsCents: count * cents,
      sumSquaredCents: (count + (count - 1) * SIZE_VARIANCE) * cents ** 2,
    };
    const figures = {all: totals, fromStrings: totals, fromHand: totals, notes: [], leaps: []};
    return {...BLANK, id: String(index), localDay: day, pieces: [playedPiece(plan, figures)]};
  });
}

export function verdictOver(sessions: readonly Session[]) {
  const filter = {range: 'all', pieceId: null, today: Infinity} as const;
  const {playings} = finish(periodOf(sessions, piecesIn(sessions), filter));
  return finish(verdictOf(finish(stoppedPointsOf(playings))));
}

const NO_CHANGE: VerdictKind[] = ['steady', 'unclear', 'tooEarly'];

/** In percent of so many tellings of a story: what was said, against what was true. */
export function verdictShares(story: Story, histories: number, seed: number) {
  const random = createRandom(seed);
  const kinds = Array.from(
    {length: histories},
    () => verdictOver(drawSessions(random, story.plans(random))).kind,
  );
  const shareOf = (wanted: readonly VerdictKind[]) =>
    (100 * kinds.filter(kind => wanted.includes(kind)).length) / histories;
  return {
    named: shareOf(story.truth),
    byItsShape: shareOf(story.truth.slice(0, 1)),
    falseChange: 100 - shareOf([...story.truth, ...NO_CHANGE]),
    steady: shareOf(['steady']),
  };
}
