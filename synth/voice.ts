import {applyFilters, highPass, lowPass} from './filter';
import {ease, oscillate, waveOf} from './oscillator';
import {between, createRandom, type Random} from './random';
import {noise} from './room';
import {addInto, samplesIn, setLevel, silence, type Sound} from './sound';

/** The first three formants of five vowels in a man's voice, in Hz. */
const VOWELS = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];
const FORMANT_WIDTH_HZ = 110;

const SPEAKERS = {
  man: {hz: 120, formantScale: 1},
  woman: {hz: 215, formantScale: 1.17},
  child: {hz: 290, formantScale: 1.35},
};
type Speaker = keyof typeof SPEAKERS;

/** A spoken vowel never holds a pitch: it glides, arches, and jitters from period to period. */
function vowel(ms: number, speaker: Speaker, random: Random): Sound {
  const {hz, formantScale} = SPEAKERS[speaker];
  const startSemitones = between(random, -2, 4);
  const glideSemitones = between(random, 1, 4) * (random() < 0.65 ? -1 : 1);
  const archSemitones = between(random, 0, 1);
  const semitonesAt = (share: number) =>
    startSemitones + glideSemitones * share + archSemitones * Math.sin(Math.PI * share);
  const folds = oscillate({
    wave: waveOf(2 * hz, harmonic => 1 / harmonic ** 1.3),
    ms,
    hzAt: atMs => hz * 2 ** (semitonesAt(atMs / ms) / 12) * between(random, 0.98, 1.02),
    gainAt: atMs => ease(atMs, 25) * ease(ms - atMs, 50),
    noise: {random, shareAt: () => 0.05},
  });
  const mouth = VOWELS[Math.floor(random() * VOWELS.length)].map(formantHz =>
    lowPass(formantHz * formantScale, formantHz / FORMANT_WIDTH_HZ),
  );
  return setLevel(applyFilters(folds, mouth), between(random, -6, 0));
}

/** Something like talk: vowels and hissed consonants, with a pause now and then. */
export function speech(ms: number, levelDb: number, speaker: Speaker, seed = 1): Sound {
  const random = createRandom(seed);
  const talk = silence(ms);
  let atMs = 100;
  while (atMs < ms) {
    const consonantMs = between(random, 20, 90);
    const vowelMs = between(random, 90, 260);
    if (random() < 0.5) {
      const hiss = noise(consonantMs, -14, 7000, Math.round(atMs));
      addInto(talk, applyFilters(hiss, [highPass(2500)]), samplesIn(atMs));
    }
    addInto(talk, vowel(vowelMs, speaker, random), samplesIn(atMs + consonantMs));
    atMs += consonantMs + vowelMs + (random() < 0.2 ? between(random, 150, 450) : 0);
  }
  return setLevel(talk, levelDb);
}
