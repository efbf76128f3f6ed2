import {createCompany} from '../../pitch/tracks/company';
import {createLead} from '../../pitch/tracks/lead';
import {series, trackOf} from './made';

const PIANO = {misfit: 6, db: i => -20 - i / 4, novelty: i => (i < 3 ? 1 : 0)};

/** `hear` holds tracks as they are for some hops, and gives the lead. */
function leading(piano = 0) {
  const tracks = [];
  const company = Object.assign(createCompany(), {piano});
  const lead = createLead(tracks, company);
  function hear(hops: number, ...sounding) {
    tracks.splice(0, Infinity, ...sounding);
    series(hops, lead.update);
    return lead;
  }
  return {hear, company};
}

test.each([
  ['far under the loudest', 'background', trackOf([20, {margin: -12}]), 0],
  ['far under its own peak', 'ringing', trackOf([10], [10, {db: -42}]), 0],
  ['of a piano', 'struck', trackOf([20, PIANO]), 0],
  ['too young to show a hammer', 'bowed', trackOf([8, PIANO]), 0],
  ['as young, of a known piano', 'struck', trackOf([8, PIANO]), 1],
  ['that has just become clean', 'bowed', trackOf([19, PIANO], [1, {db: -25}]), 0],
])('a track %s is %s', (_, state, track, piano) => {
  leading(piano).hear(1, track);
  expect(track.state).toBe(state);
});

describe('a sound 15 dB under the last note', () => {
  test.each([
    ['with no onset', 'background', 0, 1],
    ['with an onset', 'bowed', 1, 1],
    ['half a second later', 'bowed', 0, 43],
  ])('%s is %s', (_, state, novelty, hops) => {
    const {hear} = leading();
    const soft = trackOf([5, {db: -35, novelty}]);
    hear(1, trackOf([20]));
    hear(hops, soft);
    expect(soft.state).toBe(state);
  });

  test('is still bowed if it is that note', () => {
    const {hear} = leading();
    const track = trackOf([20]);
    hear(1, track);
    track.power[19] = -35;
    expect(hear(1, track).track).toBe(track);
  });
});

test.each([
  ['slightly louder', false, {db: -18}],
  ['clearly louder', true, {db: -15}],
  ['softer but new', true, {db: -28, novelty: 1}],
])('a voice that is %s takes the lead: %s', (_, takesIt, changes) => {
  const {hear} = leading();
  const [held, other] = [trackOf([20]), trackOf([5, changes])];
  hear(1, held);
  expect(hear(1, held, other).track === other).toBe(takesIt);
});

test.each([
  ['a newly struck string', true, [20, PIANO], {}],
  ['a string that the bow left long ago', false, [60, PIANO], {}],
  ['a string with no onset', false, [20, PIANO], {onset: 0}],
  ['a string under the gate', false, [20, PIANO], {peakPower: -55}],
  ['a string that only passes for struck beside one', false, [20, {...PIANO, misfit: 4.5}], {}],
])('%s keeps up the belief in a piano: %s', (_, keepsIt, run, changes) => {
  const {hear, company} = leading(0.9);
  hear(5, Object.assign(trackOf(run), changes));
  expect(company.piano > 0.9).toBe(keepsIt);
});

describe('the second string', () => {
  const first = trackOf([20, {db: -16}]);

  test.each([
    ['held beside the lead', true, 14, trackOf([20])],
    ['only brushed', false, 8, trackOf([20])],
    ['much softer', false, 14, trackOf([20, {db: -29}])],
    ['well under its peak', false, 14, trackOf([5, {db: -14}], [15])],
    ['dying', false, 14, trackOf([17], [3, {db: -24}])],
    ['struck', false, 14, trackOf([20, {...PIANO, power: -20}])],
  ])('is a string that is %s: %s', (_, isSecond, hops, other) => {
    expect(leading().hear(hops, first, other).second === other).toBe(isSecond);
  });

  test('may be lost for a hop', () => {
    const {hear} = leading();
    const other = trackOf([20]);
    hear(20, first, other);
    hear(1, first);
    expect(hear(1, first, other).second).toBe(other);
  });

  test('may trade places with the lead', () => {
    const {hear} = leading();
    const other = trackOf([20]);
    hear(20, first, other);
    other.level[19] = -10;
    expect(hear(1, first, other).second).toBe(first);
  });
});
