import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` through TalkBack when it first appears and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
