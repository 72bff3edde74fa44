import { centreOf, type Point } from '@city/domain';
import type { Feature, Geometry } from 'geojson';
import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import type { MapArea, MapProps } from './map.ts';
import { feature, onlyArea, SELECTION_LAYER, type Overlay } from './map-style.ts';

/** MapLibre copies every corner for its worker, and a whole city at once would stall the page. */
const AREAS_AT_ONCE = 200;

const pointAt = ({ longitude, latitude }: Point): Geometry => ({
  type: 'Point',
  coordinates: [longitude, latitude],
});

const show = (map: MapLibre, overlay: Overlay, features: Feature[]) =>
  map.getSource<GeoJSONSource>(overlay)?.setData({ type: 'FeatureCollection', features });

async function showAreas(map: MapLibre, areas: MapArea[], signal: AbortSignal) {
  const outlines = areas.map(({ id, color, outline }) => feature(outline, { id, color }));
  const labels = areas.map(({ id, bounds }) => feature(pointAt(centreOf(bounds)), { id }));
  // The first label wins a collision, and it must name the area that a tap there would choose.
  void show(map, 'labels', labels.reverse());
  await show(map, 'areas', outlines.splice(0, AREAS_AT_ONCE));
  while (outlines.length > 0 && !signal.aborted)
    await map
      .getSource<GeoJSONSource>('areas')
      ?.updateData({ add: outlines.splice(0, AREAS_AT_ONCE) });
  await map.once('idle');
}

/** Fills the overlays, again after each new style. It tells whether areas are still being drawn. */
export function useOverlays(
  styled: { map: MapLibre } | undefined,
  { areas, selectedAreaId, pins, selectedPinId, userPosition }: MapProps,
): boolean {
  const [drawnAreas, setDrawnAreas] = useState<MapArea[]>();

  useEffect(() => {
    if (!styled || !areas) return undefined;
    const stop = new AbortController();
    void showAreas(styled.map, areas, stop.signal).then(() => {
      if (!stop.signal.aborted) setDrawnAreas(areas);
    });
    return () => stop.abort();
  }, [styled, areas]);

  useEffect(() => {
    if (styled?.map.getLayer(SELECTION_LAYER))
      styled.map.setFilter(SELECTION_LAYER, onlyArea(selectedAreaId));
  }, [styled, selectedAreaId]);

  useEffect(() => {
    const features = (pins ?? []).map(({ id, label, point }) =>
      feature(pointAt(point), { id, label, isSelected: id === selectedPinId }),
    );
    if (styled) void show(styled.map, 'pins', features);
  }, [styled, pins, selectedPinId]);

  useEffect(() => {
    if (styled) void show(styled.map, 'user', userPosition ? [feature(pointAt(userPosition))] : []);
  }, [styled, userPosition]);

  return areas !== drawnAreas;
}
