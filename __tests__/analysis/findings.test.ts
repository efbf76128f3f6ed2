import {randomUniform} from 'd3-random';
import fc from 'fast-check';
import {habitsOf, isOrdinaryTuning} from '../../practice/findings';
import {isOpenString} from '../../practice/music/fingerboard';
import {concludeSession} from '../../synth/concludeSession';
import {tagOf} from '../../synth/habits';
import {asHeard, played} from '../../synth/intentions';
import {playedSession} from '../../synth/playedSession';
import {G_MAJOR_MIDIS, simulateNotes} from '../../synth/player';
import {createRandom} from '../../synth/random';
import {found, inWords, read, said, tags} from '../support/advice';
import {melody, times} from '../support/melodies';

const UP_AND_DOWN = [...G_MAJOR_MIDIS, ...G_MAJOR_MIDIS.slice(1, -1).reverse()];
const SCALES = times(10, UP_AND_DOWN);

/** A careful player, never more than 3 cents astray, with a lean on top. */
function play(leanOf, midis = SCALES) {
  const stray = randomUniform.source(createRandom(1))(-3, 3);
  return melody(midis, (midi, index) => leanOf(midi, index) + stray());
}

describe('tuning', () => {
  test.each([
    [8, 440, 442],
    [-12, 442, 439],
    [35, 440, null],
    [8, 446, null],
    [-10, 431, null],
  ])('%i cents off at A = %i suggests %s', (cents, a4Hz, suggestedA4Hz) => {
    const findings = found(
      play(() => cents),
      {a4Hz},
    );
    expect(findings).toMatchObject([{kind: 'tuningOffset', suggestedA4Hz}]);
    expect(Math.abs(findings[0].cents - cents)).toBeLessThan(2);
  });

  test('is named once, and taken out before a note is blamed', () => {
    expect(said(play(midi => (midi === 78 ? -8 : 8)))).toEqual([
      expect.stringMatching(/^Everything is about [789] cents sharp.*Set A to 442/),
      expect.stringMatching(/^F♯5 is 1[4-8] cents flat/),
    ]);
  });

  test('shows in a single scale', () => {
    expect(tags(play(() => 15, G_MAJOR_MIDIS))).toEqual(['tuningOffset']);
  });

  test('half a semitone off has no direction', () => {
    expect(tags(play(() => 47))).toEqual(['tuningUnclear']);
  });

  test('strings that are all off under corrected fingers are one finding', () => {
    expect(found(play(midi => (isOpenString(midi) ? 12 : 0)))).toMatchObject([
      {kind: 'openStrings', suggestedA4Hz: 443},
    ]);
  });

  test('strings that are a little off and fingers that are further off are two findings', () => {
    expect(said(play(midi => (isOpenString(midi) ? -8 : -28)))).toEqual([
      expect.stringMatching(/^Your fingers play (19|20|21) cents lower than your open strings/),
      expect.stringMatching(/^Your open strings are about [789] cents flat.*Set A to 438/),
    ]);
  });

  test('with no open string heard, the pegs are not blamed for what may be the hand', () => {
    expect(
      said(
        play(
          () => -20,
          SCALES.filter(midi => !isOpenString(midi)),
        ),
      ),
    ).toEqual([
      expect.stringMatching(
        /^Everything is about 20 cents flat\. It may be your strings or your hand/,
      ),
    ]);
  });

  test('open strings in pure fifths are in tune', () => {
    expect(tags(play(midi => ({55: -3.9, 62: -2, 76: 2})[midi] ?? 0))).toEqual([]);
  });

  test('strings that were flat only while being tuned are not blamed, and one that stays flat is', () => {
    const strokes = times(4, [69, 62, 55, 76]).map(midi => ({midi, offCents: -25}));
    const music = played(createRandom(1), SCALES.slice(1));
    expect(tags(asHeard([...strokes, ...music])).join()).not.toMatch(/tun|open|hand/);
    const flatD = music.map(({midi, offCents}) => ({
      midi,
      offCents: offCents - (midi === 62 ? 25 : 0),
    }));
    expect(tags(asHeard(flatD))).toEqual(['openString 62']);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])('pure fifths are no fault in key %i', key => {
    const fourthFromA = key - 9;
    const centsOf = new Map(
      [0, 1, 2, 3, 4, 5, 6].map(step => {
        const fifths = fourthFromA + step;
        return [(9 + 7 * (fifths + 12)) % 12, 1.955 * fifths];
      }),
    );
    const scale = Array.from({length: 30}, (_, i) => 57 + i).filter(midi => centsOf.has(midi % 12));
    expect(tags(play(midi => centsOf.get(midi % 12), times(15, scale)))).toEqual(['pythagorean']);
  });

  test('one high leading note is not a temperament', () => {
    expect(tags(play(midi => (midi === 78 ? 10 : 0)))).toEqual(['biasedNote 78']);
  });
});

