import React, {useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {HeaderLarge, HeaderStrong, Icon, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Session} from '../../practice/sessions/session';
import {labelSession, useAppDispatch} from '../../store';
import {LabelDialog} from './LabelDialog';

/** A longer label is set smaller, so that more of it fits. */
const LONG_LABEL = 20;

const Edit = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

/** The session's label as the screen's title. A tap edits it. */
export function LabelTitle({session: {id, label}}: {session: Session}) {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const Name = label.length > LONG_LABEL ? HeaderStrong : HeaderLarge;

  function save(typed: string) {
    setEditing(false);
    dispatch(labelSession(id, typed));
  }

  return (
    <>
      <View role="heading">
        <Edit
          testID="summary-label"
          aria-label={label ? t('summary.label.edit', {label}) : t('summary.label.add')}
          onPress={() => setEditing(true)}
        >
          <Name $centred $tone={label ? 'text' : 'detail'} numberOfLines={2}>
            {label || t('summary.label.add')}
          </Name>
          <Icon glyph="pencil-outline" sizeDp={20} tone="accent" />
        </Edit>
      </View>
      {editing && <LabelDialog label={label} onSave={save} onCancel={() => setEditing(false)} />}
    </>
  );
}
