import {readGoalForm} from '../../practice/goals/goalForm';
import {localDayOf} from '../../practice/calendar/localDay';

const TODAY = localDayOf(new Date(2027, 2, 10));
const read = fields =>
  readGoalForm(
    {metric: 'accuracy', target: '85', noteScope: null, deadline: null, ...fields},
    TODAY,
  );

test.each([
  ['85', 85],
  [' 85 % ', 85],
  ['85\u202f%', 85],
  ['7,5', 7.5],
  ['85.', 85],
  ['８５％', 85],
  ['７．５', 7.5],
  ['７。５', 7.5],
  ['100', 100],
])('the target %j is %d', (target, value) => {
  expect(read({target})).toMatchObject({terms: {target: value}, errors: {}});
});

test.each([
  ['meanAbsCents', '7.25¢', 7.25],
  ['meanAbsCents', '± 8 cents', 8],
  ['weeklyMinutes', '1,000', 1000],
  ['weeklyMinutes', '1.200 min', 1200],
  ['weeklyMinutes', '2 h', undefined],
  ['accuracy', '8 cents', undefined],
])('for %s, the target %j is %s', (metric, target, value) => {
  expect(read({metric, target}).terms?.target).toBe(value);
});

test.each(['', '%', 'eighty', '-5', '1e2', '0x10', '8 5', '1,000', '7,5,1', '2h', 'Infinity'])(
  'the target %j is not a number',
  target => {
    expect(read({target})).toEqual({terms: null, errors: {target: 'notANumber'}});
  },
);

test.each([
  ['accuracy', '0'],
  ['accuracy', '100.1'],
  ['meanAbsCents', '0'],
  ['meanAbsCents', '51'],
  ['weeklyMinutes', '10081'],
])('%s cannot reach %s', (metric, target) => {
  expect(read({metric, target}).errors).toEqual({target: 'outOfRange'});
});

test('every faulty field gets its own message', () => {
  expect(
    read({target: '', deadline: '2027-03-09', noteScope: {minMidi: 70, maxMidi: 69}}).errors,
  ).toEqual({
    target: 'notANumber',
    deadline: 'past',
    noteScope: 'upsideDown',
  });
});

test('today and a single note are allowed', () => {
  const fields = {deadline: '2027-03-10', noteScope: {minMidi: 69, maxMidi: 69}};
  expect(read(fields).terms).toEqual({metric: 'accuracy', target: 85, ...fields});
});

test('weekly minutes drop the scope, even a faulty one', () => {
  expect(
    read({metric: 'weeklyMinutes', noteScope: {minMidi: 70, maxMidi: 69}}).terms.noteScope,
  ).toBeNull();
});