describe('one cause gives one finding', () => {
  test('a sharp note that is always reached by leap', () => {
    const tune = times(20, [64, 66, 67, 78, 67, 66, 64, 59, 60, 59, 57, 59]);
    expect(tags(play(midi => (midi === 78 ? 15 : 0), tune))).toEqual(['biasedNote 78']);
  });

  test('a note that is flat only from above', () => {
    const lean = (midi, index) => (midi === 72 && SCALES[index - 1] > midi ? -20 : 0);
    expect(said(play(lean))).toEqual([
      expect.stringMatching(/^C5 is (19|20|21) cents flat when you come down to it/),
    ]);
  });

  test('a drift is not also an offset', () => {
    expect(said(play((_, index) => (-16 * index) / SCALES.length))).toEqual([
      expect.stringMatching(/^Your pitch sank by 1[5-7] cents/),
    ]);
  });

  test('a note that swings ±25 is scattered, with no direction', () => {
    const swing = index => (Math.floor(index / UP_AND_DOWN.length) % 2 ? 25 : -25);
    expect(tags(play((midi, index) => (midi === 78 ? swing(index) : 0)))).toEqual([
      'scatteredNote 78',
    ]);
  });
});

test.each([44, 56])('in a scale, a note %i cents off is known by its place', cents => {
  expect(found(play(midi => (midi === 78 ? cents : 0)))).toMatchObject([
    {kind: 'biasedNote', midi: 78, cents: expect.closeTo(cents, -0.5)},
  ]);
});

test('a note that is always green is not to be practised', () => {
  expect(
    tags(
      play(midi => (midi === 78 ? 14 : 0)),
      {toleranceCents: 25},
    ),
  ).toEqual([]);
  expect(tags(melody(SCALES, midi => (midi === 78 ? 8 : 0)))).toEqual([]);
});

test('strokes on a finger that stays down are one placing', () => {
  const placing = randomUniform.source(createRandom(2))(-20, 20);
  const placings = G_MAJOR_MIDIS.map(midi => (isOpenString(midi) ? 0 : placing()));
  const strokes = G_MAJOR_MIDIS.flatMap(midi => times(8, [midi]));
  expect(tags(play((_, index) => placings[Math.floor(index / 8)], strokes))).toEqual([]);
});

test('a hand that wanders leaves each note’s mean less certain than one that jitters as far', () => {
  const [wandering, jittering] = [0.1, 1.6].map(
    pace =>
      read(play((midi, i) => (isOpenString(midi) ? 0 : 10 * Math.sin(pace * i)))).fit.stopped[0],
  );
  expect(wandering.standardError / jittering.standardError).toBeGreaterThan(1.1);
});

test('a trifle is no finding, however many notes show it', () => {
  const habit = ({midi, errorCents, progress}) => errorCents + 1 + progress + (midi === 78 ? 2 : 0);
  expect(tags(simulateNotes(createRandom(1), {noteCount: 20_000, habit}))).toEqual([]);
});

