import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useIsUndisplayed } from './navigation.ts';

/** A browser's Back closes what is open over a screen, as Android's does, and the screen stays. */
export function useBrowserBack(isOpen: boolean, close: () => void): void {
  usePreventRemove(isOpen && Platform.OS === 'web', ({ data, repeat }) => {
    close();
    // The browser's buttons arrive as a reset. Any other move is the app's own.
    if (data.action.type !== 'RESET') repeat();
  });

  // A tab is left without being removed, which cannot be prevented.
  const wasLeft = useIsUndisplayed();
  const onLeft = useEffectEvent(close);
  useEffect(() => {
    if (wasLeft) onLeft();
  }, [wasLeft]);
}
