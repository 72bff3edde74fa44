import { useLocation } from 'react-router';

/** Ask before navigating after a wait, so that a late reply moves nobody who has gone elsewhere. */
export function useIsStillHere() {
  const { pathname, search } = useLocation();
  return () => location.pathname === pathname && location.search === search;
}
