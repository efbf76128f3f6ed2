import React from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import styled from 'styled-components/native';
import {Button, Column, MessageBox, Prose} from '../../controls';
import {GUTTER_DP} from '../../theme';
import {announce} from './announce';

interface ToastAction {
  label: string;
  onPress: () => void;
  /** Called when it is no longer on offer, pressed or not. */
  onEnd: () => void;
}

const PLAIN_MS = 4000;
const ACTION_TOAST_MS = 8000;

/** Toasts float above Live's buttons, which must stay within reach. */
const ABOVE_BUTTONS_DP = 80;

let offered: ToastAction | undefined;

function endOffer() {
  offered?.onEnd();
  offered = undefined;
}

/** It replaces the toast that is showing. A new action takes over the offer of the last. */
export function showToast(message: string, action?: ToastAction): void {
  if (!action) {
    endOffer();
  }
  offered = action;
  announce(action ? `${message}. ${action.label}` : message);
  Toast.show({
    onHide: endOffer,
    type: 'message',
    text1: message,
    props: {action},
    visibilityTime: action ? ACTION_TOAST_MS : PLAIN_MS,
  });
}

export const hideToast = (): void => Toast.hide();

const Box = styled(MessageBox)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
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
          {/* Rows have their bins on the right, where a tap that came too late would delete. */}
          {action && (
            <Button
              label={action.label}
              onPress={() => {
                action.onPress();
                hide();
              }}
            />
          )}
          <Prose>{text1}</Prose>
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
