import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Has a phone's screen reader say this. Phones ignore `role="alert"`, which is all that a browser
 * heeds, so the view that shows the message needs that role as well.
 */
export function announce(message: string): void {
  if (Platform.OS !== 'web') {
    // Unless it is queued, VoiceOver drops it for the label of the button that was just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  }
}

/** Announces a message when it appears, and whenever it changes. */
export function useAnnouncement(message: string | null | undefined | false): void {
  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [message]);
}
