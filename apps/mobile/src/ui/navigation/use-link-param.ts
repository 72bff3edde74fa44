import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';

type Params = Record<string, string | undefined>;

/** A choice kept in the screen's link, so that it outlasts a reload or an expired sign-in. */
export function useLinkParam(name: string) {
  // The router's own `setParams` would change whichever screen is in front.
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const value = [useLocalSearchParams()[name]].flat().at(0);
  const setValue = useCallback(
    (chosen: string | number | undefined) => navigation.setParams({ [name]: chosen?.toString() }),
    [navigation, name],
  );
  return [value, setValue] as const;
}
