import fc from 'fast-check';
import {recentLabels} from '../../practice/history/labels';
import {sessionSearch} from '../../practice/history/search';
import {sessionOn} from '../support/sessionOn';

const piecesIn = sessions =>
  sessions.flatMap(one => one.pieces ?? []).map(one => ({id: one.pieceId}));
const searched = (sessions, typed) => sessionSearch(sessions, piecesIn(sessions), id => id)(typed);
const labelled = labels => labels.map(label => sessionOn('2027-01-04T10:00', {label}));

test('labels that differ in case or width are one, as it was last spelled', () => {
  const sessions = labelled(['kreutzer 2', 'Scales', '', 'Ｋreutzer ２', 'Kreutzer 2']);
  expect(recentLabels(sessions)).toEqual(['Kreutzer 2', 'Scales']);
});

test.each([
  ['Ševčík op. 8', 'Sevcik op. 8', 1],
  ['Lutosławski', 'lutoslawski', 1],
  ['Étude'.normalize('NFD'), 'etude', 1],
  ['Лёгкий этюд', 'легкий этюд', 1],
  ['B♭ major', 'Bb major', 1],
  ['F♯ minor', 'F# minor', 1],
  ['B♭ major', 'B major', 2],
  ['バッハ', 'パッハ', 2],
])('"%s" and "%s" are %i label(s)', (one, other, count) => {
  expect(recentLabels(labelled([one, other]))).toHaveLength(count);
});

describe('letters and numbers in a search match whole', () => {
  const all = [
    ...['A major scale', 'G major scale', 'A minor scale', 'B♭ major scale', 'B major scale'],
    ...['Kreutzer 2', 'Kreutzer no.2', 'Kreutzer 12', 'Kreutzer 23', 'Bach BWV 1001', 'BWV1006'],
    ...['Sonata II', 'Sonata III', 'Gamme de mi mineur', 'Gamme de la mineur', 'Vivaldi'],
    ...['A大调音阶', 'G大调音阶', 'Гамма до мажор', 'Донт мажор', 'Tonleiter 03'],
  ];

  test.each([
    ['A major scale', ['A major scale']],
    ['a major', ['A major scale']],
    ['D major scale', []],
    ['B major', ['B major scale']],
    ['Bb major', ['B♭ major scale']],
    ['Kreutzer 2', ['Kreutzer 2', 'Kreutzer no.2']],
    ['kruetzer 12', ['Kreutzer 12']],
    ['Kreutzer 3', []],
    ['BWV 1004', []],
    ['BWV 1006', ['BWV1006']],
    ['bwv1001', ['Bach BWV 1001']],
    ['sonata ii', ['Sonata II']],
    ['mi mineur', ['Gamme de mi mineur']],
    ['до мажор', ['Гамма до мажор']],
    ['A大调', ['A大调音阶']],
    ['音', ['A大调音阶', 'G大调音阶']],
    ['viv', ['Vivaldi']],
    ['leiter 3', ['Tonleiter 03']],
    ['G minor', []],
    ['K', ['Kreutzer 2', 'Kreutzer no.2', 'Kreutzer 12', 'Kreutzer 23']],
    ['Kreutzer 1', ['Kreutzer 12']],
    ['Kreutzer 1 ', []],
    ['B ', ['B major scale']],
  ])('"%s"', (typed, expected) => {
    expect(searched(labelled(all), typed).map(session => session.label)).toEqual(expected);
  });

  test.each(['Kreutzer 12', 'Bach BWV 1001', 'A minor scale', 'Гамма до мажор', 'G大调音阶'])(
    '"%s" is found after each letter',
    label => {
      const sessions = labelled(all);
      const typings = [...label].map((_, at) => label.slice(0, at + 1));
      expect(
        typings.filter(typed => !searched(sessions, typed).some(one => one.label === label)),
      ).toEqual([]);
    },
  );

  test('a session is found by any one of its pieces, but not by words from two', () => {
    const sessions = [
      ['A minor scale', 'Piece in G major'],
      ['A major scale', 'Kreutzer 2'],
      null,
    ].map(names => ({label: '', pieces: names && names.map(pieceId => ({pieceId}))}));
    expect(['A major', 'kreu', 'scale'].map(typed => searched(sessions, typed))).toEqual([
      [sessions[1]],
      [sessions[1]],
      sessions.slice(0, 2),
    ]);
  });

  test('every label finds itself', () =>
    fc.assert(
      fc.property(fc.string({unit: 'grapheme', maxLength: 20}), label => {
        const sessions = labelled([...all, label]);
        expect(searched(sessions, label)).toContain(sessions.at(-1));
      }),
      {seed: 1},
    ));
});

describe('search', () => {
  const LONG = 'Mendelssohn, Violin Concerto in E minor, 1st movement';
  const LONG_TWIN = 'Mendelssohn, Violin Concerto in E minor, 3rd movement';
  const all = [
    'Kreutzer 2',
    'Kreutzer 3',
    'Ševčík op. 8',
    '音階練習',
    'Гаммы',
    LONG,
    LONG_TWIN,
    '',
  ];

  test.each([
    ['  ', all],
    ['kreutzer', ['Kreutzer 2', 'Kreutzer 3']],
    [' KREUTZER  2 ', ['Kreutzer 2']],
    ['kruetzer', ['Kreutzer 2', 'Kreutzer 3']],
    ['sevcik', ['Ševčík op. 8']],
    ['音階', ['音階練習']],
    ['гамм', ['Гаммы']],
    ['3rd movement', [LONG_TWIN]],
    [LONG, [LONG]],
    ['mendelssohn 3rd', [LONG_TWIN]],
    ['paganini', []],
    ['.*', []],
  ])('"%s"', (typed, expected) => {
    expect(searched(labelled(all), typed).map(session => session.label)).toEqual(expected);
  });
});
