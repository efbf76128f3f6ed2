import React from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Field, Row, TextField} from '../../controls';
import {MAX_LABEL_CHARACTERS} from '../../practice/sessions/label';

interface NameFormProps {
  label: string;
  note: string;
  value: string;
  autoFocus: boolean;
  onChangeText: (typed: string) => void;
  onSave: () => void;
  onCancel: () => void;
}

/** The field for a piece's name or a session's label, over Cancel and Save. */
export function NameForm({note, onSave, onCancel, ...field}: NameFormProps) {
  const {t} = useTranslation();
  return (
    <>
      <Field label={field.label} note={note}>
        <TextField
          {...field}
          placeholder={t('summary.label.example')}
          maxLength={MAX_LABEL_CHARACTERS}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={onSave}
        />
      </Field>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onCancel} />
        <Button grow label={t('common.save')} onPress={onSave} />
      </Row>
    </>
  );
}
