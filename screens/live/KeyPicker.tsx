import React, {useMemo, useState} from 'react';
import styled from 'styled-components/native';
import {Button, Detail, Dialog, Dropdown, Icon, Prose, Stack, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import {isSameKey, KEYS, type Key} from '../../practice/music/key';
import {recentLabels} from '../../practice/history/labels';
import {keyOfLabel} from '../../practice/sessions/sessionKey';
import {
  acceptKey,
  chooseKey,
  runningMeter,
  selectLiveKey,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {openScreen} from '../shell/routes';
import {selectA4Hz, selectTolerance} from './useJudge';

const RECENT_PIECES = 5;
const ANY_KEY = -1;

const PieceRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  border-top-width: 1px;
  border-color: ${({theme}) => theme.line};
`;

const PiecesTitle = styled(Detail)`
  margin-bottom: 6px;
`;

const PieceWords = styled.View`
  flex: 1;
  padding: 4px 0;
`;

function RecentPieces({onChoose}: {onChoose: (key: Key | null, label: string) => void}) {
  const {t, keyName} = useWords();
  const sessions = useAppSelector(({history}) => history.sessions);
  const chosenLabel = useAppSelector(({live}) => live.label);
  // A key that was chosen by hand goes to a piece that has none yet. Another piece's does not.
  const keyByHand = useAppSelector(({live}) => (live.label === '' ? live.key : null));
  const pieces = useMemo(
    () =>
      recentLabels(sessions)
        .slice(0, RECENT_PIECES)
        .map(label => ({label, key: keyOfLabel(sessions, label)})),
    [sessions],
  );
  return (
    pieces.length > 0 && (
      <Stack $gap={0} role="radiogroup" aria-label={t('live.key.pieces')}>
        <PiecesTitle>{t('live.key.pieces')}</PiecesTitle>
        {pieces.map(({label, key}) => {
          const chosen = label === chosenLabel;
          return (
            <PieceRow
              key={label}
              role="radio"
              aria-checked={chosen}
              onPress={() => (chosen ? onChoose(null, '') : onChoose(key ?? keyByHand, label))}
            >
              <PieceWords>
                <Prose numberOfLines={2}>{label}</Prose>
                <Detail>{key ? keyName(key) : t('live.key.any')}</Detail>
              </PieceWords>
              {chosen && <Icon glyph="check" />}
            </PieceRow>
          );
        })}
      </Stack>
    )
  );
}

/** Chooses the key of the running session, or of the next. A piece brings its key and its label. */
export function KeyPicker({onClose}: {onClose: () => void}) {
  const {t, keyName, tuning} = useWords();
  const tuningText = tuning({
    a4Hz: useAppSelector(selectA4Hz),
    toleranceCents: useAppSelector(selectTolerance),
  });
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectLiveKey);
  const [heard] = useState(() => (chosen ? null : dispatch(runningMeter())?.follower.key()));

  function chooseAndClose(key: Key | null, label: string) {
    dispatch(chooseKey(key, label));
    onClose();
  }

  const options = [
    {value: String(ANY_KEY), label: t('live.key.any')},
    ...KEYS.map((key, index) => ({value: String(index), label: keyName(key)})),
  ];
  return (
    <Dialog title={t('live.key.title')} onClose={onClose}>
      <Dropdown
        label={t('live.key.title')}
        options={options}
        value={String(KEYS.findIndex(key => isSameKey(key, chosen)))}
        onChange={index => dispatch(chooseKey(KEYS[Number(index)] ?? null))}
      />
      <Detail>{t('live.key.help')}</Detail>
      {heard && !chosen && (
        <Button
          icon="ear-hearing"
          label={t('live.offer.useKey', {key: keyName(heard)})}
          onPress={() => {
            dispatch(acceptKey(heard));
            onClose();
          }}
        />
      )}
      <RecentPieces onChoose={chooseAndClose} />
      <Stack>
        <Button
          icon="cog-outline"
          label={tuningText}
          aria-label={t('live.openSettings', {tuning: tuningText})}
          onPress={() => {
            onClose();
            openScreen('Settings');
          }}
        />
        <Button icon="check" label={t('common.done')} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
