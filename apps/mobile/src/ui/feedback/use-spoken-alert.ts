import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Browsers announce an alert by themselves. Phones must be told. */
export function useSpokenAlert(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
