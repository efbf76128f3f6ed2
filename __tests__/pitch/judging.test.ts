import {asOneNote} from '../../pitch/notes/neighbours';
import {areTwoNotes} from '../../pitch/notes/steps';
import {verdictOn} from '../../pitch/notes/verdict';
import {segment} from './made';

test.each([
  ['note', {}, 0],
  ['background', {ledHops: 3}, 0],
  ['background', {heardHops: 10}, 0],
  ['background', {margin: -8}, 0],
  ['background', {confidence: 0.8}, 0],
  ['background', {misfit: 14}, 0],
  ['gliding', {glide: 3, travel: 80}, -1],
  ['gliding', {glide: 3, travel: 35, opening: 'step'}, -1],
  ['note', {glide: 3, travel: 35}, -1],
  ['gliding', {wander: 3}, 1],
  ['note', {wander: 3}, 0],
  ['gliding', {wander: 6}, 0],
  ['note', {wander: 6}, -1],
  ['note', {wander: 6, centre: 7600}, 1],
  ['note', {wander: 3, hops: 40}, 1],
  ['note', {opening: 'held', ledHops: 3}, 0],
  ['struck', {isStruck: true}, 0],
  ['short', {endMs: 70}, 0],
  ['note', {endMs: 70}, -1],
  ['faint', {peakPower: -51}, 0],
  ['ringing', {onset: 0.1, fallDb: 5}, 0],
  ['ringing', {onset: 0.1, ledHops: 8}, 0],
  ['note', {onset: 0.1}, 0],
])('a segment is judged "%s" with %j, when talk is %d', (verdict, changes, talk) => {
  expect(verdictOn(segment(6400, 0, 300, changes), talk)).toBe(verdict);
});

test.each`
  what                          | earlier                                   | later                                                       | keptStartMs
  ${'a melody'}                 | ${segment(6400, 0, 300)}                  | ${segment(6600, 300, 300)}                                  | ${undefined}
  ${'a grace note'}             | ${segment(6400, 0, 90)}                   | ${segment(6600, 90, 900)}                                   | ${undefined}
  ${'a new stroke'}             | ${segment(6400, 0, 300)}                  | ${segment(6400, 330, 300, {opening: 'stroke', onset: 0.2})} | ${undefined}
  ${'a note that was hidden'}   | ${segment(6400, 0, 300)}                  | ${segment(6400, 400, 300, {onset: 0.2})}                    | ${0}
  ${'the rest of a long note'}  | ${segment(6400, 0, 2000)}                 | ${segment(6400, 2000, 900, {opening: 'held'})}              | ${0}
  ${'a second string, later'}   | ${segment(7100, 0, 1500)}                 | ${segment(6700, 400, 1500)}                                 | ${undefined}
  ${'a held chord'}             | ${segment(7100, 0, 500)}                  | ${segment(6700, 100, 900)}                                  | ${100}
  ${'a spread chord'}           | ${segment(5700, 0, 150, {pairedHops: 9})} | ${segment(7300, 160, 400)}                                  | ${160}
  ${'a chord with a piano'}     | ${segment(5500, 0, 500, {misfit: 7})}     | ${segment(7100, 20, 400)}                                   | ${20}
  ${'a brushed string'}         | ${segment(6400, 0, 1500)}                 | ${segment(6900, 600, 300, {ledHops: 12})}                   | ${0}
  ${'a tune over a held note'}  | ${segment(6400, 0, 1500)}                 | ${segment(6900, 600, 300)}                                  | ${undefined}
  ${'a soft scrape'}            | ${segment(6400, 0, 500)}                  | ${segment(6700, 500, 100, {power: -33})}                    | ${0}
  ${'an attack on the octave'}  | ${segment(7600, 0, 120)}                  | ${segment(6400, 120, 700)}                                  | ${120}
  ${'an echo'}                  | ${segment(6400, 0, 300)}                  | ${segment(7600, 380, 300, {power: -30, fallDb: 5})}         | ${0}
  ${'an echo with no onset'}    | ${segment(6400, 0, 300)}                  | ${segment(7600, 380, 200, {power: -26, onset: 0.3})}        | ${0}
  ${'a slightly softer octave'} | ${segment(6400, 0, 300)}                  | ${segment(7600, 380, 200, {power: -26})}                    | ${undefined}
  ${'a softer octave'}          | ${segment(6400, 0, 300)}                  | ${segment(7600, 380, 300, {power: -30})}                    | ${undefined}
  ${'a drone'}                  | ${segment(6200, 0, 2000, {power: -34})}   | ${segment(6600, 1500, 900)}                                 | ${1500}
`('of $what, the note kept is the one at $keptStartMs ms', ({earlier, later, keptStartMs}) => {
  expect(asOneNote(earlier, later)?.startMs).toBe(keptStartMs);
});

test.each([
  [5865, 5935, true],
  [5875, 5925, false],
  [5935, 5965, true],
  [5947, 5975, false],
])('pitches of %d and %d cents are two notes: %s', (a, b, areTwo) => {
  expect(areTwoNotes(a, b)).toBe(areTwo);
});
