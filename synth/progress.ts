import {randomGamma, randomNormal} from 'd3-random';
import {concludeSession} from '../practice/sessions/conclude';
import type {Session} from '../practice/sessions/session';
import {comparableOf} from '../practice/trends/likeWithLike';
import {fingerPointsOf, onCalendar, type TrendPoint} from '../practice/trends/points';
import {verdictOf, type VerdictKind} from '../practice/trends/verdict';
import {playedSession, type Occasion} from './playedSession';
import {simulateNotes, type Player} from './player';
import {createRandom, type Random} from './random';
import type {Story} from './stories';

/** What a player does in each of a run of sessions: one a day, unless `day` says otherwise. */
export type Plan = Partial<Player> & Omit<Occasion, 'id' | 'start'> & {day?: number};

export function simulateSessions(random: Random, plans: readonly Plan[]): Session[] {
  return plans.map((plan, index) => {
    const start = new Date(2026, 0, 5 + (plan.day ?? index), 8, 0, index);
    const notes = simulateNotes(random, plan);
    return concludeSession(playedSession(notes, {...plan, start}), notes);
  });
}

/** Four of the plain player's twenty names are open strings. */
const FINGERED_SHARE = 0.8;
/** The relative variance of the size of a normally scattered error. */
const SIZE_VARIANCE = Math.PI / 2 - 1;

const BLANK = playedSession([]);

/** Draws each session's totals without playing its notes, which is a thousand times quicker. */
function drawPoints(random: Random, plans: readonly Plan[]): TrendPoint[] {
  const normal = randomNormal.source(random)();
  const gamma = randomGamma.source(random);
  const labels = [...new Set(plans.map(plan => plan.label))];
  return plans.map((plan, index) => {
    const {day = index, label = '', noteCount = 300, scatterCents = 8} = plan;
    const count = Math.round(FINGERED_SHARE * noteCount);
    const form = Math.exp((plan.dayToDayVariation ?? 0.05) * normal());
    const luck = gamma(count / SIZE_VARIANCE, SIZE_VARIANCE / count)();
    const cents = Math.sqrt(2 / Math.PI) * scatterCents * form * luck;
    return {
      session: {...BLANK, label, localDay: day},
      time: day,
      run: labels.indexOf(plan.label),
      totals: {
        count,
        inTuneCount: 0,
        sumCents: 0,
        sumAbsCents: count * cents,
        sumSquaredCents: (count + (count - 1) * SIZE_VARIANCE) * cents ** 2,
      },
    };
  });
}

const NO_CHANGE: VerdictKind[] = ['steady', 'unclear', 'tooEarly'];

/** In percent of so many tellings of a story: what was said, against what was true. */
export function verdictShares(story: Story, histories: number, seed: number) {
  const random = createRandom(seed);
  const kinds = Array.from({length: histories}, () => {
    const plans = story.plans(random);
    const points = story.needsNotes
      ? fingerPointsOf(onCalendar(simulateSessions(random, plans)))
      : drawPoints(random, plans);
    return verdictOf(comparableOf(points).points).kind;
  });
  const shareOf = (wanted: readonly VerdictKind[]) =>
    (100 * kinds.filter(kind => wanted.includes(kind)).length) / histories;
  return {
    named: shareOf(story.truth),
    byItsShape: shareOf(story.truth.slice(0, 1)),
    falseChange: 100 - shareOf([...story.truth, ...NO_CHANGE]),
    steady: shareOf(['steady']),
  };
}
