import fc from 'fast-check';
import {shareTextOf} from '../../format/shareText';
import {findingsOf, habitsOf, isOrdinaryTuning} from '../../practice/findings';
import {fingerOf, isOpenString, stringOf} from '../../practice/music/fingerboard';
import {KEYS} from '../../practice/music/key';
import {digestSchema, packDigest} from '../../practice/analysis';
import {concludeSession} from '../../synth/concludeSession';
import {roundedMeanCents, intonationOfNote} from '../../practice/report/sessionFigures';
import {pythagoreanCents} from '../../practice/music/temperament';
import {adviceOf} from '../../practice/report/advice';
import {finish} from '../../practice/steps';
import {asHeard, INTENDERS} from '../../synth/intentions';
import {playedSession} from '../../synth/playedSession';
import {createRandom} from '../../synth/random';
import {english, inWords, read} from '../support/advice';
import * as v from 'valibot';

const often = (min, max) => fc.oneof(fc.constant(0), fc.integer({min, max}));

/** Any of the misleading players, with any mixture of further habits on top. */
const anyPlaying = fc
  .record({
    intender: fc.constantFrom(...INTENDERS),
    seed: fc.nat(),
    exactness: fc.constantFrom(0, 0.2, 1),
    violin: often(-30, 30),
    hand: often(-25, 25),
    finger: fc.tuple(fc.integer({min: 1, max: 4}), often(-30, 30)),
    note: fc.tuple(fc.nat(11), often(-30, 30)),
    string: fc.tuple(fc.constantFrom(55, 62, 69, 76), often(-30, 30)),
    pureFifths: fc.constantFrom(0, 0, 1, 2),
    drift: often(-20, 20),
  })
  .map(({intender, seed, exactness, violin, hand, finger, note, string, pureFifths, drift}) =>
    asHeard(
      intender.play(createRandom(seed)).map(({midi, offCents}, index, all) => ({
        midi,
        offCents:
          exactness * offCents +
          violin +
          pureFifths * pythagoreanCents(midi) +
          (stringOf(midi) === string[0] ? string[1] : 0) +
          (isOpenString(midi)
            ? 0
            : hand +
              (fingerOf(midi) === finger[0] ? finger[1] : 0) +
              (midi % 12 === note[0] ? note[1] : 0) +
              (drift * index) / all.length),
      })),
    ),
  )
  .filter(notes => notes.length > 0);

const anyTerms = fc.record({
  toleranceCents: fc.constantFrom(5, 10, 10, 20),
  temperament: fc.constantFrom('equal', 'equal', 'pythagorean'),
  key: fc.option(fc.constantFrom(...KEYS), {freq: 2}),
});

const DIRECTED = ['biasedNote', 'finger'];
const midisOf = finding => finding.notes?.map(note => note.midi) ?? [finding.midi];

function expectAgreement(findings, rows, toleranceCents) {
  const rowOf = midi => rows.find(row => row.midi === midi);
  const text = findings.map(inWords).join('\n');
  const directed = findings.filter(({kind}) => DIRECTED.includes(kind));
  for (const finding of directed) {
    const side = finding.cents > 0 ? 'sharp' : 'flat';
    expect(midisOf(finding).map(midi => intonationOfNote(rowOf(midi), toleranceCents))).toEqual(
      midisOf(finding).map(() => side),
    );
    expect(inWords(finding)).toContain(side);
  }
  for (const finding of findings.filter(({kind}) => kind === 'biasedNote')) {
    expect(inWords(finding)).toContain(
      ` ${Math.abs(roundedMeanCents(rowOf(finding.midi), toleranceCents))} cents`,
    );
  }
  for (const {midi} of findings.filter(({kind}) => kind === 'scatteredNote')) {
    expect(intonationOfNote(rowOf(midi), toleranceCents)).toBe('unsteady');
  }
  const named = directed.flatMap(midisOf);
  expect(new Set(named).size).toBe(named.length);
  expect([/Everything is/, /Your fingers play/].every(claim => claim.test(text))).toBe(false);
  expect(
    [/It may be your strings or your hand/, /strings are about|Tune your violin/].every(claim =>
      claim.test(text),
    ),
  ).toBe(false);
  expect(text).not.toMatch(/NaN|∞|undefined|\{\{|findings\./);
  expect(findings.filter(one => !isOrdinaryTuning(one)).length).toBeLessThanOrEqual(3);
}

test('no sentence contradicts the table, Live’s colours or another sentence', () => {
  fc.assert(
    fc.property(anyPlaying, anyTerms, (notes, conditions) => {
      const before = JSON.stringify(notes);
      const analysis = read(notes, conditions);
      const findings = finish(findingsOf(analysis));
      expectAgreement(findings, analysis.rows, conditions.toleranceCents);

      const faulted = findings.filter(({kind}) => DIRECTED.includes(kind)).flatMap(midisOf);
      const wasEverOff = midi =>
        analysis.scored.some(
          (note, i) =>
            analysis.notes[i].midi === midi &&
            (note.midi !== midi || Math.abs(note.cents) > conditions.toleranceCents),
        );
      expect(faulted.filter(midi => !wasEverOff(midi))).toEqual([]);

      const isExcused = findings.some(({kind}) => kind === 'pythagorean');
      const goesWithStyle = ({kind, midi, cents}) =>
        kind === 'biasedNote' &&
        analysis.fit.notes.some(note => note.midi === midi && note.pureFifthsCents * cents > 0);
      expect(isExcused && findings.some(goesWithStyle)).toBe(false);

      const offered = findings.flatMap(finding => finding.suggestedA4Hz ?? []);
      expect(
        offered.filter(hz => hz < 438 || hz > 446 || hz !== Math.round(analysis.tuning.a4Hz)),
      ).toEqual([]);
      expect(JSON.stringify(notes)).toBe(before);
    }),
    {seed: 1, numRuns: 250},
  );
});

test('the digest holds the same table, survives storage, and leaves the measure alone', () => {
  fc.assert(
    fc.property(anyPlaying, anyTerms, (notes, conditions) => {
      const measured = playedSession(notes, conditions);
      const session = concludeSession(measured, notes);
      const analysis = read(notes, conditions);
      const {digest} = session;
      expect(digest.rows).toEqual(analysis.rows);
      expect(v.parse(digestSchema, JSON.parse(JSON.stringify(packDigest(digest))))).toEqual(digest);
      expect(
        conditions.temperament === 'equal'
          ? {...session, digest: null, isScoreFinal: false}
          : measured,
      ).toEqual(measured);
      expectAgreement(
        habitsOf([digest], conditions.toleranceCents),
        digest.rows,
        conditions.toleranceCents,
      );

      const findings = finish(findingsOf(analysis));
      const shared = shareTextOf(session, {analysis, findings}, english).replace(/\u00a0/g, ' ');
      adviceOf({analysis, findings}).forEach(finding => expect(shared).toContain(inWords(finding)));
      expect(shared).not.toMatch(/100\.0 % in tune, \d/);
    }),
    {seed: 2, numRuns: 60},
  );
});
