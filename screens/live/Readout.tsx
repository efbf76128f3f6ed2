import React, {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Icon, useSize} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {INTONATIONS, type Intonation} from '../../practice/intonation';
import {useAppSelector} from '../../store';
import {useShown, type DisplayFeed} from './displayFeed';
import {Glyphs, LINE_EM} from './Glyphs';

interface PartProps {
  feed: DisplayFeed;
  sizeDp: number;
}

const SIGNS = {sharp: 'triangle', flat: 'triangle-down', inTune: 'check-bold'} as const;
const STATE_WITHOUT_PITCH = {
  recording: 'live.noPitch',
  paused: 'live.paused',
  completed: 'live.ready',
} as const;

/** The accidental and the octave, as a share of the step's size. */
const SMALL_SHARE = 0.55;
const DIGIT_EM = 0.65;
const LEAST_STATE_DP = 22;

/** The width of the longest name, in ems, so that one size fits every note. */
function widestNameEm({noteParts}: Words): number {
  const widths = Array.from({length: 12}, (_, midi) => {
    const {step, accidental} = noteParts(midi);
    const narrowLetters = step.replace(/[^ils]/g, '').length;
    return (
      0.16 +
      0.6 * step.length -
      0.22 * narrowLetters +
      SMALL_SHARE * (DIGIT_EM + (accidental ? 0.5 : 0))
    );
  });
  return Math.max(...widths);
}

function useStateColour(feed: DisplayFeed): string {
  return useTheme()[useShown(feed, ({pitch}) => pitch?.intonation ?? 'detail')];
}

const NoteName = memo(function ShownName({feed, sizeDp}: PartProps) {
  const {noteParts, spokenNote} = useWords();
  const midi = useShown(feed, ({pitch}) => pitch?.midi);
  const colour = useStateColour(feed);
  const parts = midi === undefined ? null : noteParts(midi);
  const small = {colour, sizeDp: SMALL_SHARE * sizeDp};
  return (
    <View
      testID="live-note"
      role="img"
      accessible
      aria-label={midi === undefined ? '–' : spokenNote(midi)}
      style={[styles.line, {height: sizeDp}]}
    >
      <Glyphs text={parts?.step ?? '–'} colour={colour} sizeDp={sizeDp} light={!parts} />
      <Glyphs text={parts?.accidental ?? ''} {...small} lowerDp={-0.16 * sizeDp} />
      <Glyphs text={String(parts?.octave ?? '')} {...small} lowerDp={0.16 * sizeDp} />
    </View>
  );
});

/** Right-aligned in a box three digits wide, so that no digit moves as the number changes. */
const Cents = memo(function ShownCents({feed, sizeDp}: PartProps) {
  const {signed} = useWords();
  const cents = useShown(feed, ({pitch}) => pitch?.cents);
  const colour = useStateColour(feed);
  const [number, unit] = cents === undefined ? ['', ''] : [signed(cents), '¢'];
  const digitDp = DIGIT_EM * sizeDp;
  return (
    <View style={styles.line}>
      <Glyphs
        testID="live-cents"
        text={number}
        colour={colour}
        sizeDp={sizeDp}
        widthDp={3.2 * digitDp}
      />
      <Glyphs
        text={unit}
        colour={colour}
        sizeDp={sizeDp / 2}
        light
        lowerDp={sizeDp / 6}
        widthDp={0.7 * digitDp}
      />
    </View>
  );
});

const Sign = memo(function StateSign({
  of,
  shown,
  sizeDp,
}: {
  of: Intonation;
  shown: boolean;
  sizeDp: number;
}) {
  return (
    <View style={!shown && styles.hidden}>
      <Icon glyph={SIGNS[of]} sizeDp={sizeDp} tone={of} />
    </View>
  );
});

const State = memo(function ShownState({feed, sizeDp}: PartProps) {
  const {t} = useWords();
  const intonation = useShown(feed, ({pitch}) => pitch?.intonation);
  const sessionState = useAppSelector(({live}) => live.session?.state ?? 'completed');
  const colour = useStateColour(feed);
  const word = t(intonation ? `intonation.${intonation}` : STATE_WITHOUT_PITCH[sessionState]);
  // Drawing an icon anew is slow, so all three stay, and two are hidden.
  return (
    <View style={[styles.line, {gap: sizeDp / 3}]}>
      {INTONATIONS.map(each => (
        <Sign key={each} of={each} shown={each === intonation} sizeDp={0.8 * sizeDp} />
      ))}
      <Glyphs testID="live-state" text={word} colour={colour} sizeDp={sizeDp} light />
    </View>
  );
});

/** The note, its cents and its state, as large as the space allows. */
export function Readout({feed}: {feed: DisplayFeed}) {
  const words = useWords();
  const {widthDp, heightDp, onLayout} = useSize();
  const started = useAppSelector(({live}) => live.session !== null);
  const nameEm = useMemo(() => widestNameEm(words), [words]);

  const centsDp = Math.floor(Math.min(0.2 * heightDp, widthDp / 4));
  const stateDp = Math.floor(Math.min(Math.max(LEAST_STATE_DP, 0.11 * heightDp), widthDp / 9));
  const nameDp = Math.floor(Math.min(heightDp - LINE_EM * (centsDp + stateDp), widthDp / nameEm));
  return (
    <View style={styles.space} onLayout={onLayout}>
      {heightDp > 0 && (
        <View style={[styles.centred, {width: widthDp, height: heightDp}]}>
          {started ? (
            <>
              <NoteName feed={feed} sizeDp={nameDp} />
              <Cents feed={feed} sizeDp={centsDp} />
            </>
          ) : (
            <Icon
              glyph="music-clef-treble"
              sizeDp={Math.min(0.65 * heightDp, 0.6 * widthDp)}
              tone="accent"
            />
          )}
          <State feed={feed} sizeDp={stateDp} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {flexGrow: 1, minHeight: 170},
  // Out of the flow, or text sized to the space would in turn hold the space open.
  centred: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  hidden: {display: 'none'},
});