test('a wild note does not hide a biased one', () => {
  const lean = (midi, index) => ({71: index % 2 ? 30 : -30, 78: 12})[midi] ?? 0;
  expect(tags(play(lean, times(12, [64, 66, 67, 71, 72, 78, 79])))).toEqual([
    'scatteredNote 71',
    'biasedNote 78',
  ]);
});

test('the three costliest are named, in that order', () => {
  const leans = {59: 10, 66: -25, 72: 18, 81: -13};
  expect(tags(play(midi => leans[midi] ?? 0))).toEqual([
    'biasedNote 66',
    'biasedNote 72',
    'biasedNote 81',
  ]);
});

const habitsOfNotes = notes => habitsOf([concludeSession(playedSession(notes), notes).digest], 10);

describe('from digests alone', () => {
  const habitsOfPlayer = (habit, seed = 1) =>
    habitsOfNotes(simulateNotes(createRandom(seed), {noteCount: 2000, habit}));

  test('a biased and a scattered note are told apart', () => {
    const habit = ({midi, errorCents}) =>
      errorCents * (midi === 71 ? 2.5 : 1) + (midi === 78 ? 12 : 0);
    expect(habitsOfPlayer(habit).map(tagOf)).toEqual(['scatteredNote 71', 'biasedNote 78']);
  });

  test('nothing is said of a tuning that is past', () => {
    expect(habitsOfPlayer(({errorCents}) => errorCents + 8)).toEqual([]);
  });

  test('no habit gives nothing', () => {
    expect([1, 2, 3, 4, 5].flatMap(seed => habitsOfPlayer(note => note.errorCents, seed))).toEqual(
      [],
    );
    expect(habitsOf([], 10)).toEqual([]);
  });
});

describe('whatever is played', () => {
  const anyPlaying = fc
    .record({
      names: fc.array(fc.tuple(fc.integer({min: 55, max: 100}), fc.integer({min: -50, max: 50})), {
        minLength: 1,
        maxLength: 8,
      }),
      offset: fc.boolean(),
      scatter: fc.constantFrom(0, 1, 8, 40),
      strokes: fc.array(fc.tuple(fc.nat(7), fc.integer({min: -10, max: 10}), fc.nat(2000)), {
        maxLength: 200,
        size: 'max',
      }),
    })
    .map(({names, offset, scatter, strokes}) =>
      strokes.map(([name, error, length], index) => {
        const [midi, lean] = names[name % names.length];
        const cents = (offset ? names[0][1] : lean) + (scatter * error) / 10;
        const heard = {midi, cents: Math.max(-50, Math.min(50, cents)), confidence: 1};
        return {...heard, startMs: 2100 * index, durationMs: 80 + length};
      }),
    );

  test('there are at most three findings, by cost, on different notes, in whole sentences', () => {
    fc.assert(
      fc.property(anyPlaying, notes => {
        const before = JSON.stringify(notes);
        const findings = found(notes);
        const costs = findings.map(finding => finding.cost);
        const midis = findings.flatMap(finding =>
          finding.kind === 'place' ? [] : (finding.midi ?? []),
        );
        expect(findings.filter(one => !isOrdinaryTuning(one)).length).toBeLessThanOrEqual(3);
        expect(costs.every(Number.isFinite)).toBe(true);
        expect(costs).toEqual([...costs].sort((a, b) => b - a));
        expect(new Set(midis).size).toBe(midis.length);
        const habits = habitsOfNotes(notes);
        const sentences = [...findings, ...habits].map(inWords);
        expect(JSON.stringify(sentences)).not.toMatch(/NaN|∞|undefined|\{\{|findings\./);
        expect(JSON.stringify(notes)).toBe(before);
      }),
      {seed: 1, numRuns: 150},
    );
  });
});
