import React from 'react';
import {Modal, Platform, type ModalProps} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * A `Modal` for the moments before and after one of the system's sheets. On iOS both are presented
 * view controllers, and one that comes or goes while the other moves can stay up for good. So there
 * this is a plain view over the window.
 */
export const Overlay = (props: ModalProps) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {props.children}
    </FullWindowOverlay>
  ) : (
    <Modal {...props} />
  );
