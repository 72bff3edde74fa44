import type { MapProps } from '@city/client';
import { onDemand } from '../on-demand.ts';

const { useCode: useMapLibre } = onDemand(() => import('@city/client/maplibre'));

/** MapLibre weighs as much as the rest of the app, so it loads when a map is first shown. */
export function LazyMap(props: MapProps) {
  const { code } = useMapLibre();
  return code && <code.default {...props} />;
}
