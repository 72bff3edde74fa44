import 'maplibre-gl/dist/maplibre-gl.css';
import { distanceMetres } from '@city/domain';
import { Map as MapLibre, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapProps } from './map.ts';
import {
  AREAS_LAYER,
  onlyArea,
  outlineStyle,
  PINS_LAYER,
  SELECTION_LAYER,
  useTileStyle,
  withOverlays,
} from './map-style.ts';

export { prewarm } from 'maplibre-gl';

setWorkerUrl('/workers/maplibre-gl-worker.mjs');

const MARGIN = 24;

const viewOf = ({ camera, insets }: Pick<MapProps, 'camera' | 'insets'>) => ({
  bounds: [camera.west, camera.south, camera.east, camera.north] as [
    number,
    number,
    number,
    number,
  ],
  padding: {
    top: Math.max(insets.top, MARGIN),
    bottom: Math.max(insets.bottom, MARGIN),
    left: MARGIN,
    right: MARGIN,
  },
});

export default function MapLibreMap(props: MapProps) {
  const { camera, insets, colors, isDark, areas, selectedAreaId, userPosition } = props;
  const { pins, selectedPinId } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const tileStyle = useTileStyle(isDark);

  const create = useEffectEvent((element: HTMLElement) => {
    const { bounds, padding } = viewOf(props);
    return new MapLibre({
      container: element,
      style: outlineStyle(colors),
      bounds,
      fitBoundsOptions: { padding },
      minZoom: 8,
      maxPitch: 0,
      dragRotate: false,
      locale: { 'Map.Title': props.label },
    });
  });

  const onClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const tapped = { latitude: lngLat.lat, longitude: lngLat.lng };
    const idsIn = (layer: string) =>
      target
        .queryRenderedFeatures(point, { layers: [layer] })
        .map(({ properties }) => properties.id as string);
    const pinIds = idsIn(PINS_LAYER);
    const [nearest] = (pins ?? [])
      .filter(({ id }) => pinIds.includes(id))
      .sort((a, b) => distanceMetres(tapped, a.point) - distanceMetres(tapped, b.point));
    if (nearest && props.onPressPin) return props.onPressPin(nearest.id);

    const [areaId] = idsIn(AREAS_LAYER);
    props.onPressArea?.(areaId);
    if (areaId === undefined) props.onPressPoint?.(tapped);
  });

  useEffect(() => {
    if (!container.current) return undefined;
    const created = create(container.current);
    created.touchZoomRotate.disableRotation();
    created.on('click', (event) => onClick(event));
    void created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, []);

  const currentSelection = useEffectEvent(() => selectedAreaId);

  // MapLibre compares styles and applies only what differs.
  useEffect(() => {
    map?.setStyle(
      withOverlays(tileStyle ?? outlineStyle(colors), {
        colors,
        areas,
        selectedAreaId: currentSelection(),
        pins,
        selectedPinId,
        userPosition,
      }),
      { validate: false },
    );
  }, [map, tileStyle, colors, areas, pins, selectedPinId, userPosition]);

  // Comparing styles walks every outline, which is too slow for a tap.
  useEffect(() => {
    if (map?.getLayer(SELECTION_LAYER)) map.setFilter(SELECTION_LAYER, onlyArea(selectedAreaId));
  }, [map, selectedAreaId]);

  const show = useEffectEvent((on: MapLibre | undefined, target = camera) => {
    const { bounds, padding } = viewOf({ camera: target, insets });
    on?.fitBounds(bounds, { padding, duration: 500 });
  });
  useEffect(() => show(map, camera), [map, camera]);

  // The view makes way for a cover, and stays where it is when that goes.
  const { bottom } = insets;
  useEffect(() => {
    if (bottom > 0) show(map);
  }, [map, bottom]);

  // The map's makers must be credited in view, and MapLibre's corners ignore its padding.
  useEffect(() => {
    const credits = map?.getContainer().querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right');
    credits?.style.setProperty('bottom', `${bottom}px`);
  }, [map, bottom]);

  return <div ref={container} dir="ltr" style={{ position: 'absolute', inset: 0 }} />;
}
