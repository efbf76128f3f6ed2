import React, {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Button, Detail, Row, TextField} from '../../controls';
import {useWords} from '../../format/useWords';
import {joinCandidates} from '../../practice/history/joinCandidates';
import {nameSearch} from '../../practice/history/search';
import type {Piece} from '../../practice/pieces';
import {joinPieces, selectPieces, useAppDispatch, useAppSelector} from '../../store';
import {OpeningChoice} from './OpeningChoice';
import {usePieceNamer} from './usePieceNamer';

/** The others are found by their names. */
const MOST_OFFERED = 5;

/** Asks which other piece is the same music. That one's name stays, if it has one. */
export function JoinForm({piece, onDone}: {piece: Piece; onDone: () => void}) {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const nameOf = usePieceNamer();
  const pieces = useAppSelector(selectPieces);
  const sessions = useAppSelector(({history}) => history.sessions);
  const others = useMemo(() => joinCandidates(piece, pieces, sessions), [piece, pieces, sessions]);
  const search = useMemo(
    () => nameSearch(() => others.map(({id}) => nameOf(id))),
    [others, nameOf],
  );
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const found = search(typed);
  const offered = others.filter(({id}) => found?.has(nameOf(id)) ?? true).slice(0, MOST_OFFERED);
  const chosen = offered.find(({id}) => id === chosenId);

  function join() {
    if (chosen) {
      dispatch(joinPieces(chosen.id, piece.id));
      onDone();
    }
  }

  return (
    <>
      <Detail $tone="text">{t('pieces.join.question')}</Detail>
      {others.length > MOST_OFFERED && (
        <TextField
          label={t('history.search')}
          placeholder={t('history.search')}
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <View role="radiogroup" aria-label={t('pieces.join.open')}>
        {offered.map(({id, opening}) => (
          <OpeningChoice
            key={id}
            role="radio"
            label={nameOf(id)}
            opening={opening}
            isChosen={id === chosenId}
            onPress={() => setChosenId(id)}
          />
        ))}
        {offered.length === 0 && <Detail>{t('pieces.join.noMatch')}</Detail>}
      </View>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onDone} />
        <Button grow label={t('pieces.join.confirm')} disabled={!chosen} onPress={join} />
      </Row>
    </>
  );
}
