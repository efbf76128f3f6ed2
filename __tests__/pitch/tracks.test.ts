import {createFrame} from '../../pitch/frames/frame';
import {createCandidate} from '../../pitch/frames/candidate';
import {createPairing} from '../../pitch/tracks/doubleStop';
import {createTrack, createTracks, MOST_TRACKS} from '../../pitch/tracks/tracks';
import {hzOf} from '../../synth/sound';
import {series, trackOf} from './made';

describe('following candidates', () => {
  /** `hear` takes each candidate as a pitch, or as a pitch with changes. The first is the loudest. */
  function following() {
    const frame = createFrame(
      0,
      () => {},
      () => false,
    );
    const tracks = createTracks(440);
    function hear(hops: number, ...heard) {
      heard.forEach((each, i) => {
        const {pitch = each, ...changes} = each;
        const plain = {hz: hzOf(0, pitch), power: 0.01, loudness: 1};
        Object.assign(frame.candidates.all[i], createCandidate(), plain, changes);
      });
      frame.candidates.count = heard.length;
      series(hops, () => tracks.update(frame));
    }
    const pitches = () =>
      tracks.all
        .filter(({ageHops}) => ageHops > 0)
        .map(({pitch, count}) => Math.round(pitch[count - 1]));
    return {hear, pitches, all: tracks.all};
  }

  test.each([
    ['a semitone away continues a track', 6510, [6510]],
    ['further away starts another', 6560, [6400, 6560]],
    ['out of range starts none', 5000, [6400]],
  ])('a candidate %s', (_, pitch, expected) => {
    const {hear, pitches} = following();
    hear(3, 6400);
    hear(1, pitch);
    expect(pitches()).toEqual(expected);
  });

  test('of two tracks in reach, the louder goes on, and not its nearer echo', () => {
    const {hear, pitches} = following();
    hear(3, 6400, {pitch: 6560, loudness: 0.3});
    hear(1, 6490);
    expect(pitches()).toEqual([6490, 6560]);
  });

  test.each([
    [10, 8, [6400]],
    [10, 13, []],
    [100, 21, []],
  ])('after %d hops as the loudest and %d unheard, the tracks are %j', (hops, missed, expected) => {
    const {hear, pitches} = following();
    hear(hops, 6400, 6900);
    hear(missed);
    expect(pitches()).toEqual(expected);
  });

  test('with every track in use, the one unheard for longest gives way', () => {
    const {hear, pitches, all} = following();
    hear(1, 6000, 6200, 6400);
    hear(1, 6600, 6800, 7000);
    all.forEach(track => (track.loudestHops = 20));
    hear(3, 6000, 6200, 6600);
    hear(1, 6800, 7000);
    hear(1, 8000);
    expect(pitches()).toEqual([6000, 6200, 8000, 6600, 6800, 7000]);
  });

  test('a peak is forgotten, to follow a diminuendo', () => {
    const {hear, all} = following();
    hear(1, 6400);
    hear(100, {pitch: 6400, power: 0.001});
    expect(all[0].peakPower).toBeCloseTo(-30);
  });
});

describe('the second string', () => {
  function pairing(other) {
    const lead = trackOf([20, {db: -16}]);
    const partnerOf = createPairing([
      lead,
      other,
      ...Array.from({length: MOST_TRACKS}, createTrack),
    ]);
    return {
      lead,
      after: (hops: number, track = lead) => series(hops, () => partnerOf(track)).at(-1),
    };
  }

  test.each([
    ['held beside the lead', true, 14, trackOf([20])],
    ['only brushed', false, 8, trackOf([20])],
    ['much softer', false, 14, trackOf([20, {db: -33, loudest: -16}])],
    ['well under its peak', false, 14, trackOf([5, {db: -14}], [15])],
  ])('is a string that is %s: %s', (_, isSecond, hops, other) => {
    expect(pairing(other).after(hops) === other).toBe(isSecond);
  });

  test('may be lost for a hop, and may trade places with the lead', () => {
    const other = trackOf([20, {pitch: 6786}]);
    const {lead, after} = pairing(other);
    after(20);
    other.power[19] = -Infinity;
    after(1);
    other.power[19] = -20;
    expect([after(1), after(1, other)]).toEqual([other, lead]);
    expect([lead.partner[19], other.partner[19]]).toEqual([386, -386]);
  });
});
