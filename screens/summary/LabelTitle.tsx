import React, {useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {HeaderDetail, HeaderStrong, Icon, Row, Touchable} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Session} from '../../practice/sessions/session';
import {labelSession, useAppDispatch} from '../../store';
import {LabelDialog} from './LabelDialog';

const Label = styled(Row)`
  justify-content: center;
`;

/** The screen's title: the session's day and length, over its label. A tap edits the label. */
export function LabelTitle({session}: {session: Session}) {
  const {id, label, localDay, activeMs} = session;
  const {t, day, duration} = useWords();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const when = t('history.row.when', {date: day(localDay), duration: duration(activeMs)});

  function save(typed: string) {
    setEditing(false);
    dispatch(labelSession(id, typed));
  }

  return (
    <>
      <View role="heading">
        <Touchable
          testID="summary-label"
          aria-label={`${when}. ${label ? t('summary.label.edit', {label}) : t('summary.label.add')}`}
          onPress={() => setEditing(true)}
        >
          <HeaderStrong $centred>{when}</HeaderStrong>
          <Label $gap={4}>
            <HeaderDetail $tone={label ? 'text' : 'detail'} numberOfLines={2}>
              {label || t('summary.label.add')}
            </HeaderDetail>
            <Icon glyph="pencil-outline" sizeDp={16} tone="accent" />
          </Label>
        </Touchable>
      </View>
      {editing && <LabelDialog label={label} onSave={save} onCancel={() => setEditing(false)} />}
    </>
  );
}
