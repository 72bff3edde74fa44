import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

interface Query {
  refetch: () => unknown;
  isFetching: boolean;
}

/** A screen stays mounted behind others, while an officer or the registry changes what it shows. */
export function useRefetchOnRevisit({ refetch, isFetching }: Query): void {
  const navigation = useNavigation();
  const wasLeft = useRef(false);
  useEffect(() => navigation.addListener('blur', () => (wasLeft.current = true)), [navigation]);
  useFocusEffect(
    useCallback(() => {
      // Asking now would only join the read under way, which may be from before the change.
      if (!wasLeft.current || isFetching) return;
      wasLeft.current = false;
      refetch();
    }, [refetch, isFetching]),
  );
}
