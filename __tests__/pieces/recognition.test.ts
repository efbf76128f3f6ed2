import {mean, range} from 'd3-array';
import fc from 'fast-check';
import * as v from 'valibot';
import {pieceNamer} from '../../format/pieces';
import {createWords} from '../../format/words';
import {findPiece, knownPieceSchema} from '../../practice/pieces';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {likenessesOf} from '../../practice/tries/likenesses';
import {lineOfPhrases} from '../../practice/tries/melodicLine';
import {diaryOf, recognitionRates} from '../../synth/diary';
import {createRandom} from '../../synth/random';
import {composeStudy, exerciseOn} from '../../synth/repertoire';
import {played} from '../support/takes';

const words = createWords('en', DEFAULT_SETTINGS);

/** The names of each day's pieces. */
function namesIn(...days) {
  const {sessions, repertoire} = diaryOf(days.map(day => (Array.isArray(day) ? day : played(day))));
  const nameOf = pieceNamer(repertoire, words);
  return sessions.map(({pieces}) =>
    pieces
      .map(({pieceId}) => nameOf(pieceId))
      .join(' + ')
      .replace(/\s/g, ' '),
  );
}

const scale = (tonic: number, isMinor = false) => exerciseOn(tonic, 'scale', isMinor).join(' ');
const arpeggio = (tonic: number, isMinor = false) =>
  exerciseOn(tonic, 'arpeggio', isMinor).join(' ');
const study = (seed: number, tonic: number, isMinor = false) => {
  const midis = composeStudy(createRandom(seed), tonic, isMinor, 160);
  return (from = 0, to = 160) => midis.slice(from, to).join(' ');
};
const [inD, otherInD, inBMinor] = [study(1, 62), study(2, 62), study(3, 59, true)];
const [D, D2, B] = ['Piece in D major', 'Piece in D major (2)', 'Piece in B minor'];
const PAUSE = '| | | |';
const TUNING = '69 69 62 69 62 55 62 69 76';

describe('an exercise names itself', () => {
  test.each([
    [scale(57), 'A major scale'],
    [scale(58), 'B♭ major scale'],
    [scale(61), 'D♭ major scale'],
    [scale(57, true), 'A minor scale'],
    ['57 59 60 62 64 66 68 69 67 65 64 62 60 59 57', 'A minor scale'],
    ['55 57 59 60 62 64 66 67', 'G major scale'],
    ['81 80 78 76 74 73 71 69', 'A major scale'],
    ['69 71 73 74 76 78 80 81 : 81 80 78 76 74 73 71 69', 'A major scale'],
    [arpeggio(55), 'G major arpeggio'],
    [arpeggio(62, true), 'D minor arpeggio'],
    [[...range(57, 69), ...range(69, 56, -1)].join(' '), words.t('pieces.kind.scale')],
  ])('%s', (text, name) => expect(namesIn(text)).toEqual([name]));

  test.each([
    ['a false start', `57 59 61 62 64 ${scale(57)}`],
    ['a stumble on the way down', scale(57).replace('71 69 68 66', '71 69 74 73 71 69 68 66')],
    ['its first and top notes lost', scale(57).slice(3).replace(' 81 ', ' , ')],
    ['a wrong note', scale(57).replace('73', '72')],
    ['no end', scale(57).slice(0, 60)],
    ['every note twice', scale(57).replace(/\d+/g, '$& $&')],
    ['three rounds in one breath', scale(57) + scale(57).slice(2).repeat(2)],
    ['the tuning just before it', `${TUNING} : ${scale(57)}`],
  ])('with %s', (_, text) => expect(namesIn(text)).toEqual(['A major scale']));

  test.each([
    [`${scale(57)} : ${scale(55)}`, 'A major scale + G major scale'],
    ['57 59 61 62 64 66 68 69 : 72 74 76 77 79 81 83 84', 'A major scale + C major scale'],
    [`${scale(55)} , ${scale(62)}`, 'G major scale + D major scale'],
    [`${scale(57)} , ${scale(57, true)}`, 'A major scale + A minor scale'],
    [scale(55) + arpeggio(55).slice(2), 'G major scale + G major arpeggio'],
    [`${scale(62)} : ${inD()}`, `D major scale + ${D}`],
  ])('beside another: %#', (text, names) => expect(namesIn(text, text)).toEqual([names, names]));

  test('and its tries are counted', () => {
    const [{pieces}] = diaryOf([
      played([scale(57), scale(57), scale(57), inD(), inD()].join(' | ')),
    ]).sessions;
    expect(pieces.map(({tries}) => tries)).toEqual([3, 2]);
  });

  test('but a run in a piece is the piece, and so is a drill of it', () => {
    const run = '62 64 66 67 69 71 73 74 76 78 79 81 83 85 86 85 83';
    const piece = `${inD(0, 80)} ${run} ${inD(80)}`;
    expect(namesIn(piece, `${run} | ${run} | ${piece}`)).toEqual([D, D]);
  });
});

