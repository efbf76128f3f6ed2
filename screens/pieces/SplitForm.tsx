import React, {useState} from 'react';
import {View} from 'react-native';
import {Button, Detail, Row} from '../../controls';
import {useWords} from '../../format/useWords';
import type {partsOf, PlayedPiece, TimeSpan} from '../../practice/pieces';
import {splitPiece, useAppDispatch} from '../../store';
import {OpeningChoice} from './OpeningChoice';
import {holds, spanAfterTap} from './spanChoice';

interface SplitFormProps {
  sessionId: string;
  played: PlayedPiece;
  parts: ReturnType<typeof partsOf>;
  onDone: () => void;
}

/** Asks which parts in a row were other music, and makes a new piece of them. */
export function SplitForm({sessionId, played, parts, onDone}: SplitFormProps) {
  const {t, clock} = useWords();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<TimeSpan | null>(null);

  function split() {
    if (chosen) {
      dispatch(splitPiece(sessionId, played.pieceId, chosen));
      onDone();
    }
  }

  return (
    <>
      <Detail $tone="text">{t('pieces.split.question')}</Detail>
      <View>
        {parts.map(({opening, ...part}) => (
          <OpeningChoice
            key={part.fromMs}
            role="checkbox"
            label={t('pieces.split.part', {from: clock(part.fromMs), to: clock(part.toMs)})}
            opening={opening}
            isChosen={chosen !== null && holds(chosen, part)}
            onPress={() => setChosen(spanAfterTap(chosen, part, played.spans))}
          />
        ))}
      </View>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onDone} />
        <Button grow label={t('pieces.split.confirm')} disabled={!chosen} onPress={split} />
      </Row>
    </>
  );
}
