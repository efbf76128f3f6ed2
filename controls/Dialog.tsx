import React, {type ComponentType, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView, type ModalProps} from 'react-native';
import styled from 'styled-components/native';
import {GUTTER_DP} from '../theme';
import {Button} from './Button';
import type {Glyph} from './Icon';
import {Row, Stack} from './layout';
import {Heading, Prose} from './Text';

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 0 ${GUTTER_DP}px;
  background-color: ${({theme}) => theme.scrim};
`;

const Card = styled.View`
  width: 100%;
  max-width: 440px;
  max-height: 88%;
  padding: ${GUTTER_DP}px;
  border: 1px solid ${({theme}) => theme.accent};
  border-radius: 4px;
  background-color: ${({theme}) => theme.panel};
`;

interface DialogProps {
  title: string;
  onClose: () => void;
  /** What holds it above the screen. */
  host?: ComponentType<ModalProps>;
}

/** Shown while it is mounted. */
export function Dialog({
  title,
  onClose,
  host: Host = Modal,
  children,
}: PropsWithChildren<DialogProps>) {
  return (
    <Host
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Scrim behavior="padding">
        <Card>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack $gap={16}>
              <Heading role="heading" aria-level={2}>
                {title}
              </Heading>
              {children}
            </Stack>
          </ScrollView>
        </Card>
      </Scrim>
    </Host>
  );
}

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  icon?: Glyph;
  onConfirm: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({
  message,
  confirmLabel,
  icon,
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog {...dialog}>
      <Prose>{message}</Prose>
      <Row $wrap>
        <Button grow label={t('common.cancel')} onPress={dialog.onClose} />
        <Button grow danger label={confirmLabel} icon={icon} onPress={onConfirm} />
      </Row>
    </Dialog>
  );
}