test.each([TUNING, `${TUNING} | ${TUNING} ${TUNING}`, '71 73 74', '71'])('%s is no piece', text => {
  expect(namesIn(text)).toEqual(['']);
});

describe('a piece is known again', () => {
  const spoilt = (every: number, change: (midi: number) => string) =>
    inD()
      .split(' ')
      .map((midi, at) => (at % every === 3 ? change(Number(midi)) : midi))
      .join(' ');
  test.each([
    ['at a third of the tempo', played(inD(), 1200)],
    ['from the middle', inD(70, 110)],
    ['with halts, going back', `${inD(0, 50)} | ${inD(42, 100)} ${PAUSE} ${inD(100)}`],
    ['from a drill alone', Array(3).fill(inD(30, 50)).join(' | ')],
    ['after a short drill', `${inD(60, 70)} | ${inD(60, 70)} ${PAUSE} ${inD()}`],
    ['with a note in ten lost', spoilt(10, () => '')],
    ['with a note in ten wrong', spoilt(10, midi => `${midi + 1}`)],
    ['40 cents flat', inD().replace(/\d+/g, '$&-40')],
  ])('%s', (_, again) => expect(namesIn(inD(), again)).toEqual([D, D]));

  test.each([
    ['two halves', [inD(0, 80), inD(80)]],
    ['a few bars', [inD(90, 112)]],
    ['its end', [inD(60)]],
  ])('and what was heard first as %s becomes one piece with its true opening', (_, parts) => {
    const {repertoire} = diaryOf([...parts, inD()].map(text => played(text)));
    expect(repertoire.map(({opening}) => opening)).toEqual([
      diaryOf([played(inD())]).repertoire[0].opening,
    ]);
  });

  test('with a drill that is too plain to align', () => {
    const bars = '66 67 69 71 73 74 73 71';
    const piece = `${inD(0, 80)} ${bars} ${inD(80)}`;
    expect(namesIn(`${bars} | ${bars} | ${bars} ${PAUSE} ${piece}`)).toEqual([D]);
  });

  test('and a repeat is aligned with its own copy, though that lost a note', () => {
    const [theme, middle] = [inD(0, 60), inD(60)].map(text => text.split(' ').map(Number));
    const source = lineOfPhrases([[...theme, ...middle], theme.filter((_, at) => at !== 2)]);
    const likenesses = finish(
      likenessesOf(lineOfPhrases([[...theme, ...middle, ...theme]]), [source]),
    );
    expect(likenesses.map(likeness => likeness.source.to)).toEqual([160, 219]);
  });

  test('and playing it again teaches nothing', () => {
    const {repertoire} = diaryOf([played(`${inD(30, 60)} | ${inD(30, 60)} | ${inD()} | ${inD()}`)]);
    expect(repertoire[0].melody.length).toBeLessThanOrEqual(160);
    expect(diaryOf([played(inD()), played(inD(20, 90))], repertoire, 'later').repertoire).toBe(
      repertoire,
    );
  });
});

