import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `text` to the screen reader whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
