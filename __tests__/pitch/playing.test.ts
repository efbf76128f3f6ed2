import {demoPassage} from '../../synth/passages';
import type {PlayedNote} from '../../synth/score';
import {playViolin} from '../../synth/violin';
import {expectScored, hearChunks, hearInRoom, offTune, phrase} from '../support/hearing';

const SCALE = [
  55, 57, 59, 60, 62, 64, 66, 67, 69, 71, 72, 74, 76, 78, 79, 81, 83, 84, 86, 88, 90, 91,
];
const ARPEGGIO = [55, 59, 62, 67, 71, 74, 79, 83, 86, 91, 86, 79, 74, 67, 62, 55];
const OCTAVES = [57, 69, 81, 93, 81, 69, 57];
const CHROMATIC = Array.from({length: 13}, (_, i) => 76 - i);
const G_STRING = [55, 56, 57, 58, 59, 60, 61, 62];
const HARMONICS = [67, 74, 79, 81, 86, 88, 93, 95, 100];
const ELEVEN_A_SECOND_MS = 1000 / 11;

const line = (midis: number[], manner: Omit<PlayedNote, 'midi'>) => offTune(phrase(midis, manner));

// Alone, the last stroke of such a run would sound for less than 80 ms, so it is held.
const BOWED_RUN = [
  ...line(SCALE, {ms: ELEVEN_A_SECOND_MS}).map((note, i) => (i ? note : {...note, ms: 300})),
  {midi: 93, ms: 300},
];
const TRILL = Array.from({length: 12}, (_, i) => 71 + (i % 2));
const LOW_VIBRATO = {ms: 280, vibrato: {cents: 25, hz: 6}};

// Each seed is another violin and another player.
describe.each([1, 2])('on violin %d', seed => {
  test.each`
    what                                | played                                                                | violin            | allowedCents
    ${'a slow scale'}                   | ${line(SCALE, {ms: 300})}                                             | ${{}}             | ${1}
    ${'the top of the E string'}        | ${line([93, 95, 96, 98, 99, 100], {ms: 300})}                         | ${{}}             | ${1}
    ${'slurred octaves'}                | ${line(OCTAVES, {ms: 300, slurred: true})}                            | ${{}}             | ${1}
    ${'a bowed run at 11 a second'}     | ${BOWED_RUN}                                                          | ${{}}             | ${3}
    ${'a slurred run at 11 a second'}   | ${line(SCALE, {ms: ELEVEN_A_SECOND_MS, slurred: true})}               | ${{}}             | ${3}
    ${'a chromatic run at 10 a second'} | ${line(CHROMATIC, {ms: 100, slurred: true})}                          | ${{}}             | ${3}
    ${'an arpeggio at 9 a second'}      | ${line(ARPEGGIO, {ms: 111})}                                          | ${{}}             | ${3}
    ${'a semitone trill'}               | ${phrase(TRILL, {ms: 100, slurred: true})}                            | ${{}}             | ${3}
    ${'short, low notes with vibrato'}  | ${line(SCALE.slice(1, 9), LOW_VIBRATO)}                               | ${{}}             | ${4}
    ${'a slow glissando'}               | ${line([76, 81], {ms: 1600, slurred: true, slideMs: 1000})}           | ${{}}             | ${1}
    ${'spiccato'}                       | ${line(ARPEGGIO, {ms: 100, restMs: 70})}                              | ${{}}             | ${3}
    ${'quick shifts'}                   | ${line([71, 76, 72, 79, 74], {ms: 500, slurred: true, slideMs: 80})}  | ${{}}             | ${1}
    ${'slow, wide shifts'}              | ${line([59, 66, 62, 74, 71], {ms: 700, slurred: true, slideMs: 220})} | ${{}}             | ${1}
    ${'pizzicato'}                      | ${line(ARPEGGIO.slice(0, 8), {ms: 350, touch: 'plucked'})}            | ${{}}             | ${2}
    ${'pizzicato on one note'}          | ${phrase([62, 62, 62, 62], {ms: 350, touch: 'plucked'})}              | ${{}}             | ${2}
    ${'harmonics'}                      | ${line(HARMONICS, {ms: 300, touch: 'harmonic'})}                      | ${{}}             | ${1}
    ${'a mute'}                         | ${line(ARPEGGIO, {ms: 250})}                                          | ${{muted: true}}  | ${1}
    ${'a G string with no fundamental'} | ${line(G_STRING, {ms: 300})}                                          | ${{thin: true}}   | ${1}
    ${'soft playing'}                   | ${line(SCALE.slice(4, 14), {ms: 250})}                                | ${{levelDb: -36}} | ${1}
    ${'clipped playing'}                | ${line(ARPEGGIO, {ms: 250})}                                          | ${{levelDb: 6}}   | ${1.5}
  `('$what: note for note, within $allowedCents cents', ({played, violin, allowedCents}) => {
    expectScored(hearInRoom(playViolin(played, {seed, ...violin})), played, allowedCents);
  });

  test.each([
    [55, 400],
    [62, 250],
    [69, 150],
    [78, 125],
    [88, 250],
  ])('six strokes on midi %d, %d ms each, are six notes', (midi, ms) => {
    const played = phrase(Array(6).fill(midi), {ms, cents: -8});
    expectScored(hearInRoom(playViolin(played, {seed})), played, 1.5);
  });

  test.each([55, 64, 76, 93])('one long stroke on midi %d is one note', midi => {
    const played = phrase([midi], {ms: 3000, cents: 6, vibrato: {cents: midi % 2 ? 0 : 25, hz: 6}});
    expectScored(hearInRoom(playViolin(played, {seed})), played, 2);
  });
});

test('the demo passage is heard note for note, with its sharp F♯5', () => {
  const {notes} = hearChunks([demoPassage()]);
  expect(notes).toHaveLength(69);
  const sharpened = notes.filter(note => note.midi === 78).map(note => note.cents);
  expect(sharpened).toHaveLength(18);
  expect(Math.min(...sharpened)).toBeGreaterThan(0);
});
