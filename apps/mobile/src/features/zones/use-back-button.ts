import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While something is open over the map, Android's back button closes it instead of leaving the tab. */
export function useBackButton(isOpen: boolean, close: () => void): void {
  const isNeeded = useIsFocused() && isOpen && Platform.OS === 'android';
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!isNeeded) return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [isNeeded]);
}
