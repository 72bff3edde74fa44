import 'maplibre-gl/dist/maplibre-gl.css';
import { nearestTo } from '@city/domain';
import { Map as MapLibre, setWorkerUrl, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapProps } from './map.ts';
import { AREAS_LAYER, outlineStyle, PINS_LAYER, useTileStyle, withOverlays } from './map-style.ts';
import { useOverlays } from './use-overlays.ts';

export { prewarm } from 'maplibre-gl';

setWorkerUrl('/workers/maplibre-gl-worker.mjs');

const MARGIN = 24;

/** Taking a map apart is slow, so the screen that follows it is drawn first. */
const REMOVAL_DELAY_MS = 200;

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
  const { camera, insets, colors, isDark, areas, pins } = props;
  const container = useRef<HTMLDivElement>(null);
  const [styled, setStyled] = useState<{ map: MapLibre }>();
  const map = styled?.map;
  const tileStyle = useTileStyle(isDark);

  const create = useEffectEvent((element: HTMLElement) => {
    const { bounds, padding } = viewOf(props);
    return new MapLibre({
      container: element,
      style: withOverlays(outlineStyle(colors), colors),
      validateStyle: false,
      trackResize: false,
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
    const touched = (pins ?? []).filter(({ id }) => pinIds.includes(id));
    const nearest = nearestTo(tapped, touched);
    if (nearest && props.onPressPin) return props.onPressPin(nearest.id);

    const areaIds = idsIn(AREAS_LAYER);
    const areaId = areas?.filter(({ id }) => areaIds.includes(id)).at(-1)?.id;
    props.onPressArea?.(areaId);
    if (areaId === undefined) props.onPressPoint?.(tapped);
  });

  useEffect(() => {
    if (!container.current) return undefined;
    const created = create(container.current);
    created.touchZoomRotate.disableRotation();
    created.on('click', (event) => onClick(event));
    created.on('style.load', () => setStyled({ map: created }));
    // Left to itself, MapLibre would draw anew at a default size whenever a screen hides it.
    const sizes = new ResizeObserver(() => {
      const [box, canvas] = [created.getContainer(), created.getCanvas()];
      if (box.clientWidth !== canvas.clientWidth || box.clientHeight !== canvas.clientHeight)
        created.resize();
    });
    sizes.observe(container.current);
    return () => {
      sizes.disconnect();
      // A screen that is only hidden keeps its container, for the next map to be made in.
      if (created.getContainer().isConnected) created.remove();
      else setTimeout(() => created.remove(), REMOVAL_DELAY_MS);
    };
  }, []);

  useEffect(() => {
    map?.setStyle(withOverlays(tileStyle ?? outlineStyle(colors), colors));
  }, [map, tileStyle, colors]);
  const isDrawing = useOverlays(styled, props);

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

  return (
    <div
      ref={container}
      aria-busy={isDrawing}
      dir="ltr"
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
