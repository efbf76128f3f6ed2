import {joinPieces, partsOf, renamePiece, splitOff, tidyRepertoire} from '../../practice/pieces';
import {finish} from '../../practice/steps';
import {diaryOf} from '../../synth/diary';
import {createRandom} from '../../synth/random';
import {composeStudy, exerciseOn} from '../../synth/repertoire';
import {played} from '../support/takes';

const [FIRST, SECOND] = [1, 2].map(seed =>
  composeStudy(createRandom(seed), 62, false, 100).join(' '),
);
const SCALE = exerciseOn(57, 'scale').join(' ');
const PAUSE = ' | | | | ';

const practise = (days: string[], known = []) =>
  diaryOf(
    days.map(text => played(text)),
    known,
    `of${known.length}-`,
  );
const idsIn = ({sessions}) => sessions.map(({pieces}) => pieces.map(({pieceId}) => pieceId));

describe('two pieces that were taken for one', () => {
  const text = `${FIRST} , ${SECOND}`;
  const {sessions, repertoire} = practise([text]);
  const [{id, analysis, pieces}] = sessions;
  const parts = partsOf(analysis, pieces[0]);
  const split = finish(splitOff(repertoire, id, analysis, pieces[0].pieceId, parts[1]));
  const ids = split.played.map(({pieceId}) => pieceId);

  test('are offered as parts, and split there', () => {
    expect(pieces).toHaveLength(1);
    expect(split.played.map(({figures}) => figures.all.count)).toEqual([100, 100]);
    expect(split.staleIds).toEqual([pieces[0].pieceId]);
  });

  test('stay apart on later days, even with no breath between them', () => {
    const later = practise([SECOND, FIRST, text, `${FIRST} ${SECOND}`], split.repertoire);
    expect(idsIn(later)).toEqual([[ids[1]], [ids[0]], ids, ids]);
  });

  test('can be joined again', () => {
    const joined = joinPieces(split.repertoire, ids[0], ids[1]);
    expect(idsIn(practise([SECOND, text], joined))).toEqual([[ids[0]], [ids[0]]]);
  });

  test('each show their own opening, whichever is split off', () => {
    const other = finish(splitOff(repertoire, id, analysis, pieces[0].pieceId, parts[0]));
    const openings = ({repertoire: known}) => known.map(({opening}) => opening);
    expect(openings(other).reverse()).toEqual(openings(split));
  });
});

test('pieces that the player named differently are never joined unasked', () => {
  const {repertoire} = practise([FIRST, SECOND]);
  const named = renamePiece(
    renamePiece(repertoire, repertoire[0].id, 'Minuet'),
    repertoire[1].id,
    'Trio',
  );
  const oneNamed = renamePiece(repertoire, repertoire[1].id, 'Trio');
  const namesAfter = known =>
    practise([`${FIRST} ${SECOND}`], known).repertoire.map(({name}) => name);
  expect([namesAfter(named), namesAfter(oneNamed)]).toEqual([['Minuet', 'Trio'], ['Trio']]);
});

describe('a label', () => {
  const {sessions, repertoire} = practise(
    [[SCALE, FIRST], [SECOND], [FIRST, SECOND], [SCALE]].map(day => day.join(PAUSE)),
  );
  const namesWith = (labels: string[], known = repertoire) =>
    finish(
      tidyRepertoire(
        known,
        sessions.map((session, at) => ({...session, label: labels[at] ?? ''})),
      ),
    ).map(({name}) => name);

  test.each([
    ['names the one piece beside a scale', ['Kayser 1'], ['', 'Kayser 1', '']],
    ['names each of its own', ['Kayser 1', 'Kayser 2'], ['', 'Kayser 1', 'Kayser 2']],
    ['of a session with two pieces names neither', ['', '', 'Lesson'], ['', '', '']],
    ['that is used for two pieces names neither', ['Studies', 'studies'], ['', '', '']],
    ['leaves a scale its own name', ['', '', '', 'Scales'], ['', '', '']],
  ])('%s', (_, labels, names) => expect(namesWith(labels)).toEqual(names));

  test('gives way to the name that the player chose', () => {
    expect(namesWith(['Monday'], renamePiece(repertoire, repertoire[1].id, 'Gavotte'))[1]).toBe(
      'Gavotte',
    );
  });
});
