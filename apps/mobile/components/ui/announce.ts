import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers and Android read out an `aria-live` region by themselves; iOS has to be told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
