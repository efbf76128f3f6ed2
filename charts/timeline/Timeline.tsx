import React, {useEffect, useMemo, useState} from 'react';
import {Circle, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {Stack, useWidth} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {clamp} from '../../practice/statistics/clamp';
import type {Analysis} from '../../practice/analysis';
import {SPOKEN_PARTS, type Outline} from '../../practice/report/outline';
import {triesOfAnalysis} from '../../practice/tries/ofAnalysis';
import {ChartFrame, columnWidthDp} from '../ChartFrame';
import {Scrubber} from '../time/Scrubber';
import {centsScale, heightOf, PLOT_DP, timeScale} from './layout';
import {NoteDetails, NoteStepper} from './NoteReadout';
import {Plot} from './Plot';
import {
  isInView,
  noteNearest,
  notesIn,
  spanOf,
  viewAround,
  viewAt,
  zoomed,
  type View,
} from './view';
import {ZoomBar} from './ZoomBar';

const SPOKEN_TRIES = 8;
const RING_DP = 7.5;
const NOT_LOADED = {played: [], places: []};

function describe({parts, tries, endMs}: Outline, {t, signed, clock}: Words) {
  const slices = parts.map(({index, lowCents, middleCents, highCents}) =>
    t('charts.timeline.part', {
      time: clock((index * endMs) / SPOKEN_PARTS),
      middle: signed(middleCents),
      low: signed(lowCents),
      high: signed(highCents),
    }),
  );
  const lastTries = tries.slice(-SPOKEN_TRIES).map(({number, centsOff, fromMs}) =>
    t('charts.timeline.try', {
      title: t('live.try.title', {number}),
      time: clock(fromMs),
      cents: centsOff,
    }),
  );
  return t('charts.timeline.description', {parts: [...slices, ...lastTries].join(' ')});
}

interface TimelineProps {
  outline: Outline;
  /** Until it is there, the outline is only a picture. */
  analysis: Analysis | null;
  toleranceCents: number;
  /** Each new one makes the view close in on the note that began then. */
  shown: {atMs: number} | null;
}

/** The meant notes through a session. A finger names them, and two fingers or the buttons zoom. */
export function Timeline({outline, analysis, toleranceCents, shown}: TimelineProps) {
  const {endMs} = outline;
  const theme = useTheme();
  const words = useWords();
  const notes = analysis?.notes ?? [];
  const {played, places} = analysis ? triesOfAnalysis(analysis) : NOT_LOADED;
  const isReady = played.length > 0;
  const description = useMemo(() => describe(outline, words), [outline, words]);
  const [view, setView] = useState<View>({fromMs: 0, toMs: endMs});
  const [chosen, setChosen] = useState<number | null>(null);
  const chosenMs = chosen === null ? NaN : played[chosen].startMs;
  const place = useMemo(
    () => (chosen === null ? [] : (places.find(at => at.includes(chosen)) ?? [chosen])),
    [places, chosen],
  );
  const size = useWidth(columnWidthDp());
  const timeAt = (within: View, acrossDp: number) =>
    timeScale(within, size.widthDp).clamp(true).invert(acrossDp);

  useEffect(() => {
    if (shown && played.length > 0) {
      const index = noteNearest(played, shown.atMs);
      setChosen(index);
      setView(viewAround(played, index, endMs));
    }
  }, [shown, played, endMs]);

  function step(by: number) {
    if (isReady) {
      const index = chosen === null ? noteNearest(played, view.fromMs) : chosen + by;
      const {startMs} = played[index];
      setChosen(index);
      setView(isInView(startMs, view) ? view : viewAt(startMs, 0.5, spanOf(view), endMs));
    }
  }

  function point(acrossDp: number) {
    const [from, to] = notesIn(played, view);
    if (from < to) {
      setChosen(clamp(noteNearest(played, timeAt(view, acrossDp)), from, to - 1));
    }
  }

  /** About the chosen note, or else the one nearest the middle, so that it never ends in a rest. */
  function zoom(factor: number) {
    const middleMs = played[noteNearest(played, view.fromMs + spanOf(view) / 2)].startMs;
    const atMs = isInView(chosenMs, view) ? chosenMs : middleMs;
    setView(viewAt(atMs, 0.5, spanOf(view) / factor, endMs));
  }

  function pinch(factor: number, acrossDp: number) {
    if (isReady) {
      setView(old => zoomed(old, factor, timeAt(old, acrossDp), endMs));
    }
  }

  function draw(widthDp: number) {
    const [x, y] = [timeScale(view, widthDp), centsScale(outline)];
    return (
      <>
        <Plot {...{outline, analysis, toleranceCents, view, widthDp}} />
        {isInView(chosenMs, view) && (
          <Path d={`M${x(chosenMs)} 0V${PLOT_DP}`} stroke={theme.text} />
        )}
        {place
          .filter(index => isInView(played[index].startMs, view))
          .map(index => (
            <Circle
              key={index}
              cx={x(played[index].startMs)}
              cy={y(played[index].cents)}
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
        onPinch={pinch}
      >
        <ChartFrame testID="timeline" heightDp={heightOf(outline)} description={description}>
          {draw}
        </ChartFrame>
      </Scrubber>
      <ZoomBar view={view} endMs={endMs} isReady={isReady} onZoom={zoom} onMove={setView} />
      {chosen !== null && <NoteDetails {...{notes, place, toleranceCents}} index={chosen} />}
    </Stack>
  );
}
