import {lastTimeInWords, pieceNamer, withoutNames} from '../../format/pieces';
import {shareTextOf} from '../../format/shareText';
import {joinCandidates} from '../../practice/history/joinCandidates';
import {renamePiece} from '../../practice/pieces';
import {placesOf} from '../../practice/places';
import {advise, leadingUpTo} from '../../practice/report/advice';
import {pieceResultsOf} from '../../practice/report/pieceResults';
import {spanOfPlace} from '../../practice/report/placeSpan';
import {recogniseSession} from '../../practice/sessions/recogniseSession';
import {finish} from '../../practice/steps';
import {spanAfterTap} from '../../screens/pieces/spanChoice';
import {asHeard} from '../../synth/intentions';
import {playedSession} from '../../synth/playedSession';
import {createRandom} from '../../synth/random';
import {composeStudy} from '../../synth/repertoire';
import {english, read} from '../support/advice';
import {times} from '../support/melodies';

const STUDY = composeStudy(createRandom(3), 63, false, 160);
const PLACE = {from: 80, to: 83};

const playing = (centsAt: (place: number) => number) =>
  asHeard(STUDY.map((midi, place) => ({midi, offCents: centsAt(place)})));

/** Every note is that far off, to a side that has nothing to do with the note. */
function missingBy(centsAt: (place: number) => number) {
  const random = createRandom(1);
  return playing(place => (random() < 0.5 ? 1 : -1) * centsAt(place));
}

/** A session a day, of `{notes, ...occasion}` each. */
function practise(days) {
  let repertoire = [];
  const sessions = days.map(({notes, ...occasion}, day) => {
    const played = playedSession(notes, {start: new Date(2020, 2, 1 + day, 18), ...occasion});
    const recognised = finish(recogniseSession(repertoire, played, notes));
    ({repertoire} = recognised);
    return recognised.session;
  });
  return {sessions, repertoire, last: sessions.at(-1)};
}

const tidy = {notes: missingBy(() => 3)};
const loose = {notes: missingBy(place => (place % 2 ? 22 : 3))};

test.each([
  ['on its first day', [tidy], /^first time$/],
  ['played as before', [tidy, tidy], /^last time 100\s%$/],
  ['played better', [loose, tidy], /^better than last time \([45]\d\s%\)$/],
  ['played worse', [tidy, loose], /^last time was better \(100\s%\)$/],
  ['after a day that is left out', [tidy, {...loose, leftOut: true}, tidy], /^last time 100\s%$/],
  ['after another tolerance', [{...loose, toleranceCents: 25}, loose], /^last time 1 Mar 2020$/],
  ['after another temperament', [{...loose, temperament: 'pythagorean'}, loose], /1 Mar 2020/],
  ['closer, but no more often in tune', [{notes: missingBy(() => 7)}, tidy], /^last time 100\s%$/],
])('a piece %s', (_, days, sentence) => {
  const {sessions, last} = practise(days);
  expect(pieceResultsOf(last, sessions).map(result => lastTimeInWords(result, english))).toEqual([
    expect.stringMatching(sentence),
  ]);
});

test('a flat hand does not look better on a day without open strings', () => {
  const tuning = times(3, [69, 62, 55, 76]).map(midi => ({midi, offCents: 0}));
  const flat = STUDY.map(midi => ({midi, offCents: -20}));
  const {sessions, last} = practise(
    [[...tuning, ...flat], flat].map(day => ({notes: asHeard(day)})),
  );
  expect(pieceResultsOf(last, sessions)).toMatchObject([
    {accuracy: 100, last: {accuracy: null, change: 'unclear'}},
  ]);
});

describe('a place that is flat once a day', () => {
  const random = createRandom(2);
  const days = Array.from({length: 6}, () => ({
    notes: playing(at => 8 * (random() - 0.5) - (PLACE.from <= at && at < PLACE.to ? 30 : 0)),
  }));
  const {sessions, repertoire, last} = practise(days);
  const adviceOn = (day: number) =>
    finish(advise(read(days[day].notes), leadingUpTo(sessions[day].id, sessions)));
  const advice = adviceOn(5);
  const {notes} = days[5];
  const span = {fromMs: notes[PLACE.from].startMs, toMs: notes[PLACE.to - 1].startMs};

  test('is named once it has lasted, and never from later days', () => {
    expect(advice.findings).toMatchObject([{kind: 'place', daysRunning: 6, spans: [span]}]);
    expect(adviceOn(0).findings).toEqual([]);
  });

  test('is shown as Trends knows it, also if the session has not named it', () => {
    const [place] = finish(placesOf(sessions)).weak;
    const unnamed = {...advice, places: {...advice.places, weak: []}};
    expect([advice, unnamed].map(one => spanOfPlace(place, one, last))).toEqual([span, span]);
    const firstNote = {...place, midis: place.midis.slice(0, 1)};
    expect(spanOfPlace(firstNote, advice, last).fromMs).toBe(span.fromMs);
    expect(spanOfPlace({...place, pieceId: 'gone'}, advice, last)).toBeUndefined();
  });

  test("is shared with its piece, under the player's name only if asked", () => {
    const named = renamePiece(repertoire, repertoire[0].id, 'For Anna');
    const results = pieceResultsOf(last, sessions);
    const [plain, own] = [withoutNames(named), named].map(pieces =>
      shareTextOf(last, advice, english, {results, nameOf: pieceNamer(pieces, english)}),
    );
    expect(own).toMatch(/• For Anna: .* 6 days running/);
    expect(own).toMatch(/What you played\nFor Anna: 98\s% in tune · .* · last time 98\s%/);
    expect(plain).toBe(own.replaceAll('For Anna', 'Piece in E♭ major'));
  });
});

const piece = (id: string, more = {}) => ({id, name: '', kind: 'music', key: null, ...more});

test('pieces of one name are numbered', () => {
  const key = {signature: -1, mode: 'minor'};
  const pieces = [piece('a', {key}), piece('b', {key, kind: 'scale'}), piece('c', {key})];
  expect(['a', 'b', 'c'].map(pieceNamer(pieces, english))).toEqual([
    'Piece in D minor',
    'D minor scale',
    'Piece in D minor (2)',
  ]);
});

test('the likeliest piece to join comes first', () => {
  const key = {signature: 1, mode: 'major'};
  const own = piece('own', {name: 'Minuet', key});
  const others = [
    piece('scale', {kind: 'scale', key}),
    piece('old'),
    piece('recent'),
    piece('same key', {key}),
    piece('namesake', {name: 'minuet'}),
  ];
  const sessions = ['old', 'recent', 'scale'].map(pieceId => ({pieces: [{pieceId}]}));
  expect(joinCandidates(own, [own, ...others], sessions)).toEqual([...others].reverse());
});

test('parts are chosen in a row, and never across other music', () => {
  const span = (fromMs: number, toMs: number) => ({fromMs, toMs});
  const after = (...parts) =>
    parts.reduce((chosen, part) => spanAfterTap(chosen, part, [span(0, 30), span(50, 60)]), null);
  expect(after(span(20, 30), span(0, 5))).toEqual(span(0, 30));
  expect(after(span(20, 30), span(50, 55))).toEqual(span(50, 55));
  expect(after(span(0, 5), span(20, 30), span(10, 15))).toBeNull();
});
