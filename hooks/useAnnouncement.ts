import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` when it appears or changes. On a phone, `role="alert"` does not. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    // Without `queue`, each announcement interrupts the one before it on iOS.
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
