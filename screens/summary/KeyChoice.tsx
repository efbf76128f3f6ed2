import React from 'react';
import {Dropdown} from '../../controls';
import {useWords} from '../../format/useWords';
import {isSameKey, KEYS, type Key} from '../../practice/music/key';
import type {Session} from '../../practice/sessions/session';
import {setSessionKey, useAppDispatch} from '../../store';

/** The key that names the notes: the one that was heard, unless the player chooses another. */
export function KeyChoice({session, heardKey}: {session: Session; heardKey: Key | null}) {
  const {t, keyName} = useWords();
  const dispatch = useAppDispatch();
  const heard = heardKey ? t('summary.key.heard', {key: keyName(heardKey)}) : t('summary.key.none');
  return (
    <Dropdown
      label={t('summary.key.label')}
      options={[
        {value: '-1', label: session.key ? t('summary.key.find') : heard},
        ...KEYS.map((key, index) => ({value: String(index), label: keyName(key)})),
      ]}
      value={String(KEYS.findIndex(key => isSameKey(key, session.key)))}
      onChange={index => dispatch(setSessionKey(session.id, KEYS[Number(index)] ?? null))}
    />
  );
}
