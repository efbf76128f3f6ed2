import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Prose, Row, Section} from '../../controls';
import {i18n} from '../../locales';
import {deleteAllData, useAppDispatch} from '../../store';
import {useAnnouncement} from '../shell/announce';
import {showToast} from '../shell/Toasts';

function TwoQuestions({onConfirm, onClose}: {onConfirm: () => void; onClose: () => void}) {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<'first' | 'last'>('first');
  const isLast = question === 'last';
  const message = t(`settings.data.${question}.message`);
  // The dialog stays up and only its words change, which a screen reader would not notice.
  useAnnouncement(isLast && message);

  return (
    <Dialog title={t(`settings.data.${question}.title`)} onClose={onClose}>
      <Prose role="alert">{message}</Prose>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          danger
          label={t(`settings.data.${question}.confirm`)}
          onPress={isLast ? onConfirm : () => setQuestion('last')}
        />
      </Row>
    </Dialog>
  );
}

export function DeleteAllData() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

  async function deleteAll() {
    setAsking(false);
    const deleted = await dispatch(deleteAllData());
    // The language has just been reset, so this render's `t` is out of date.
    showToast(i18n.t(deleted ? 'settings.data.deleted' : 'settings.data.failed'));
  }

  return (
    <Section title={t('settings.data.title')}>
      <Prose $tone="detail">{t('settings.data.where')}</Prose>
      <Button
        danger
        label={t('settings.data.deleteAll')}
        icon="delete-forever-outline"
        onPress={() => setAsking(true)}
      />
      {asking && <TwoQuestions onConfirm={deleteAll} onClose={() => setAsking(false)} />}
    </Section>
  );
}
