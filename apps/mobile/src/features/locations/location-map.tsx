import type { Place } from '@city/contract';
import { boundsOfPoints, type Point } from '@city/domain';
import { useMemo } from 'react';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Column, MapCard, metrics } from '../../ui/index.ts';
import { texts } from './texts.ts';

const NEAREST_IN_VIEW = 4;

interface Props {
  /** Nearest first, when there is a position. */
  places: Place[];
  here: Point | undefined;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function LocationMap({ places, here, selectedId, onSelect }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const pins = places.map(({ id, point, name }) => ({ id, point, label: name[locale] }));
  const camera = useMemo(() => {
    const points = places.map(({ point }) => point);
    return boundsOfPoints(here ? points.slice(0, NEAREST_IN_VIEW) : points);
  }, [places, here]);

  return (
    <Column grow style={{ marginBottom: metrics.margin }}>
      <MapCard
        label={t.map}
        camera={camera}
        pins={pins}
        selectedPinId={selectedId ?? (here && places[0]?.id)}
        userPosition={here}
        onPressPin={onSelect}
      />
    </Column>
  );
}
