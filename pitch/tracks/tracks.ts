import {pitchOf} from '../cents';
import {createComb, measureComb} from '../frames/comb';
import type {Ear} from '../frames/ear';
import type {Voice} from '../frames/voice';
import {isInRange, type Voices} from '../frames/voices';
import {beginTrack, createTrack, type Track} from './track';

const MOST_TRACKS = 6;

/** A wide vibrato and its echo can lie a semitone apart, so a track reaches further: 135 cents. */
const REACH_RATIO = 2 ** (135 / 1200);

/** Of two tracks in reach, one that has never led seems 50 cents further, and a missed hop 9. */
const UNLED_RATIO = 0.03;
const MISSED_RATIO = 0.005;

/** A voice 21 dB under the loudest starts no track. */
const LEAST_LOUDNESS_SHARE = 0.3;

/** A track waits for its voice for as many hops as it has led, within these limits. */
const LEAST_PATIENCE_HOPS = 2;
const MOST_PATIENCE_HOPS = 20;

/** A peak is forgotten at 13 dB a second, which is faster than a diminuendo. */
const FORGETTING_DB = 0.15;
const ONSET_FORGETTING = 0.995;

/** What an unheard hop counts as, against the loudest voice. */
const UNHEARD_DB = -40;

const dbOf = (power: number) => 10 * Math.log10(power + 1e-20);
const levelOf = (loudness: number) => 4 * dbOf(loudness + 1e-4);

/** Follows each voice from hop to hop. `onEnd` has a last look at a track before it is reused. */
export function createTracks(a4Hz: number, onEnd: (track: Track) => void) {
  const all = Array.from({length: MOST_TRACKS}, createTrack);
  const comb = createComb();

  function end(track: Track) {
    onEnd(track);
    track.count = 0;
  }

  function nearestTo(hz: number): Track | null {
    let nearest = null;
    let least = Infinity;
    for (let t = 0; t < MOST_TRACKS; t++) {
      const track = all[t];
      const ratio = hz > track.hz ? hz / track.hz : track.hz / hz;
      if (track.count > 0 && ratio < REACH_RATIO) {
        const distance =
          ratio + (track.ledHops > 0 ? 0 : UNLED_RATIO) + MISSED_RATIO * track.missedHops;
        nearest = distance < least ? track : nearest;
        least = Math.min(least, distance);
      }
    }
    return nearest;
  }

  /** A track that is not in use, or else the one that is least likely to be heard again. */
  function spare(hop: number): Track {
    let worst = all[0];
    let most = -1;
    for (let t = 0; t < MOST_TRACKS && most < Infinity; t++) {
      const track = all[t];
      const unheardHops = hop + 1 - track.firstHop - track.count + track.missedHops;
      const staleness = track.count === 0 ? Infinity : unheardHops / (1 + track.ledHops);
      const isTaken = track.count > 0 && track.firstHop + track.count > hop;
      if (!isTaken && staleness > most) {
        most = staleness;
        worst = track;
      }
    }
    if (worst.count > 0) {
      end(worst);
    }
    beginTrack(worst, hop);
    return worst;
  }

  function hear(track: Track, voice: Voice, voices: Voices) {
    const i = track.count++;
    const pitch = pitchOf(voice.hz, a4Hz);
    track.hz = voice.hz;
    track.missedHops = 0;
    track.heard[i] = 1;
    track.pitch[i] = pitch;
    track.motion[i] = i > 0 ? Math.abs(pitch - track.pitch[i - 1]) : 0;
    track.power[i] = dbOf(voice.power);
    track.level[i] = levelOf(voice.loudness);
    track.margin[i] =
      voice === voices.loudest ? 0 : levelOf(voice.loudness / voices.loudest.loudness);
    track.novelty[i] = voice.novelty;
    track.purity[i] = voice.purity;
    track.misfit[i] = voice.misfit;
    track.confidence[i] = voices.confidenceOf(voice);
    track.peakPower = Math.max(track.peakPower - FORGETTING_DB, track.power[i]);
    // One novel hop may be a click.
    const novelty = i > 0 ? Math.min(voice.novelty, track.novelty[i - 1]) : 0;
    track.onset = Math.max(track.onset * ONSET_FORGETTING, novelty);
  }

  function miss(track: Track) {
    const i = track.count++;
    track.missedHops++;
    track.heard[i] = track.novelty[i] = 0;
    track.pitch[i] = track.pitch[i - 1];
    track.motion[i] = track.motion[i - 1];
    track.misfit[i] = track.misfit[i - 1];
    track.power[i] = track.level[i] = -Infinity;
    track.margin[i] = UNHEARD_DB;
  }

  function update(hop: number, {voices, partials, window}: Ear) {
    for (let v = 0; v < voices.count; v++) {
      const voice = voices.all[v];
      if (!isInRange(voice)) {
        continue;
      }
      const track = nearestTo(voice.hz);
      if (track === null && voice.loudness >= LEAST_LOUDNESS_SHARE * voices.loudest.loudness) {
        hear(spare(hop), voice, voices);
      } else if (track !== null && track.firstHop + track.count === hop) {
        hear(track, voice, voices);
      }
    }
    for (let t = 0; t < MOST_TRACKS; t++) {
      const track = all[t];
      if (track.count === 0) {
        continue;
      }
      if (track.firstHop + track.count === hop) {
        miss(track);
      }
      const i = track.count - 1;
      measureComb(partials, track.hz, comb);
      track.comb[i] = levelOf(comb.loudness);
      track.evenShare[i] = comb.evenShare;
      track.thirdShare[i] = comb.thirdShare;
      track.sound[i] = dbOf(partials.windowPower);
      track.blank[i] = window.isBlank ? 1 : 0;
      track.led[i] = track.partner[i] = 0;
      track.ageHops++;
      const patience = Math.max(LEAST_PATIENCE_HOPS, Math.min(MOST_PATIENCE_HOPS, track.ledHops));
      if (track.missedHops > patience) {
        end(track);
      }
    }
  }

  return {all, update, endAll: () => all.filter(track => track.count > 0).forEach(end)};
}
