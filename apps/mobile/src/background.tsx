import { useParts } from '@city/client';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import type { Parts } from './define-feature.ts';
import { useDashboardQuery } from './features/dashboard/index.ts';

/** Starts once Home has something to show or is out of sight, so that Home's own request goes first. */
export function Background() {
  const { background } = useParts<Parts>();
  const { data, error } = useDashboardQuery();
  const isDue = usePathname() !== '/' || Boolean(data ?? error);
  const [hasStarted, setHasStarted] = useState(false);
  if (isDue && !hasStarted) setHasStarted(true);

  return hasStarted && background.map((Task, index) => <Task key={index} />);
}
