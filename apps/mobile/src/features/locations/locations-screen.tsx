import { LOCATION_CATEGORIES, searchLocations } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { ChipStrip, EmptyState, IconButton, List, Screen, SearchField } from '../../ui/index.ts';
import { LocationMap } from './location-map.tsx';
import { LocationRow } from './location-row.tsx';
import { LocationSheet } from './location-sheet.tsx';
import { OrderNotice, useNearestFirst } from './nearest-first.tsx';
import { useLocationsQuery } from './queries.ts';
import { texts } from './texts.ts';

export function LocationsScreen() {
  const t = useTexts(texts);
  const params = useLocalSearchParams<{ category?: string }>();
  const category = LOCATION_CATEGORIES.find((one) => one === params.category) ?? 'all';
  // The category that a link asks for comes first, so that it is in view.
  const [filters] = useState(() => [
    ...new Set(['all', category, ...LOCATION_CATEGORIES] as const),
  ]);
  const [text, setText] = useState('');
  const [isMap, setIsMap] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();

  const query = useLocationsQuery();
  const { sorted, here, status } = useNearestFirst(query.data);
  const ofCategory = useMemo(
    () => sorted.filter((place) => category === 'all' || place.category === category),
    [sorted, category],
  );
  const places = useMemo(() => searchLocations(ofCategory, text), [ofCategory, text]);
  const selected = places.find(({ id }) => id === selectedId);

  const showAll = () => {
    setText('');
    router.setParams({ category: 'all' });
  };
  const empty =
    sorted.length > 0 ? (
      <EmptyState
        icon={MapPinOff}
        title={t.noMatch}
        hint={t.noMatchHint}
        action={{ label: t.showAll, onPress: showAll }}
      />
    ) : (
      <EmptyState icon={MapPinOff} title={t.none} hint={t.noneHint} />
    );

  return (
    <Screen
      fixed
      title={t.locations}
      actions={
        <IconButton
          icon={isMap ? ListIcon : MapIcon}
          label={isMap ? t.showList : t.showMap}
          onPress={() => setIsMap(!isMap)}
        />
      }
    >
      <SearchField label={t.search} value={text} onChange={setText} />
      <ChipStrip
        label={t.category}
        options={filters}
        nameOf={(filter) => t.filters[filter]}
        value={category}
        onChange={(chosen) => router.setParams({ category: chosen })}
      />
      <Loaded query={query}>
        {() =>
          isMap && places.length > 0 ? (
            <LocationMap
              places={places}
              here={here}
              selectedId={selectedId}
              onSelect={setSelectedId}
            />
          ) : (
            <List
              key={category}
              header={status === 'found' ? undefined : <OrderNotice status={status} />}
              items={places}
              renderRow={(place) => (
                <LocationRow
                  place={place}
                  isNearest={place === ofCategory[0]}
                  onPress={() => setSelectedId(place.id)}
                />
              )}
              empty={empty}
            />
          )
        }
      </Loaded>
      {selected && <LocationSheet place={selected} onClose={() => setSelectedId(undefined)} />}
    </Screen>
  );
}
