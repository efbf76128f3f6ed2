import React, {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import styled from 'styled-components/native';
import {Column, HeaderStrong, MessageBox, ToastText} from '../../controls';
import {Outline} from '../../controls/Button';
import {GUTTER_DP, TOUCH_DP} from '../../theme';
import {announce} from './announce';
import {navigation} from './routes';

interface ToastAction {
  label: string;
  onPress: () => void;
  /** Called when it is no longer on offer, pressed or not. */
  onEnd: () => void;
}

const PLAIN_MS = 4000;
const ACTION_TOAST_MS = 8000;

/** Toasts float clear of a screen's header and main buttons, which must stay within reach. */
const ABOVE_BUTTONS_DP = 80;
const BELOW_HEADER_DP = TOUCH_DP + 12;

let showing: ToastShowParams | undefined;
let offered: ToastAction | undefined;

function endOffer() {
  offered?.onEnd();
  offered = undefined;
}

/** The foot of Live holds its counters. */
const freePosition = () => (navigation.getCurrentRoute()?.name === 'Live' ? 'top' : 'bottom');

function present(toast: ToastShowParams) {
  showing = {...toast, position: freePosition()};
  Toast.show(showing);
}

function followScreen() {
  if (showing && showing.position !== freePosition()) {
    present(showing);
  }
}

/** It replaces the toast that is showing. A new action takes over the offer of the last. */
export function showToast(message: string, action?: ToastAction): void {
  if (!action) {
    endOffer();
  }
  offered = action;
  announce(action ? `${message}. ${action.label}` : message);
  present({
    onHide() {
      showing = undefined;
      endOffer();
    },
    // A drag that was meant for the list under it must not throw an Undo away.
    swipeable: !action,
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
            <Outline
              aria-label={action.label}
              onPress={() => {
                action.onPress();
                hide();
              }}
            >
              <HeaderStrong>{action.label}</HeaderStrong>
            </Outline>
          )}
          <ToastText>{text1}</ToastText>
        </Box>
      </Column>
    )
  );
}

const config: ToastConfig = {message: Message};

export function Toasts() {
  const {top, bottom} = useSafeAreaInsets();
  useEffect(() => navigation.addListener('state', followScreen), []);
  return (
    <Toast
      config={config}
      type="message"
      topOffset={top + BELOW_HEADER_DP}
      bottomOffset={bottom + GUTTER_DP + ABOVE_BUTTONS_DP}
    />
  );
}
