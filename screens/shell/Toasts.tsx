import React from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import styled from 'styled-components/native';
import {Button, Column, MessageBox, Prose} from '../../controls';
import {GUTTER_DP} from '../../theme';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const PLAIN_MS = 4000;
export const ACTION_TOAST_MS = 8000;

/** Toasts float above Live's buttons, which must stay within reach. */
const ABOVE_BUTTONS_DP = 80;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: {action},
    visibilityTime: action ? ACTION_TOAST_MS : PLAIN_MS,
  });
}

const Box = styled(MessageBox)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  background-color: ${({theme}) => theme.panel};
`;

function Message({
  isVisible,
  text1,
  props: {action},
  hide,
}: ToastConfigParams<{action?: ToastAction}>) {
  return (
    isVisible && (
      <Column>
        <Box role="alert" aria-live="polite">
          <Prose>{text1}</Prose>
          {action && (
            <Button
              label={action.label}
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )}
        </Box>
      </Column>
    )
  );
}

const config: ToastConfig = {message: Message};

export function Toasts() {
  const {bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={bottom + GUTTER_DP + ABOVE_BUTTONS_DP}
    />
  );
}
