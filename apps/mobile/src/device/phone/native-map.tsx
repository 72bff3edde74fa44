import type { MapProps } from '@city/client';
import { CREEK, PALM, ROADS, SEA } from '@city/client/city-outline';
import {
  boundsAround,
  boundsOverlap,
  centreOf,
  encloses,
  toPoint,
  type Bounds,
} from '@city/domain';
import { useNetworkState } from 'expo-network';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

/** Native maps slow down with many hundreds of shapes, and labels crowd long before that. */
const MAX_SHAPES = 300;
const MAX_LABELS = 30;
const FILL_ALPHA = '4D';
/** A tap on a marker can reach the map too, just before or after. */
const SAME_TAP_MS = 300;

const regionOf = (bounds: Bounds): Region => ({
  ...centreOf(bounds),
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

const boundsOfRegion = ({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds => ({
  west: longitude - longitudeDelta / 2,
  south: latitude - latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
});

function CityOutline({ colors }: Pick<MapProps, 'colors'>) {
  return (
    <>
      <Polygon coordinates={SEA.map(toPoint)} fillColor={colors.water} strokeColor={colors.water} />
      <Polyline coordinates={CREEK.map(toPoint)} strokeColor={colors.water} strokeWidth={8} />
      {[...PALM, ...ROADS].map((path, index) => (
        <Polyline
          key={index}
          coordinates={path.map(toPoint)}
          strokeColor={colors.road}
          strokeWidth={3}
        />
      ))}
    </>
  );
}

export function NativeMap({
  label,
  camera,
  insets,
  colors,
  isDark,
  areas = [],
  selectedAreaId,
  pins = [],
  selectedPinId,
  userPosition,
  onPressArea,
  onPressPin,
  onPressPoint,
}: MapProps) {
  const map = useRef<MapView>(null);
  const markerPressedAtMs = useRef(0);
  const [view, setView] = useState(camera);
  const { isInternetReachable } = useNetworkState();
  const visible = areas.filter(({ bounds }) => boundsOverlap(bounds, view)).slice(0, MAX_SHAPES);
  const visiblePins = pins
    .filter(({ point }) => boundsOverlap(boundsAround(point, 0), view))
    .slice(0, MAX_SHAPES);

  const show = useEffectEvent((target = camera) => map.current?.animateToRegion(regionOf(target)));
  useEffect(() => show(camera), [camera]);
  // On Android a change of padding stops the camera, as when a zone's detail opens beneath it.
  useEffect(() => {
    if (insets.bottom > 0) show();
  }, [insets.bottom]);

  const pressArea = (id: string) => {
    markerPressedAtMs.current = Date.now();
    onPressArea?.(id);
  };
  const pressPin = (id: string) => {
    markerPressedAtMs.current = Date.now();
    onPressPin?.(id);
  };
  // The polygons take no taps: iOS ignores their holes, and Android picks any of those that overlap.
  const pressMap = (event: MapPressEvent) => {
    if (Date.now() - markerPressedAtMs.current <= SAME_TAP_MS) return;
    const { coordinate } = event.nativeEvent;
    const area = visible.filter(({ outline }) => encloses(outline, coordinate)).at(-1);
    onPressArea?.(area?.id);
    if (!area) onPressPoint?.(coordinate);
  };

  return (
    <MapView
      // Android reads the colour scheme only when it creates the map.
      key={String(isDark)}
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera)}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      // Or a shop's label on Google Maps takes the tap that was meant for the zone or the pin.
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={(region) => setView(boundsOfRegion(region))}
      onPress={pressMap}
    >
      {isInternetReachable === false && <CityOutline colors={colors} />}
      {visible.flatMap(({ id, outline, color }) =>
        outline.coordinates.map(([edge = [], ...holes], part) => (
          <Polygon
            key={`${id} ${part}`}
            coordinates={edge.map(toPoint)}
            holes={holes.map((hole) => hole.map(toPoint))}
            fillColor={color + FILL_ALPHA}
            strokeColor={id === selectedAreaId ? colors.selection : color}
            strokeWidth={id === selectedAreaId ? 3 : 1}
          />
        )),
      )}
      {visible.length <= MAX_LABELS &&
        visible.map(({ id, bounds }) => (
          <Marker
            key={`${id} ${colors.label}`}
            coordinate={centreOf(bounds)}
            anchor={{ x: 0.5, y: 0.5 }}
            tracksViewChanges={false}
            onPress={() => pressArea(id)}
          >
            <Text style={{ color: colors.label, fontWeight: '600' }}>{id}</Text>
          </Marker>
        ))}
      {visiblePins.map((pin) => {
        const color = pin.id === selectedPinId ? colors.selection : colors.pin;
        return (
          <Marker
            // Android does not repaint a pin whose colour changes.
            key={`${pin.id} ${color}`}
            accessibilityLabel={pin.label}
            coordinate={pin.point}
            pinColor={color}
            onPress={() => pressPin(pin.id)}
          />
        );
      })}
    </MapView>
  );
}
