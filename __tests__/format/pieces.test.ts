import {pieceNamer} from '../../format/pieces';
import {createWords} from '../../format/words';
import type {Piece} from '../../practice/pieces/piece';
import {LANGUAGES, type Language} from '../../practice/sessions/settings';

const A_MAJOR = {signature: 3, mode: 'major'} as const;
const D_MINOR = {signature: -1, mode: 'minor'} as const;

function namesOf(some: Partial<Piece>[], language: Language = 'en') {
  const pieces = some.map(({name = '', kind = 'music', key = D_MINOR}, index) => ({
    id: `p${index}`,
    name,
    kind,
    key,
  }));
  const words = createWords(language, {noteNaming: 'language', spelling: 'sharps'});
  return pieces.map(({id}) => id).map(pieceNamer(pieces, words));
}

test("a piece bears the player's name, or else one from its kind and key", () => {
  expect(namesOf([{name: 'Kreutzer 2'}, {kind: 'scale', key: A_MAJOR}, {}, {key: null}])).toEqual([
    'Kreutzer 2',
    'A major scale',
    'Piece in D minor',
    'Piece',
  ]);
});

test.each(LANGUAGES)('no two pieces share a name in %s', language => {
  const twice: Partial<Piece>[] = [
    {},
    {key: null},
    {kind: 'scale'},
    {kind: 'arpeggio'},
    {name: 'Gavotte'},
  ];
  expect(new Set(namesOf([...twice, ...twice], language)).size).toBe(10);
});

test("later namesakes are numbered, and the player's text stays text", () => {
  const name = '{{number}} $t(common.back) <b>';
  expect(namesOf([{}, {name}, {}, {name}])).toEqual([
    'Piece in D minor',
    name,
    'Piece in D minor (2)',
    `${name} (2)`,
  ]);
});