describe('other music is another piece', () => {
  test.each([
    ['in the same key', otherInD(), D2],
    ['the same a tone lower', inD().replace(/\d+/g, midi => `${midi - 2}`), 'Piece in C major'],
    ['the same in the minor', study(1, 62, true)(), 'Piece in D minor'],
    ['with the same first bars', `${inD(0, 12)} ${otherInD(12)}`, D2],
  ])('%s', (_, other, name) => expect(namesIn(inD(), other, inD())).toEqual([D, name, D]));

  test.each([
    ['its minor', {73: 72, 78: 77, 61: 60, 66: 65}],
    ['the next key', {68: 67, 80: 79}],
  ])('a scale in thirds and %s', (_, altered) => {
    const thirds = exerciseOn(57, 'scale').flatMap((midi, at, all) => [midi, all[at + 2] ?? 57]);
    const texts = [thirds, thirds.map(midi => altered[midi] ?? midi)].map(midis => midis.join(' '));
    expect(new Set(namesIn(...texts)).size).toBe(2);
  });

  test('though a few bars of a known piece lead into it', () => {
    expect(namesIn(inD(), `${inD(30, 60)} : ${otherInD()}`, otherInD())[2]).toBe(D2);
  });

  test('in one session, each with its own notes', () => {
    const notes = played([TUNING, inD(), inBMinor(), inD(40, 100)].join(` ${PAUSE} `));
    const [{pieces}] = diaryOf([notes]).sessions;
    const span = (from: number, to: number) => ({
      fromMs: notes[9 + from].startMs,
      toMs: notes[8 + to].startMs,
    });
    expect(pieces.map(({spans, figures}) => [spans, figures.all.count])).toEqual([
      [[span(0, 160), span(320, 380)], 220],
      [[span(160, 320)], 160],
    ]);
  });

  test.each([',', ':', '|'])('two known pieces stay two across "%s"', gap => {
    expect(namesIn(inD(), inBMinor(), `${inD()} ${gap} ${inBMinor()}`)).toEqual([
      D,
      B,
      `${D} + ${B}`,
    ]);
  });

  /** Folk songs as beginners learn them: all short, all in A major, and on the same six notes. */
  const SONGS = [
    'AAEEFFE- DDCCBBA- EEDDCCB- EEDDCCB- AAEEFFE- DDCCBBA-',
    'ECC- DBB- ABCDEEE- ECCCDBBB ACEECCC- BBBBBCD- CCCCCDE- ECCCDBBB ACEECCC-',
    'ABCDEEEE FDaFE- FDaFE- EDDDDCCC CBBBACE- EDDDDCCC CBBBA-',
    'C-CBA-A- B-BDCBA- E-EDC-C- BABCA- C-CDE-E- F-F-EDC- C-CDE-E- F-F-E- C-CBA-A- B-BDCBA- E-EDC-C- BABCA-',
    'A-ABC-CD E-FEC- E-DCB- D-CBA- A-ABC-CD E-FEC- E-DCB-CB A-',
    'CCDEEDCB AABCCBB- CCDEEDCB AABCBAA-',
  ];
  function sung(songs: string[], gapMs: number) {
    let endMs = 0;
    return songs.flatMap(song =>
      song.match(/\w-?/g).map((word, at) => {
        const startMs = endMs + (at === 0 ? gapMs : 30);
        endMs = startMs + 400 * word.length;
        const midi = {A: 69, B: 71, C: 73, D: 74, E: 76, F: 78, a: 81}[word[0]];
        return {startMs, durationMs: endMs - startMs, midi, cents: 0, confidence: 1};
      }),
    );
  }

  test('so are a beginner’s songs, each played three times on a day of its own', () => {
    const {sessions} = diaryOf([...SONGS, ...SONGS].map(song => sung([song, song, song], 4000)));
    const ids = sessions.map(({pieces}) => pieces.map(({pieceId}) => pieceId).join());
    expect(ids.map(id => ids.indexOf(id))).toEqual([...SONGS.keys(), ...SONGS.keys()]);
  });

  test('and so they are with every note of one length', () => {
    const even = SONGS.map(song => song.replace(/-/g, ''));
    expect(diaryOf([sung(even, 4000)]).repertoire).toHaveLength(SONGS.length);
  });

  test.each([3000, 12_000])('a beginner’s songs are told apart, %i ms after each other', gapMs => {
    const {sessions} = diaryOf([
      sung(SONGS, gapMs),
      sung([...SONGS].reverse(), gapMs),
      sung([SONGS[0]], 0),
    ]);
    const [first, second, third] = sessions.map(({pieces}) => pieces.map(({pieceId}) => pieceId));
    expect(first).toHaveLength(SONGS.length);
    expect([second.reverse(), third]).toEqual([first, [first[0]]]);
  });
});

test('a pupil’s weeks of mixed practice are put under their pieces', () => {
  const rates = [1, 2, 3].map(seed => recognitionRates(range(60, 0, -5), seed, 14));
  expect(mean(rates, rate => rate.recognised)).toBeGreaterThan(0.93);
  expect(mean(rates, rate => rate.confused)).toBeLessThan(0.03);
  expect(mean(rates, rate => rate.extraPieces)).toBeLessThan(2);
});

test('any notes give pieces that can be stored, in spans that never overlap', () => {
  const bars = fc
    .tuple(fc.constantFrom(inD, inBMinor), fc.nat(159), fc.nat(80))
    .map(([of, from, size]) => of(from, from + size + 1));
  const noise = fc
    .array(fc.integer({min: 55, max: 100}), {minLength: 1, maxLength: 30})
    .map(midis => midis.join(' '));
  const part = fc.oneof(bars, noise, fc.constantFrom(scale(55), arpeggio(57), TUNING));
  const day = fc.array(fc.tuple(part, fc.constantFrom('', ',', ':', '|', PAUSE)), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.array(day, {maxLength: 3}), days => {
      const {sessions, repertoire} = diaryOf(days.map(parts => played(parts.flat().join(' '))));
      expect(v.parse(v.array(knownPieceSchema), JSON.parse(JSON.stringify(repertoire)))).toEqual(
        repertoire,
      );
      expect(
        repertoire.filter(
          ({kind, melody, opening}) => !opening.length || (kind === 'music' && !melody),
        ),
      ).toEqual([]);
      for (const {pieces} of sessions) {
        expect(pieces.map(({pieceId}) => findPiece(repertoire, pieceId).id)).toEqual([
          ...new Set(pieces.map(({pieceId}) => pieceId)),
        ]);
        const spans = pieces.flatMap(piece => piece.spans).sort((a, b) => a.fromMs - b.fromMs);
        expect(
          spans.filter(({fromMs, toMs}, at) => fromMs > toMs || fromMs <= spans[at - 1]?.toMs),
        ).toEqual([]);
      }
    }),
    {seed: 1, numRuns: 60, endOnFailure: true},
  );
});
