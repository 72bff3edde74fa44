import type { MapProps } from '@city/client';
import { lazy, Suspense } from 'react';

const MapLibreMap = lazy(() => import('@city/client/maplibre'));

/** MapLibre weighs as much as the rest of the app, so it loads when a map is first shown. */
export function LazyMap(props: MapProps) {
  return (
    <Suspense>
      <MapLibreMap {...props} />
    </Suspense>
  );
}
