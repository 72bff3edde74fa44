import { lazy, Suspense } from 'react';
import type { MapProps } from '../map.ts';

const MapLibreMap = lazy(() => import('./maplibre-map.tsx'));

/** MapLibre weighs as much as the rest of the app, so it loads when a map is first shown. */
export function LazyMap(props: MapProps) {
  return (
    <Suspense>
      <MapLibreMap {...props} />
    </Suspense>
  );
}
