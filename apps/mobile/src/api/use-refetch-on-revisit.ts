import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A screen stays mounted behind others, while an officer or the registry changes what it shows. */
export function useRefetchOnRevisit({ refetch }: { refetch: () => unknown }): void {
  const hasBeenShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current) refetch();
      hasBeenShown.current = true;
    }, [refetch]),
  );
}
