import {piecesOf, searchByLabel, sessionsOfPiece} from '../../practice/pieces';
import {sessionOn} from '../support/sessionOn';

const labelled = labels => labels.map(label => sessionOn('2027-01-04T10:00', {label}));

test('labels that differ in case or width are one piece, named as it was last spelled', () => {
  const sessions = labelled(['kreutzer 2', 'Scales', '', 'Ｋreutzer ２', 'Kreutzer 2']);
  expect(piecesOf(sessions)).toEqual([
    {key: 'kreutzer 2', label: 'Kreutzer 2'},
    {key: '', label: ''},
    {key: 'scales', label: 'Scales'},
  ]);
  expect(sessionsOfPiece(sessions, 'kreutzer 2')).toHaveLength(3);
  expect(sessionsOfPiece(sessions, '')).toEqual([sessions[2]]);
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
    expect(searchByLabel(labelled(all), typed).map(session => session.label)).toEqual(expected);
  });
});
