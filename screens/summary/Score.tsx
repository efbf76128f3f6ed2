import React from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Body, Detail, MessageBox, Row, Stack, Strong} from '../../controls';
import {atA} from '../../format/tuning';
import {useWords} from '../../format/useWords';
import type {Analysis} from '../../practice/analysis';
import {ownTuningOf} from '../../practice/report/advice';
import {doubtOf} from '../../practice/report/sessionFigures';
import {sessionAccuracy, type Session} from '../../practice/sessions/session';
import {useHasLargeText} from '../history/useHasLargeText';
import {TuningLine} from './TuningLine';

const SCORE_DP = 60;
/** At this share of the window's width, "100.0 %" fits twice with room to spare. */
const PAIRED_SCORE_SHARE = 0.105;

const Scores = styled(Row)`
  align-items: flex-start;
`;

const Cell = styled.View<{$fillsRow: boolean}>`
  flex: 1 1 ${({$fillsRow}) => ($fillsRow ? '100%' : '0%')};
`;

interface AccuracyProps {
  percent: number;
  caption: string;
  /** Otherwise it shares the row with the other score. */
  fillsRow: boolean;
  isDimmed: boolean;
  testID: string;
}

/** Large enough as it is: the figure does not grow with the user's text size. */
function Accuracy({percent, caption, fillsRow, isDimmed, testID}: AccuracyProps) {
  const pairedDp = Math.floor(PAIRED_SCORE_SHARE * useWindowDimensions().width);
  const tone = isDimmed ? 'detail' : 'text';
  return (
    <Cell accessible $fillsRow={fillsRow}>
      <Body
        $centred
        $tone={tone}
        allowFontScaling={false}
        style={{fontSize: fillsRow ? SCORE_DP : Math.min(SCORE_DP, pairedDp)}}
        testID={testID}
      >
        {useWords().percent(percent)}
      </Body>
      <Detail $centred $tone={tone}>
        {caption}
      </Detail>
    </Cell>
  );
}

/** The accuracy, after that at the violin's own tuning. It is grey until the tuning is known. */
export function Score({session, analysis}: {session: Session; analysis: Analysis | null}) {
  const words = useWords();
  const {t} = words;
  const {width, height} = useWindowDimensions();
  // Upright, half a row would put each word of a large caption on a line of its own.
  const isCramped = useHasLargeText() && width < height;
  const doubt = doubtOf(session);
  const own = analysis && ownTuningOf(analysis);
  const accuracy = sessionAccuracy(session);
  const fillsRow = !own || isCramped;
  return (
    <Stack>
      {doubt && (
        <MessageBox $tone="danger" role="alert" testID="summary-doubt">
          <Strong>{t(`summary.${doubt}.title`)}</Strong>
          <Detail $tone="text">{t(`summary.${doubt}.advice`)}</Detail>
        </MessageBox>
      )}
      <Scores $wrap={fillsRow}>
        {own && (
          <Accuracy
            testID="summary-own-accuracy"
            percent={own.accuracy}
            caption={t(`summary.tuning.caption.${own.source}`)}
            fillsRow={fillsRow}
            isDimmed={doubt !== null}
          />
        )}
        <Accuracy
          testID="summary-accuracy"
          percent={accuracy}
          caption={own ? t('summary.inTuneAt', atA(session.a4Hz, words)) : t('intonation.inTune')}
          fillsRow={fillsRow}
          isDimmed={doubt !== null || !analysis || accuracy < (own?.accuracy ?? 0)}
        />
      </Scores>
      {session.leftOut && <Detail $centred>{t('summary.leaveOut.done')}</Detail>}
      {own?.isOrdinary && <TuningLine tuning={own} />}
    </Stack>
  );
}
