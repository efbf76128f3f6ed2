import {createFollower} from '../../practice/analysis';
import {createCoach} from '../../screens/live/coach';

const G_MAJOR = {signature: 1, mode: 'major'};
const PASSAGE = [69, 73, 76, 81, 83, 86, 85, 83, 81];

/** `knows` replaces what the follower would conclude. */
function rehearse(knows = {}) {
  const notes = [];
  const coach = createCoach(() => notes);
  const judgeWith = (more = {}, key = null) => ({
    follower: {
      ...createFollower({a4Hz: 440, toleranceCents: 10, temperament: 'equal', key: null}),
      ...knows,
      ...more,
    },
    toleranceCents: 10,
    key,
  });
  const usualJudge = judgeWith();
  let nowMs = 0;
  return {
    judgeWith,
    play(midis: number[], cents = 0) {
      for (const midi of midis) {
        notes.push({midi, cents, startMs: nowMs, durationMs: 280, confidence: 1});
        coach.hear(notes.at(-1));
        nowMs += 300;
      }
    },
    rest(ms: number, judge = usualJudge) {
      const news = coach.beginRest(judge, nowMs);
      coach.endRest((nowMs += ms));
      return news;
    },
  };
}

test('a first playing has no news, and each repeat is set beside the earlier ones', () => {
  const {play, rest} = rehearse();
  play(PASSAGE, -24);
  expect(rest(2000)).toBeNull();
  play(PASSAGE, -15);
  expect(rest(2000).lastTry).toMatchObject({number: 2, centsOff: 15, earlierCentsOff: [24]});
  play(PASSAGE, 3);
  expect(rest(2000).lastTry).toEqual({
    number: 3,
    centsOff: 3,
    earlierCentsOff: [24, 15],
    change: 'closer',
    isInTune: true,
  });
});

test('earlier tries are judged anew by a new key or A', () => {
  const {play, rest, judgeWith} = rehearse();
  play(PASSAGE, 14);
  rest(2000);
  play(PASSAGE, 12);
  rest(2000);
  const retuned = judgeWith({meaningOf: (midi, cents) => ({midi, cents: cents - 12})});
  expect(rest(2000, retuned).lastTry).toMatchObject({number: 2, centsOff: 0, earlierCentsOff: [2]});
});

describe('an offer', () => {
  const a443 = {kind: 'a4', a4Hz: 443};

  test('is said once, even if its figure drifts', () => {
    let a4Hz = 443;
    const {play, rest} = rehearse({tuningOffer: () => ({kind: 'a4', a4Hz: a4Hz++})});
    expect(rest(5000).offer).toEqual(a443);
    play([69]);
    expect(rest(5000)).toBeNull();
  });

  test('comes again if the rest was too short to read it', () => {
    const {play, rest} = rehearse({tuningOffer: () => a443});
    rest(800);
    play([69]);
    expect(rest(5000).offer).toEqual(a443);
  });

  test('outlasts a noise that is no note, such as the reach for its button', () => {
    const {rest} = rehearse({tuningOffer: () => a443});
    rest(5000);
    expect(rest(5000).offer).toEqual(a443);
  });

  test('about the pegs comes before the key, and each string has its own', () => {
    const strings = [55, 55, 62, 62].map(midi => ({kind: 'string', midi, cents: -35}));
    const {play, rest} = rehearse({tuningOffer: () => strings.shift(), key: () => G_MAJOR});
    const offers = [60, 70, 80, 90].map(midi => {
      play([midi]);
      return rest(5000)?.offer;
    });
    expect(offers).toEqual([
      {kind: 'string', midi: 55, cents: -35},
      {kind: 'key', key: G_MAJOR},
      {kind: 'string', midi: 62, cents: -35},
      undefined,
    ]);
  });

  test('of the key is not made when one is chosen', () => {
    const {rest, judgeWith} = rehearse({key: () => G_MAJOR});
    expect(rest(5000, judgeWith({}, G_MAJOR))).toBeNull();
  });
});
