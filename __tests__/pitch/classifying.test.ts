import {soleNoteOf} from '../../pitch/notes/neighbours';
import {classify} from '../../pitch/notes/classify';
import {segment} from './made';

test.each([
  ['note', {}, {}],
  ['gated', {power: -51}, {}],
  ['gated', {confidence: 0.8}, {}],
  ['short', {endMs: 72}, {}],
  ['note', {endMs: 78}, {}],
  ['note', {wander: 8, isPlucked: true}, {}],
  ['spoken', {wander: 8}, {}],
  ['note', {wander: 8}, {speech: -1}],
  ['note', {wander: 2.5}, {}],
  ['spoken', {wander: 2.5}, {speech: 1}],
  ['note', {wander: 8, centre: 8800}, {}],
  ['note', {wander: 8, hops: 170}, {}],
  ['moving', {glideCents: 45}, {}],
  ['moving', {glideCents: 45, hops: 8, isCutBefore: true}, {}],
  ['note', {glideCents: 45, hops: 8}, {}],
  ['note', {glideCents: 15, isCutBefore: true}, {}],
  ['moving', {isOnTheWay: true}, {}],
  ['note', {isOnTheWay: true, hops: 60}, {}],
  ['moving', {strayCents: 45}, {}],
  ['note', {strayCents: 20}, {}],
  ['struck', {stiffness: 14}, {}],
  ['note', {stiffness: 4}, {}],
  ['struck', {stiffness: 4}, {piano: 1}],
])('a segment is judged "%s" with %j, in the priors %j', (kind, changes, priors) => {
  expect(classify(segment(6400, 0, 300, changes), {speech: 0, piano: 0, ...priors})).toBe(kind);
});

const BRUSHED = {pairedHops: 15, interval: -500};

test.each`
  what                                    | earlier                                    | later                                                                   | keptStartMs
  ${'a melody'}                           | ${segment(6400, 0, 300)}                   | ${segment(6600, 300, 300)}                                              | ${undefined}
  ${'a grace note'}                       | ${segment(6400, 0, 90)}                    | ${segment(6600, 90, 900)}                                               | ${undefined}
  ${'an arpeggio'}                        | ${segment(5700, 0, 150)}                   | ${segment(7300, 160, 400)}                                              | ${undefined}
  ${'a spread chord'}                     | ${segment(5700, 0, 150, {pairedHops: 9})}  | ${segment(7300, 160, 400)}                                              | ${160}
  ${'a scale in double stops'}            | ${segment(5700, 0, 150, {pairedHops: 9})}  | ${segment(5900, 160, 150)}                                              | ${undefined}
  ${'a long double stop, then a leap'}    | ${segment(5700, 0, 400, {pairedHops: 30})} | ${segment(7300, 400, 400)}                                              | ${undefined}
  ${'a brushed string, then its partner'} | ${segment(6900, 0, 220, BRUSHED)}          | ${segment(6400, 220, 500, {onset: 0.5})}                                | ${220}
  ${'a double stop bowed again'}          | ${segment(6900, 0, 220, BRUSHED)}          | ${segment(6400, 220, 500)}                                              | ${undefined}
  ${'a drone in a rest'}                  | ${segment(6400, 0, 300)}                   | ${segment(6200, 600, 900, {power: -32, onset: 0.1})}                    | ${0}
  ${'a soft note after a rest'}           | ${segment(6400, 0, 300)}                   | ${segment(6200, 600, 900, {power: -32})}                                | ${undefined}
  ${'a softer note that is slurred'}      | ${segment(6400, 0, 300)}                   | ${segment(6500, 300, 900, {power: -32, onset: 0.1, isCutBefore: true})} | ${undefined}
  ${'an octave, which has no onset'}      | ${segment(6400, 0, 300)}                   | ${segment(7600, 300, 300, {onset: 0.1})}                                | ${undefined}
  ${'a soft scrape'}                      | ${segment(6400, 0, 500)}                   | ${segment(6700, 500, 100, {power: -36})}                                | ${0}
  ${'an attack on the octave'}            | ${segment(7600, 0, 120)}                   | ${segment(6400, 120, 700)}                                              | ${120}
  ${'an upbeat on the same pitch'}        | ${segment(6400, 0, 150)}                   | ${segment(6400, 150, 550)}                                              | ${undefined}
  ${'a rough false start'}                | ${segment(6400, 0, 150, {stiffness: 5})}   | ${segment(6400, 150, 550)}                                              | ${150}
  ${'an echo'}                            | ${segment(6400, 0, 300)}                   | ${segment(7600, 300, 150, {power: -26})}                                | ${0}
  ${'as soft an octave after a gap'}      | ${segment(6400, 0, 300)}                   | ${segment(7600, 440, 150, {power: -26})}                                | ${undefined}
  ${'a softer one after a rest'}          | ${segment(6400, 0, 300)}                   | ${segment(7600, 500, 150, {power: -45})}                                | ${undefined}
  ${'a longer, softer octave'}            | ${segment(6400, 0, 300)}                   | ${segment(7600, 300, 300, {power: -35})}                                | ${undefined}
`('of $what, the note kept is the one at $keptStartMs ms', ({earlier, later, keptStartMs}) => {
  expect(soleNoteOf(earlier, later)?.startMs).toBe(keptStartMs);
});
