import React, {memo, useCallback} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Body, Detail, Icon, Row, Touchable, type Glyph} from '../../controls';
import {atA} from '../../format/tuning';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {INTONATIONS} from '../../practice/music/intonation';
import {doubtOf} from '../../practice/report/sessionFigures';
import {accuracyPercent} from '../../practice/statistics/noteTotals';
import {sessionAccuracy, type Session} from '../../practice/sessions/session';
import {deleteSession, useAppDispatch} from '../../store';
import {GUTTER_DP} from '../../theme';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {openSummary} from '../shell/routes';
import {SwipeToDelete} from './SwipeToDelete';
import {useHasLargeText} from './useHasLargeText';

const Opener = styled(Touchable)`
  flex: 1;
  gap: 2px;
  padding: 10px 0 12px ${GUTTER_DP}px;
`;

const Deleter = styled(Touchable)`
  align-items: center;
`;

const Accuracy = styled(Body)`
  flex-shrink: 0;
`;

const Bar = styled.View<{$faded: boolean}>`
  opacity: ${({$faded}) => ($faded ? 0.35 : 1)};
  flex-direction: row;
  height: 5px;
  margin-top: 5px;
`;

/** Many violins lie a hertz from the setting. Only a tuning that costs so many points gets a line. */
const NOTED_TUNING_PERCENT = 15;

/** Why a session's accuracy is not to be taken at its face, if it is not. */
function caveatOf(session: Session, words: Words): {glyph: Glyph; text: string} | null {
  const {t, percent} = words;
  const {digest} = session;
  const doubt = doubtOf(session);
  if (session.leftOut) {
    return {glyph: 'eye-off-outline', text: t('summary.leaveOut.done')};
  }
  if (doubt) {
    return {glyph: 'alert-outline', text: t(`summary.${doubt}.title`)};
  }
  if (
    digest?.referenceCents &&
    digest.ownAccuracy >= sessionAccuracy(session) + NOTED_TUNING_PERCENT
  ) {
    const a4Hz = Math.round(session.a4Hz * 2 ** (digest.referenceCents / 1200));
    const accuracy = percent(digest.ownAccuracy);
    return {glyph: 'music-note', text: t('history.row.atOwnA', {accuracy, ...atA(a4Hz, words)})};
  }
  return null;
}

interface SessionRowProps {
  session: Session;
  /** Accuracy at another tolerance than the latest can't be compared, so such a row names its own. */
  usualToleranceCents: number;
}

export const SessionRow = memo(function HistoryRow({
  session,
  usualToleranceCents,
}: SessionRowProps) {
  const words = useWords();
  const {t, moment, duration, percent} = words;
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const dispatch = useAppDispatch();
  const {id, label, noteCount, inTuneCount, sharpCount, toleranceCents, leftOut} = session;
  const remove = useCallback(() => {
    dispatch(deleteSession(id));
  }, [dispatch, id]);

  const counts = {
    flat: noteCount - inTuneCount - sharpCount,
    inTune: inTuneCount,
    sharp: sharpCount,
  };
  const pieceName = usePieceNamer();
  const pieces = session.pieces?.map(({pieceId}) => pieceName(pieceId)).join(t('format.comma'));
  const names = [...new Set([label, pieces])].filter(Boolean);
  const facts = {
    label: names.join(t('format.comma')) || t('common.noLabel'),
    date: moment(session),
    duration: duration(session.activeMs),
    accuracy: percent(sessionAccuracy(session)),
    flat: percent(accuracyPercent(counts.flat, noteCount), 0),
    sharp: percent(accuracyPercent(counts.sharp, noteCount), 0),
    tolerance: toleranceCents,
  };
  const caveat = caveatOf(session, words);
  const details = [
    ...(label ? [facts.date] : []),
    facts.duration,
    ...(toleranceCents === usualToleranceCents ? [] : [`±${toleranceCents}`]),
    ...(pieces && pieces !== label ? [pieces] : []),
  ];

  return (
    <SwipeToDelete itemId={id} onDelete={remove}>
      {isAtRest => (
        <>
          <Opener
            testID="history-row"
            aria-label={`${t('history.row.spoken', facts)}${caveat ? ` ${caveat.text}` : ''}`}
            accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
            onAccessibilityAction={({nativeEvent}) =>
              nativeEvent.actionName === 'delete' && remove()
            }
            onPress={() => isAtRest() && openSummary(id)}
          >
            <Row $spread $wrap={hasLargeText}>
              <Body numberOfLines={2} $tone={leftOut ? 'detail' : 'text'}>
                {label || facts.date}
              </Body>
              <Accuracy $tone={caveat ? 'detail' : 'text'}>{facts.accuracy}</Accuracy>
            </Row>
            <Detail numberOfLines={hasLargeText ? 5 : 3}>{details.join(' · ')}</Detail>
            {caveat && (
              <Row $gap={4}>
                <Icon glyph={caveat.glyph} sizeDp={18} tone="detail" />
                <Detail $tone="text">{caveat.text}</Detail>
              </Row>
            )}
            <Bar $faded={leftOut}>
              {INTONATIONS.map(kind => (
                <View key={kind} style={{flexGrow: counts[kind], backgroundColor: theme[kind]}} />
              ))}
            </Bar>
          </Opener>
          <Deleter aria-label={t('history.row.delete', facts)} onPress={remove}>
            <Icon glyph="trash-can-outline" sizeDp={20} tone="detail" />
          </Deleter>
        </>
      )}
    </SwipeToDelete>
  );
});
