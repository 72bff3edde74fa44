import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useOnChange } from './use-on-change.ts';

interface Query {
  refetch: () => unknown;
  isFetching: boolean;
  isUninitialized: boolean;
}

/** Waits for a read under way, which `refetch` would only join, and which may be from before the change. */
function useOutdated({ refetch, isFetching, isUninitialized }: Query) {
  const isOutdated = useRef(false);
  const markOutdated = useCallback(() => {
    isOutdated.current = true;
  }, []);
  const refetchIfOutdated = useCallback(() => {
    if (!isOutdated.current || isFetching) return;
    isOutdated.current = false;
    if (!isUninitialized) refetch();
  }, [refetch, isFetching, isUninitialized]);
  return { markOutdated, refetchIfOutdated };
}

export function useRefetchOnChange(value: string | undefined, query: Query): void {
  const { markOutdated, refetchIfOutdated } = useOutdated(query);
  useOnChange(value, markOutdated);
  useEffect(refetchIfOutdated, [value, refetchIfOutdated]);
}

/** A screen stays mounted behind others, while an officer or the registry changes what it shows. */
export function useRefetchOnRevisit(query: Query): void {
  const navigation = useNavigation();
  const { markOutdated, refetchIfOutdated } = useOutdated(query);
  useEffect(() => navigation.addListener('blur', markOutdated), [navigation, markOutdated]);
  useFocusEffect(refetchIfOutdated);
}
