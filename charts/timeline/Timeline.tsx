import React, {useImperativeHandle, useMemo, useState, type Ref} from 'react';
import {Circle, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {Stack, useSize} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {stretchesOf, type TimedCents} from '../../practice/distribution';
import type {SessionReading} from '../../practice/reading';
import type {Try} from '../../practice/tries';
import {triesOfReading} from '../../practice/tries/ofReading';
import {ChartFrame} from '../ChartFrame';
import {Scrubber} from '../time/Scrubber';
import {AXIS_DP, centsScale, PLOT_DP, timeScale, TRIES_DP} from './layout';
import {NoteDetails, NoteStepper} from './NoteReadout';
import {Plot} from './Plot';
import {
  isInView,
  noteNearest,
  notesIn,
  outerTries,
  spanOf,
  viewAround,
  viewAt,
  zoomed,
  type View,
} from './view';
import {ZoomBar} from './ZoomBar';

const SPOKEN_PARTS = 3;
const SPOKEN_TRIES = 8;
const RING_DP = 7.5;

function describe(notes: readonly TimedCents[], tries: Try[], endMs: number, words: Words) {
  const {t, signed, clock} = words;
  const parts = stretchesOf(notes, endMs, SPOKEN_PARTS).map(stretch =>
    t('charts.timeline.part', {
      time: clock((stretch.index * endMs) / SPOKEN_PARTS),
      middle: signed(stretch.middleCents),
      low: signed(stretch.lowCents),
      high: signed(stretch.highCents),
    }),
  );
  const lastTries = tries.slice(-SPOKEN_TRIES).map(({number, centsOff, fromNote}) =>
    t('charts.timeline.try', {
      title: t('live.try.title', {number}),
      time: clock(notes[fromNote].startMs),
      cents: centsOff,
    }),
  );
  return t('charts.timeline.description', {parts: [...parts, ...lastTries].join(' ')});
}

export interface TimelineHandle {
  /** Closes in on the note that began then. */
  show: (atMs: number) => void;
}

interface TimelineProps {
  reading: SessionReading;
  endMs: number;
  ref?: Ref<TimelineHandle>;
}

/** The meant notes through a session. A finger names them, and two fingers or the buttons zoom. */
export function Timeline({reading, endMs, ref}: TimelineProps) {
  const {notes} = reading;
  const {toleranceCents} = reading.terms;
  const theme = useTheme();
  const words = useWords();
  const {played: timed, passages, places} = triesOfReading(reading);
  const tries = useMemo(() => outerTries(passages), [passages]);
  const y = useMemo(() => centsScale(timed, toleranceCents), [timed, toleranceCents]);
  const description = useMemo(
    () => describe(timed, tries, endMs, words),
    [timed, tries, endMs, words],
  );
  const [view, setView] = useState<View>({fromMs: 0, toMs: endMs});
  const [chosen, setChosen] = useState<number | null>(null);
  const place = useMemo(
    () => (chosen === null ? [] : (places.find(played => played.includes(chosen)) ?? [chosen])),
    [places, chosen],
  );
  const size = useSize();
  const timeAt = (within: View, acrossDp: number) =>
    timeScale(within, size.widthDp).clamp(true).invert(acrossDp);
  const heightDp = PLOT_DP + (tries.length > 0 ? TRIES_DP : 0) + AXIS_DP;
  const chosenMs = chosen === null ? NaN : timed[chosen].startMs;

  useImperativeHandle(ref, () => ({
    show(atMs) {
      const index = noteNearest(timed, atMs);
      setChosen(index);
      setView(viewAround(timed, index, endMs));
    },
  }));

  function step(by: number) {
    const index = chosen === null ? noteNearest(timed, view.fromMs) : chosen + by;
    const {startMs} = timed[index];
    setChosen(index);
    if (!isInView(startMs, view)) {
      setView(viewAt(startMs, 0.5, spanOf(view), endMs));
    }
  }

  function point(acrossDp: number) {
    const [from, to] = notesIn(timed, view);
    if (from < to) {
      setChosen(Math.min(to - 1, Math.max(from, noteNearest(timed, timeAt(view, acrossDp)))));
    }
  }

  /** About the chosen note, or else the one nearest the middle, so that it never ends in a rest. */
  function zoom(factor: number) {
    const middleMs = timed[noteNearest(timed, view.fromMs + spanOf(view) / 2)].startMs;
    const atMs = isInView(chosenMs, view) ? chosenMs : middleMs;
    setView(viewAt(atMs, 0.5, spanOf(view) / factor, endMs));
  }

  function draw(widthDp: number) {
    const x = timeScale(view, widthDp);
    return (
      <>
        <Plot {...{notes, timed, tries, toleranceCents, view, y, widthDp, heightDp}} />
        {isInView(chosenMs, view) && (
          <Path d={`M${x(chosenMs)} 0V${PLOT_DP}`} stroke={theme.text} />
        )}
        {place
          .filter(index => isInView(timed[index].startMs, view))
          .map(index => (
            <Circle
              key={index}
              cx={x(timed[index].startMs)}
              cy={y(timed[index].cents)}
              r={RING_DP}
              fill="none"
              stroke={theme.text}
            />
          ))}
      </>
    );
  }

  return (
    <Stack $gap={0}>
      <NoteStepper {...{notes, toleranceCents}} index={chosen} onStep={step} />
      <Scrubber
        label={description}
        onLayout={size.onLayout}
        onPoint={point}
        onPress={() => step(0)}
        onPinch={(factor, acrossDp) =>
          setView(old => zoomed(old, factor, timeAt(old, acrossDp), endMs))
        }
      >
        <ChartFrame testID="timeline" heightDp={heightDp} description={description}>
          {draw}
        </ChartFrame>
      </Scrubber>
      <ZoomBar view={view} endMs={endMs} onZoom={zoom} onMove={setView} />
      {chosen !== null && <NoteDetails {...{notes, place, toleranceCents}} index={chosen} />}
    </Stack>
  );
}
