import {createFrame} from '../../pitch/frames/frame';
import {createDisplay} from '../../pitch/live/display';
import {createSecondNote} from '../../pitch/live/secondNote';
import {series, trackOf, vibrato} from './made';

/** `show` holds a lead for some hops, and gives the kind of the last reading. */
function showing(beliefs = {}, candidate = {}, confidence = 1) {
  const frame = createFrame(
    0,
    () => {},
    () => false,
  );
  Object.assign(frame.candidates, {count: 1, confidence});
  Object.assign(frame.candidates.loudest, {hz: 330, power: 0.001}, candidate);
  const display = createDisplay(frame, {piano: 0, speech: 0, ...beliefs}, 440, 10);
  let hop = 0;
  return function show(hops: number, lead) {
    return series(hops, () => display.read(++hop, lead, null).kind).at(-1);
  };
}

test.each([
  ['a bowed note', 'pitch', trackOf([20]), {}],
  ['a released note', 'silent', trackOf([10], [10, {db: -31}]), {}],
  ['a softer new stroke', 'pitch', trackOf([10], [10, {db: -31, novelty: 1}]), {}],
  ['a soft note', 'faint', trackOf([20, {db: -55}]), {}],
  ['a distant note', 'silent', trackOf([20, {db: -85}]), {}],
  ['a soft noise', 'silent', trackOf([20, {db: -55, confidence: 0.5}]), {}],
  ['a soft note dying away', 'silent', trackOf([10, {db: -52}], [10, {db: -66}]), {}],
  ['a moving pitch amid talk', 'silent', trackOf([20, {pitch: i => 6000 + 5 * i}]), {speech: 1}],
  ['a still pitch amid talk', 'pitch', trackOf([20]), {speech: 1}],
  ['a long vibrato amid talk', 'pitch', trackOf([40, {pitch: vibrato(15)}]), {speech: 1}],
  ['a stretched string beside a piano', 'silent', trackOf([20, {inharmonicity: 4.5}]), {piano: 1}],
  ['a bowed note beside a piano', 'pitch', trackOf([20]), {piano: 1}],
])('%s reads as %s', (_, kind, lead, beliefs) => {
  expect(showing(beliefs)(15, lead)).toBe(kind);
});

test('a note that was shown is not faint as it dies under the gate', () => {
  const show = showing();
  show(5, trackOf([20, {db: -45}]));
  expect(show(15, trackOf([20, {db: -45}], [10, {db: -53}]))).toBe('silent');
});

test.each([
  ['a low tone', 'outOfRange', 15, {hz: 135}, 1],
  ['a passing one', 'silent', 8, {hz: 135}, 1],
  ['a soft one', 'silent', 15, {hz: 135, power: 1e-6}, 1],
  ['a piano’s', 'silent', 15, {hz: 135, inharmonicity: 7}, 1],
  ['a noisy one', 'silent', 15, {hz: 135}, 0.5],
  ['mains hum', 'silent', 15, {hz: 150}, 1],
  ['a tone too loud for hum', 'outOfRange', 15, {hz: 150, power: 0.03}, 1],
])('without a lead, %s reads as %s', (_, kind, hops, candidate, confidence) => {
  expect(showing({}, candidate, confidence)(hops, null)).toBe(kind);
});

test('a reason is remembered through a change of note', () => {
  const show = showing();
  show(15, trackOf([20, {db: -55}]));
  expect([show(8, null), show(4, null)]).toEqual(['faint', 'silent']);
});

describe('the second note', () => {
  const string = pitch => trackOf([32, {pitch}]);

  test('is the centre of its vibrato, and never has the lead’s name', () => {
    expect(createSecondNote()(1, 60, string(vibrato(30, 6405, 16)))).toEqual({midi: 64, cents: 5});
    expect(createSecondNote()(1, 64, string(6405))).toBeNull();
  });

  test.each([
    ['does not change at once', 10, 60, string(6410), 0],
    ['changes after 160 ms', 15, 60, string(6410), 10],
    ['outlasts its string', 10, 60, null, 0],
    ['goes after 160 ms', 16, 60, null, undefined],
    ['goes with the lead', 2, 62, null, undefined],
  ])('%s', (_, hop, leadMidi, track, cents) => {
    const secondNote = createSecondNote();
    secondNote(1, 60, string(6400));
    expect(secondNote(hop, leadMidi, track)?.cents).toBe(cents);
  });
});
