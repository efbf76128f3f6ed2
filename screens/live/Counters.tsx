import {lruMemoize} from '@reduxjs/toolkit';
import React, {memo} from 'react';
import {useTheme} from 'styled-components/native';
import {useWords} from '../../format/useWords';
import {sessionAccuracy, type Session} from '../../practice/sessions/session';
import {FONTS, useTextScale} from '../../theme';
import {columnsOf, inside, rowsOf, type Box} from './box';
import type {Feed} from './direct/feed';
import {DirectLabel, DirectLine} from './direct/views';
import {fitLine} from './fit';
import type {LiveState} from './useLiveState';

const VALUE_DP = 28;
const CAPTION_DP = 14;
const VALUE_SHARE = 0.64;

type Wording = (session: Session | null) => string;

interface CounterProps {
  feed: Feed<LiveState>;
  box: Box;
  figureOf: Wording;
  captionOf: Wording;
  testID: string;
}

function Counter({feed, box, testID, ...wordings}: CounterProps) {
  // Each is both shown and spoken.
  const figureOf = lruMemoize(wordings.figureOf);
  const captionOf = lruMemoize(wordings.captionOf);
  const theme = useTheme();
  const textScale = useTextScale();
  const [upper, lower] = rowsOf(inside(box), [
    VALUE_SHARE * box.height,
    (1 - VALUE_SHARE) * box.height,
  ]);
  // Sized for the widest value of all three, so that none changes size as it runs.
  const valueDp = fitLine(useWords().percent(100), upper, VALUE_DP * textScale);
  const captionDp = Math.min(CAPTION_DP * textScale, valueDp - 2);
  const captionLook = lruMemoize((text: string) => ({
    text,
    colour: theme.detail,
    sizeDp: fitLine(text, lower, captionDp),
  }));
  return (
    <DirectLabel
      feed={feed}
      look={({session}) => `${figureOf(session)} ${captionOf(session)}`}
      box={box}
    >
      <DirectLine
        feed={feed}
        font={FONTS.light}
        testID={testID}
        look={({session}) => ({text: figureOf(session), colour: theme.text, sizeDp: valueDp})}
        box={upper}
      />
      <DirectLine
        feed={feed}
        font={FONTS.regular}
        look={({session}) => captionLook(captionOf(session))}
        box={lower}
      />
    </DirectLabel>
  );
}

export const Counters = memo(function SessionCounters({
  feed,
  box,
}: {
  feed: Feed<LiveState>;
  box: Box;
}) {
  const {t, language, clock, number, percent} = useWords();
  const [time, count, accuracy] = columnsOf(box, 3, 4);
  // The count changes with each note, but its word only with the plural form.
  const plurals = new Intl.PluralRules(language);
  const captions: Record<string, string> = {};
  const notesCaption = (notes: number) =>
    (captions[plurals.select(notes)] ??= t('live.notes', {count: notes}));
  return (
    <>
      <Counter
        testID="live-time"
        feed={feed}
        box={time}
        figureOf={session => clock(session?.listenedMs ?? 0)}
        captionOf={() => t('live.time')}
      />
      <Counter
        testID="live-count"
        feed={feed}
        box={count}
        figureOf={session => number(session?.noteCount ?? 0)}
        captionOf={session => notesCaption(session?.noteCount ?? 0)}
      />
      <Counter
        testID="live-accuracy"
        feed={feed}
        box={accuracy}
        figureOf={session => (session?.noteCount ? percent(sessionAccuracy(session)) : '–')}
        captionOf={() => t('intonation.inTune')}
      />
    </>
  );
});
