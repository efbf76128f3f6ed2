import {createFollower} from '../../practice/analysis';
import {remeasure} from '../../practice/sessions/remeasure';
import {finish} from '../../practice/steps';
import {findTries} from '../../practice/tries/ofAnalysis';
import {createCoach} from '../../screens/live/coach';
import {heardNote, PLAIN_TERMS, simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {G_MAJOR_FIRST_POSITION as SCALE, read} from '../support/advice';

const G_MAJOR = {signature: 1, mode: 'major'};
const STRINGS = [55, 62, 69, 76];
const PASSAGE = [69, 73, 76, 78, 81, 86, 85, 81, 78];

function rehearse(key = null) {
  const coach = createCoach();
  const random = createRandom(1);
  let nowMs = 0;
  let judge;
  function judgeAnew(notes, a4Hz) {
    const follower = createFollower({...PLAIN_TERMS, key, a4Hz});
    notes.forEach(follower.add);
    judge = {follower, notes, toleranceCents: 10, key};
  }
  judgeAnew([], 440);

  function play(midis: number[], centsOf = (_midi: number) => 0, noteMs = 400) {
    for (const midi of midis) {
      const note = heardNote(midi, centsOf(midi) + 2 * random() - 1, nowMs, noteMs - 20);
      judge.notes.push(note);
      judge.follower.add(note);
      nowMs += noteMs;
    }
  }
  function rest(ms = 2000) {
    const news = finish(coach.newsOf(judge));
    coach.show(news?.offer ?? null, nowMs);
    coach.show(null, (nowMs += ms));
    return news;
  }
  return {
    play,
    rest,
    tune: (centsOf, strings = STRINGS) => play([...strings, ...strings], centsOf, 1500),
    attempt(midis: number[], centsOf?) {
      play(midis, centsOf);
      return rest()?.lastTry;
    },
    useA: a4Hz => judgeAnew(remeasure(judge.notes, 440, a4Hz), a4Hz),
    triesInSummary: () =>
      finish(findTries(read(judge.notes, {key})))
        .passages.at(-1)
        .map(({centsOff}) => centsOff),
  };
}

const shownOf = ({earlierCentsOff, centsOff}) => [...earlierCentsOff, centsOff];

describe('a try', () => {
  test('has no news the first time, and is then set beside the earlier ones', () => {
    const {attempt} = rehearse();
    const withShift = cents => attempt(PASSAGE, midi => (midi > 83 ? cents : 0));
    expect(withShift(-36)).toBeFalsy();
    expect(withShift(-22)).toMatchObject({number: 2, change: 'closer', isInTune: false});
    expect(withShift(0)).toMatchObject({number: 3, earlierCentsOff: [8, 5], isInTune: true});
  });

  test.each([14, -14, 25])('on a violin %d cents off counts from its tuning', cents => {
    const {attempt, triesInSummary} = rehearse();
    const [, , last] = [1, 2, 3].map(() => attempt(SCALE, () => cents));
    expect(last.centsOff).toBeLessThanOrEqual(1);
    expect(shownOf(last)).toEqual(triesInSummary());
  });

  const cases = [null, G_MAJOR].flatMap(key => [57, 59, 64, 66, 71, 78].map(midi => ({key, midi})));
  test.each(cases)(
    'falls as note $midi goes from −70 to −55 to −40, in key $key',
    ({key, midi}) => {
      const {attempt, triesInSummary} = rehearse(key);
      const passage = midi < 69 ? SCALE.slice(0, 8) : SCALE.slice(7, 15);
      const [, , last] = [-70, -55, -40].map(cents =>
        attempt(passage, each => (each === midi ? cents : 0)),
      );
      const [first, second, third] = shownOf(last);
      expect(first).toBeGreaterThan(second);
      expect(second).toBeGreaterThan(third);
      expect(shownOf(last)).toEqual(triesInSummary());
    },
  );

  test('keeps its figure and its number when the A is changed', () => {
    const {attempt, rest, useA} = rehearse();
    const [, before] = [1, 2].map(() => attempt(SCALE, midi => (midi === 66 ? -31 : 12)));
    useA(443);
    const after = rest().lastTry;
    expect(after).toMatchObject({number: 2, change: 'same'});
    expect(Math.abs(after.centsOff - before.centsOff)).toBeLessThanOrEqual(1);
  });

  test('of a piece is still counted when it is longer than the analysis reaches back', () => {
    const {attempt} = rehearse();
    const piece = simulateNotes(createRandom(2), {noteCount: 700}).map(({midi}) => midi);
    const tries = [1, 2, 3, 4].map(() => attempt(piece, () => 14));
    expect(tries.slice(1).map(({number}) => number)).toEqual([2, 3, 4]);
    expect(Math.max(...shownOf(tries[3]))).toBeLessThanOrEqual(1);
  });
});

describe('an offer', () => {
  const a443 = {kind: 'a4', a4Hz: 443};
  const played443 = {...a443, kind: 'playedA4'};
  function at443() {
    const session = rehearse(G_MAJOR);
    session.tune(() => 12);
    return session;
  }

  test('is said once, even if its figure drifts', () => {
    const {tune, rest} = at443();
    expect(rest(5000).offer).toEqual(a443);
    tune(() => 17);
    expect(rest(5000)?.offer).toBeFalsy();
  });

  test('comes again if the rest was too short to read it', () => {
    const {tune, rest} = at443();
    rest(800);
    tune(() => 12);
    expect(rest(5000).offer).toEqual(a443);
  });

  test('outlasts a noise that is no note, such as the reach for its button', () => {
    const {rest} = at443();
    rest(5000);
    expect(rest(5000).offer).toEqual(a443);
  });

  test('about the pegs comes before the key, which is not offered once chosen', () => {
    const offersIn = key => {
      const {play, tune, rest} = rehearse(key);
      return [1, 2, 3].map(() => {
        tune(() => 12);
        play([...SCALE, ...SCALE], () => 12);
        return rest(5000)?.offer ?? null;
      });
    };
    expect(offersIn(null)).toEqual([a443, {kind: 'key', key: G_MAJOR}, null]);
    expect(offersIn(G_MAJOR)).toEqual([a443, null, null]);
  });

  test('to check the open strings is answered when they are played', () => {
    const {play, tune, rest} = rehearse(G_MAJOR);
    play(
      [...SCALE, ...SCALE].filter(midi => !STRINGS.includes(midi)),
      () => 12,
    );
    expect(rest(5000).offer).toEqual(played443);
    tune(() => 12);
    expect(rest(5000).offer).toEqual(a443);
  });

  const pegs = STRINGS.flatMap(string => [-35, 25].map(cents => ({string, cents})));
  test.each(pegs)(
    'to retune string $string from $cents ends when it is tuned',
    ({string, cents}) => {
      const {tune, play, rest} = rehearse(G_MAJOR);
      tune(midi => (midi === string ? cents : 0));
      expect(rest(1500).offer).toMatchObject({kind: 'string', midi: string});
      play([string], () => cents / 2, 1500);
      play([string], () => 0, 1500);
      expect(rest(1500)?.offer).toBeFalsy();
      play(SCALE);
      expect(rest(1500)?.offer).toBeFalsy();
    },
  );
});
