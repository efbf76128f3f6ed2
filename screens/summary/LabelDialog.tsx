import React, {useMemo, useState} from 'react';
import {Button, Detail, Dialog, Field, Row, Stack, TextField} from '../../controls';
import {useWords} from '../../format/useWords';
import {labelKey, MAX_LABEL_CHARACTERS} from '../../practice/sessions/label';
import {recentLabels} from '../../practice/history/labels';
import {useAppSelector} from '../../store';

const MOST_OFFERED = 5;

interface LabelDialogProps {
  label: string;
  onSave: (typed: string) => void;
  onCancel: () => void;
}

export function LabelDialog({label, onSave, onCancel}: LabelDialogProps) {
  const {t} = useWords();
  const [typed, setTyped] = useState(label);
  const sessions = useAppSelector(({history}) => history.sessions);
  const labels = useMemo(() => recentLabels(sessions), [sessions]);
  const ownKey = labelKey(label);
  const wanted = typed === label ? '' : labelKey(typed);
  const offered = labels
    .filter(other => labelKey(other) !== ownKey && labelKey(other).includes(wanted))
    .slice(0, MOST_OFFERED);
  const save = () => onSave(typed);

  // The system's back gesture keeps what was typed. Only Cancel throws it away.
  return (
    <Dialog title={t('summary.label.title')} onClose={save}>
      <Field label={t('summary.label.field')} note={t('summary.label.note')}>
        <TextField
          label={t('summary.label.field')}
          placeholder={t('summary.label.example')}
          value={typed}
          maxLength={MAX_LABEL_CHARACTERS}
          autoFocus
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
      </Field>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onCancel} />
        <Button grow label={t('common.save')} onPress={save} />
      </Row>
      {offered.length > 0 && (
        <Stack>
          <Detail>{t('summary.label.recent')}</Detail>
          <Row $wrap>
            {offered.map(other => (
              <Button key={other} label={other} onPress={() => onSave(other)} />
            ))}
          </Row>
        </Stack>
      )}
    </Dialog>
  );
}
