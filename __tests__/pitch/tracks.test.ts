import {HOP_MS} from '../../pitch';
import {createEar} from '../../pitch/frames/ear';
import {createVoice} from '../../pitch/frames/voice';
import {createCompany} from '../../pitch/tracks/company';
import {isStruck} from '../../pitch/tracks/struck';
import {createTracks} from '../../pitch/tracks/tracks';
import {hzOf} from '../../synth/sound';
import {series, trackOf} from './made';

describe('following voices', () => {
  /** `hear` takes each voice as a pitch, or as a pitch with changes. The first is the loudest. */
  function following() {
    const ear = createEar(0, () => {});
    const tracks = createTracks(440, () => {});
    let hop = 0;
    function hear(hops: number, ...heard) {
      heard.forEach((each, i) => {
        const {pitch = each, ...changes} = each;
        const plain = {hz: hzOf(0, pitch), power: 0.01, loudness: 1};
        Object.assign(ear.voices.all[i], createVoice(), plain, changes);
      });
      ear.voices.count = heard.length;
      series(hops, () => tracks.update(++hop, ear));
    }
    const pitches = () =>
      tracks.all
        .filter(({count}) => count > 0)
        .map(({pitch, count}) => Math.round(pitch[count - 1]));
    return {hear, pitches, all: tracks.all};
  }

  test.each([
    ['a semitone away continues a track', 6510, [6510]],
    ['further away starts another', 6560, [6400, 6560]],
    ['out of range starts none', 5000, [6400]],
  ])('a voice %s', (_, pitch, expected) => {
    const {hear, pitches} = following();
    hear(3, 6400);
    hear(1, pitch);
    expect(pitches()).toEqual(expected);
  });

  test('a voice far under the loudest starts no track', () => {
    const {hear, pitches} = following();
    hear(3, 6400, {pitch: 6900, loudness: 0.4}, {pitch: 7400, loudness: 0.2});
    expect(pitches()).toEqual([6400, 6900]);
  });

  test.each([
    ['the nearer', 10, [6400, 6560], [6400, 6490]],
    ['the one that has led', 0, [6400, 6560], [6490, 6560]],
    ['the one heard lately', 10, [6400], [6490, 6560]],
  ])('of two tracks in reach, %s goes on', (_, upperLedHops, lately, expected) => {
    const {hear, pitches, all} = following();
    hear(3, 6400, 6560);
    all[0].ledHops = 10;
    all[1].ledHops = upperLedHops;
    hear(5, ...lately);
    hear(1, 6490);
    expect(pitches()).toEqual(expected);
  });

  test('a track waits for its voice as long as it has led', () => {
    const {hear, pitches, all} = following();
    hear(10, 6400, 6900);
    all[0].ledHops = 10;
    hear(8);
    expect(pitches()).toEqual([6400]);
    hear(3);
    expect(pitches()).toEqual([]);
  });

  test('with every track in use, the one unheard for longest gives way', () => {
    const {hear, pitches, all} = following();
    hear(1, 6000, 6200, 6400);
    hear(1, 6600, 6800, 7000);
    all.forEach(track => (track.ledHops = 20));
    hear(3, 6000, 6200, 6600);
    hear(1, 6800, 7000);
    hear(1, 8000);
    expect(pitches()).toEqual([6000, 6200, 8000, 6600, 6800, 7000]);
  });

  test('a peak is forgotten, so that a diminuendo is not ringing', () => {
    const {hear, all} = following();
    hear(1, 6400);
    hear(100, {pitch: 6400, power: 0.001});
    expect(all[0].peakPower).toBeCloseTo(-30);
  });

  test('an onset takes two novel hops, as one may be a click, and is then forgotten', () => {
    const {hear, all} = following();
    const onsetAfter = (hops: number, novelty: number) => {
      hear(hops, {pitch: 6400, novelty});
      return all[0].onset;
    };
    expect([onsetAfter(3, 0), onsetAfter(1, 1), onsetAfter(1, 1)]).toEqual([0, 0, 1]);
    expect(onsetAfter(200, 0)).toBeLessThan(0.5);
  });
});

test.each`
  what                               | misfit                   | dbPerSecond | motion | piano | expected
  ${'a stretched, decaying string'}  | ${6}                     | ${20}       | ${0}   | ${0}  | ${true}
  ${'a bowed diminuendo'}            | ${4.3}                   | ${20}       | ${0}   | ${0}  | ${false}
  ${'a bow blurred in most hops'}    | ${i => (i < 12 ? 6 : 1)} | ${20}       | ${0}   | ${0}  | ${false}
  ${'vibrato in an echo'}            | ${6}                     | ${20}       | ${4}   | ${0}  | ${false}
  ${'a rough, held note'}            | ${6}                     | ${0}        | ${0}   | ${0}  | ${false}
  ${'a pizzicato'}                   | ${6}                     | ${100}      | ${0}   | ${0}  | ${false}
  ${'a string beating in a chord'}   | ${9}                     | ${-20}      | ${4}   | ${0}  | ${true}
  ${'a known piano, less stretched'} | ${4.3}                   | ${20}       | ${2}   | ${1}  | ${true}
  ${'a known piano, not decaying'}   | ${6}                     | ${0}        | ${0}   | ${1}  | ${true}
  ${'a known piano, dull'}           | ${3}                     | ${20}       | ${0}   | ${1}  | ${true}
  ${'a known piano, dying fast'}     | ${6}                     | ${100}      | ${0}   | ${1}  | ${true}
`('$what is struck: $expected', ({misfit, dbPerSecond, motion, piano, expected}) => {
  const db = i => -20 - (dbPerSecond * i * HOP_MS) / 1000;
  const track = trackOf([20, {misfit, db, pitch: i => 6400 + motion * (i % 2)}]);
  expect(isStruck(track, 0, 0, 20, piano)).toBe(expected);
});

describe('the company', () => {
  test.each(['piano', 'talk'])('forgets %s within 10 s', belief => {
    const company = createCompany();
    company[belief] = 1;
    series(860, () => company.pass(false));
    expect(company[belief]).toBeLessThan(0.3);
  });

  test('is not turned from playing to talk by one sound, however long', () => {
    const company = createCompany();
    company.talk = -1;
    company.lean(1, 200);
    expect(company.talk).toBeCloseTo(0.2);
  });
});
