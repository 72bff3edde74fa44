import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Does on iOS what `aria-live` does elsewhere: speaks a text each time that it changes. */
export function useSpokenChange(text: string): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== spoken.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    spoken.current = text;
  }, [text]);
}
