import { AfterPaint, palettes, type MapProps } from '@city/client';
import { Paper, useComputedColorScheme } from '@mantine/core';
import { lazy } from 'react';

const MapLibreMap = lazy(() => import('@city/client/maplibre'));

const INSETS = { top: 0, bottom: 0 };

/** The app's map. It fills the room that its flex or grid parent gives it. */
export function CityMap(props: Omit<MapProps, 'insets' | 'colors' | 'isDark'>) {
  const scheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  return (
    <Paper pos="relative" radius="lg" flex={1} mih={320} style={{ overflow: 'hidden' }}>
      <AfterPaint>
        <MapLibreMap
          {...props}
          insets={INSETS}
          colors={palettes[scheme].map}
          isDark={scheme === 'dark'}
        />
      </AfterPaint>
    </Paper>
  );
}
