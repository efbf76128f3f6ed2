import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a phone's screen reader say each new text. `role="alert"` does that only in a browser. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
