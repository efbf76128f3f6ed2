import {parseAnalyzeOptions} from '../../cli/options';
import {createProgressLine} from '../../cli/progress';

const termsOf = (option: string, typed: string) =>
  parseAnalyzeOptions([option, typed, 'take.wav']).conditions;

test.each([
  ['442Hz', 442],
  ['442 hz', 442],
  ['442,5', 442.5],
  ['A=441.5', 441.5],
  [' ４４３ ', 443],
])('--a4 %s', (typed, a4Hz) => expect(termsOf('--a4', typed)).toMatchObject({a4Hz}));

test.each(['15', '±15', '15¢', '+/-15 cents'])('--tolerance %s', typed =>
  expect(termsOf('--tolerance', typed)).toMatchObject({toleranceCents: 15}),
);

test.each([
  ['G', 1, 'major'],
  ['g major', 1, 'major'],
  ['GM', 1, 'major'],
  ['Gm', -2, 'minor'],
  ['b', 5, 'major'],
  ['Bb', -2, 'major'],
  ['B♭ Minor', -5, 'minor'],
  ['e-flat', -3, 'major'],
  ['F# min', 3, 'minor'],
  ['C sharp minor', 4, 'minor'],
])('--key %s', (typed, signature, mode) =>
  expect(termsOf('--key', typed).key).toEqual({signature, mode}),
);

test.each([
  [true, ['Analysing: 1:30 of 10:00', 'Analysing: 2:00', '']],
  [false, []],
])('progress is drawn a few times a second, if there is a terminal: %s', (isTTY, lines) => {
  jest.useFakeTimers();
  const write = jest.fn();
  const progress = createProgressLine({isTTY, write, cursorTo() {}, clearLine() {}});
  progress.show(1000, 600_000);
  jest.advanceTimersByTime(250);
  progress.show(90_000, 600_000);
  progress.show(91_000, 600_000);
  jest.advanceTimersByTime(250);
  progress.show(120_000, null);
  progress.clear();
  expect(write.mock.calls.flat()).toEqual(lines);
});
