import React, {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {clamp} from '../../practice/statistics/clamp';
import type {TimeSpan} from '../../practice/pieces/piece';
import {timeSlicesOf} from '../../practice/report/distribution';
import type {TimelineData} from '../../practice/report/timeline';
import {ChartFrame, useChartWidth} from '../ChartFrame';
import {Scrubber} from '../time/Scrubber';
import {centsScale, heightOf, plotHeightIn, timeScale} from './layout';
import {NoteDetails, NoteStepper} from './NoteReadout';
import {NoteMarks} from './NoteMarks';
import {PlaceShade} from './PlaceShade';
import {Plot, showsBars} from './Plot';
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
const SPOKEN_PARTS = 3;

function describe({played, tries, endMs}: TimelineData, {t, signed, clock}: Words) {
  const parts = timeSlicesOf(played, {fromMs: 0, toMs: endMs}, SPOKEN_PARTS);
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
  /** Of at least one note. */
  data: TimelineData;
  /** Each new one makes the view close in on those notes. */
  shown: TimeSpan | null;
}

/** The meant notes through a session. A finger names them, and two fingers or the buttons zoom. */
export function Timeline({data, shown}: TimelineProps) {
  const {notes, played, places, toleranceCents, endMs} = data;
  const words = useWords();
  const description = useMemo(() => describe(data, words), [data, words]);
  const [view, setView] = useState<View>({fromMs: 0, toMs: endMs});
  const [chosen, setChosen] = useState<number | null>(null);
  const chosenMs = chosen === null ? NaN : played[chosen].startMs;
  const place = useMemo(
    () => (chosen === null ? [] : (places.find(at => at.includes(chosen)) ?? [chosen])),
    [places, chosen],
  );
  const size = useChartWidth();
  const plotDp = plotHeightIn(useWindowDimensions().height);
  const scales = useMemo(
    () => ({x: timeScale(view, size.widthDp), y: centsScale(data, view, plotDp), plotDp}),
    [view, size.widthDp, data, plotDp],
  );
  const timeAt = (within: View, acrossDp: number) =>
    timeScale(within, size.widthDp).clamp(true).invert(acrossDp);

  useEffect(() => {
    if (shown) {
      setChosen(noteNearest(played, shown.fromMs));
      setView(viewAround(played, shown, endMs));
    }
  }, [shown, played, endMs]);

  function step(by: number) {
    const index = chosen === null ? noteNearest(played, view.fromMs) : chosen + by;
    const {startMs} = played[index];
    setChosen(index);
    setView(isInView(startMs, view) ? view : viewAt(startMs, 0.5, spanOf(view), endMs));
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
    setView(old => zoomed(old, factor, timeAt(old, acrossDp), endMs));
  }

  const hint = words.t(`charts.timeline.${showsBars(data, view) ? 'hintBars' : 'hint'}`);
  return (
    <Stack $gap={0}>
      <NoteStepper {...{notes, toleranceCents, hint}} index={chosen} onStep={step} />
      <Scrubber
        label={description}
        onLayout={size.onLayout}
        onPoint={point}
        onPress={() => step(0)}
        onPinch={pinch}
      >
        <ChartFrame testID="timeline" heightDp={heightOf(data, plotDp)} description={description}>
          {() => (
            <>
              {shown && <PlaceShade span={shown} {...scales} />}
              <Plot {...{data, view, scales}} />
              <NoteMarks {...{data, view, scales, chosen, place}} />
            </>
          )}
        </ChartFrame>
      </Scrubber>
      {chosen !== null && <NoteDetails {...{notes, place, toleranceCents}} index={chosen} />}
      <ZoomBar view={view} endMs={endMs} onZoom={zoom} onMove={setView} />
    </Stack>
  );
}
