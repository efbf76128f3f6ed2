import React, {memo, useCallback} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Body, Detail, Icon, Row, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import {INTONATIONS} from '../../practice/music/intonation';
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

interface SessionRowProps {
  session: Session;
  /** Accuracy at another tolerance than the latest can't be compared, so such a row names its own. */
  usualToleranceCents: number;
}

export const SessionRow = memo(function HistoryRow({
  session,
  usualToleranceCents,
}: SessionRowProps) {
  const {t, moment, duration, percent} = useWords();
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
            aria-label={`${t('history.row.spoken', facts)}${leftOut ? ` ${t('history.row.leftOut')}` : ''}`}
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
              <Accuracy $tone={leftOut ? 'detail' : 'text'}>{facts.accuracy}</Accuracy>
            </Row>
            <Detail numberOfLines={hasLargeText ? 5 : 3}>{details.join(' · ')}</Detail>
            {leftOut && (
              <Row $gap={4}>
                <Icon glyph="eye-off-outline" sizeDp={18} tone="detail" />
                <Detail>{t('history.row.leftOut')}</Detail>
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
