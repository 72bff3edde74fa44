import type { Coordinate } from '@city/domain';
import type { Feature, Geometry } from 'geojson';
import type {
  FilterSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { CREEK, PALM, ROADS, SEA } from './city-outline.ts';
import type { MapProps } from './map.ts';

export const AREAS_LAYER = 'areas';
export const SELECTION_LAYER = 'selected-area';
export const PINS_LAYER = 'pin-targets';
const TILE_STYLES_URL = 'https://tiles.openfreemap.org/styles';

/** Undefined until the base map's style arrives, and for good where it cannot be reached. */
export function useTileStyle(isDark: boolean): StyleSpecification | undefined {
  const name = isDark ? 'dark' : 'positron';
  const [styles, setStyles] = useState<Record<string, StyleSpecification>>({});
  useEffect(() => {
    fetch(`${TILE_STYLES_URL}/${name}`)
      .then(async (response) => {
        const style = (await response.json()) as StyleSpecification;
        if (response.ok) setStyles((known) => ({ ...known, [name]: style }));
      })
      .catch(() => {});
  }, [name]);
  return styles[name];
}

export const feature = (geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const source = (features: Feature[]): GeoJSONSourceSpecification => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});
const lines = (coordinates: Coordinate[][]) =>
  source([feature({ type: 'MultiLineString', coordinates })]);

const stroke = (
  id: string,
  color: string,
  farWidth: number,
  nearWidth: number,
): LayerSpecification => ({
  id,
  source: id,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['exponential', 2], ['zoom'], 9, farWidth, 16, nearWidth],
  },
});

export function outlineStyle(colors: MapProps['colors']): StyleSpecification {
  return {
    version: 8,
    sources: {
      sea: source([feature({ type: 'Polygon', coordinates: [SEA] })]),
      creek: lines([CREEK]),
      palm: lines(PALM),
      roads: lines(ROADS),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      { id: 'sea', source: 'sea', type: 'fill', paint: { 'fill-color': colors.water } },
      stroke('creek', colors.water, 2, 210),
      stroke('palm', colors.land, 2, 260),
      stroke('roads', colors.road, 2, 44),
    ],
  };
}

export const onlyArea = (id = ''): FilterSpecification => ['==', ['get', 'id'], id];

export type Overlay = 'areas' | 'labels' | 'pins' | 'user';

const NO_OVERLAYS: Record<Overlay, GeoJSONSourceSpecification> = {
  areas: { ...source([]), promoteId: 'id', buffer: 16 },
  labels: source([]),
  pins: source([]),
  user: source([]),
};

/** They start empty, because MapLibre copies and compares all that a style holds. */
export function withOverlays(
  base: StyleSpecification,
  colors: MapProps['colors'],
): StyleSpecification {
  const lettering = {
    'text-size': 13,
    // With no glyph server, MapLibre draws with a font that the page has loaded.
    'text-font': [base.glyphs ? 'Noto Sans Bold' : 'IBMPlexSansArabic_600SemiBold'],
  };
  const ink = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1.5,
  };
  return {
    ...base,
    sources: { ...base.sources, ...NO_OVERLAYS },
    layers: [
      ...base.layers,
      {
        id: AREAS_LAYER,
        source: 'areas',
        type: 'fill',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.3, 'fill-antialias': false },
      },
      {
        id: 'area-edges',
        source: 'areas',
        type: 'line',
        paint: { 'line-color': ['get', 'color'], 'line-width': 1.25 },
      },
      {
        id: SELECTION_LAYER,
        source: 'areas',
        type: 'line',
        filter: onlyArea(),
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.selection, 'line-width': 3 },
      },
      {
        id: 'area-labels',
        source: 'labels',
        type: 'symbol',
        layout: { ...lettering, 'text-field': ['get', 'id'] },
        paint: ink,
      },
      // Unseen, and as wide as a thumb.
      {
        id: PINS_LAYER,
        source: 'pins',
        type: 'circle',
        paint: { 'circle-radius': 24, 'circle-opacity': 0 },
      },
      {
        id: 'pins',
        source: 'pins',
        type: 'circle',
        paint: {
          'circle-radius': ['case', ['get', 'isSelected'], 13, 8],
          'circle-color': colors.pin,
          'circle-stroke-color': colors.label,
          'circle-stroke-width': ['case', ['get', 'isSelected'], 4, 2],
        },
      },
      {
        id: 'pin-labels',
        source: 'pins',
        type: 'symbol',
        layout: {
          ...lettering,
          'text-field': ['get', 'label'],
          'text-anchor': 'top',
          'text-offset': [0, 1.3],
        },
        paint: ink,
      },
      {
        id: 'user',
        source: 'user',
        type: 'circle',
        paint: {
          'circle-radius': 7,
          'circle-color': colors.selection,
          'circle-stroke-color': colors.road,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
