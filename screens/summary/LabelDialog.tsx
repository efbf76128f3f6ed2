import React, {useMemo, useState} from 'react';
import {Button, Detail, Dialog, Row, Stack} from '../../controls';
import {useWords} from '../../format/useWords';
import {labelKey} from '../../practice/sessions/label';
import {recentLabels} from '../../practice/history/labels';
import {useAppSelector} from '../../store';
import {NameForm} from '../pieces/NameForm';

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
      <NameForm
        label={t('summary.label.field')}
        note={t('summary.label.note')}
        value={typed}
        autoFocus
        onChangeText={setTyped}
        onSave={save}
        onCancel={onCancel}
      />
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
