import { useFormat, useLocale, useTexts } from '@city/client';
import type { Location } from '@city/contract';
import {
  localise,
  LOCATION_CATEGORIES,
  LOCATION_CATEGORY_NAMES,
  openingHoursInWords,
  searchLocations,
  sortPlaces,
} from '@city/domain';
import { Button, Group, NativeSelect } from '@mantine/core';
import { MapPin, SearchX } from 'lucide-react';
import { useState } from 'react';
import { Loaded, MorePages, RemoveButton, useFirstPages } from '../../api/index.ts';
import {
  Empty,
  Page,
  Panel,
  Pill,
  RecordTable,
  SearchBox,
  useAddressState,
  useToday,
  type Section,
} from '../../ui/index.ts';
import { ImportDialog } from '../imports/index.ts';
import { prefetchLocations, useLocationsQuery } from './queries.ts';
import { texts } from './texts.ts';

export const locationsSection: Section = {
  path: '/locations',
  roles: ['administrator'],
  group: 'city',
  name: localise((locale) => texts[locale].locations),
  icon: MapPin,
  Page: LocationsPage,
  prefetch: prefetchLocations,
};

function LocationsPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const query = useLocationsQuery();
  const [{ search = '' }, setAddress] = useAddressState<'search'>();
  const [isImporting, setIsImporting] = useState(false);
  return (
    <Page
      title={t.locations}
      hint={t.hint}
      actions={<Button onClick={() => setIsImporting(true)}>{t.import}</Button>}
    >
      <SearchBox
        label={t.search}
        value={search}
        onChange={(text) => setAddress({ search: text })}
      />
      <Panel>
        <Loaded query={query}>
          {(all) =>
            all.length === 0 ? (
              <Empty icon={MapPin} title={t.none} />
            ) : (
              <LocationTable places={sortPlaces(searchLocations(all, search), undefined, locale)} />
            )
          }
        </Loaded>
      </Panel>
      {isImporting && <ImportLocations onClose={() => setIsImporting(false)} />}
    </Page>
  );
}

function LocationTable({ places }: { places: Location[] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { date, list } = useFormat();
  const today = useToday();
  const pages = useFirstPages(places);

  const head = [t.name, t.category, t.hours, t.closures, t.lanes, ''];
  const toCells = (place: Location) => [
    <Group key="name" gap="xs">
      {place.name[locale]}
      {place.isSample && <Pill tone="muted">{t.sample}</Pill>}
    </Group>,
    LOCATION_CATEGORY_NAMES[place.category][locale],
    place.hours ? <Hours key="hours" {...place} /> : undefined,
    list(place.closures.filter((day) => day >= today).map(date)) || undefined,
    place.lanes || undefined,
    <Group key={place.id} justify="end">
      <RemoveButton
        title={place.name[locale]}
        consequence={t.removeConsequence}
        route="DELETE /v1/staff/locations/:id"
        input={{ params: { id: place.id } }}
        record={place}
      />
    </Group>,
  ];

  return (
    <>
      <RecordTable
        head={head}
        body={pages.shown.map(toCells)}
        rowIds={pages.shown.map(({ id }) => id)}
        empty={<Empty icon={SearchX} title={t.noMatch} />}
      />
      <MorePages query={pages} />
    </>
  );
}

/** As the app shows them, so that an administrator sees how the file was read. */
function Hours({ hours, schedule }: Location) {
  const t = useTexts(texts);
  const locale = useLocale();
  if (schedule) {
    return openingHoursInWords(schedule, locale).map(({ days, times }) => (
      <div key={days}>{`${days}: ${times}`}</div>
    ));
  }
  return (
    <Group gap="xs">
      <bdi>{hours}</bdi>
      <Pill tone="warning">{t.notUnderstood}</Pill>
    </Group>
  );
}

function ImportLocations({ onClose }: { onClose: () => void }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const [category, setCategory] = useState('');
  const categories = LOCATION_CATEGORIES.map((value) => ({
    value,
    label: LOCATION_CATEGORY_NAMES[value][locale],
  }));
  return (
    <ImportDialog
      subject="locations"
      category={category || undefined}
      title={t.import}
      fileLabel={t.file}
      onClose={onClose}
    >
      <NativeSelect
        label={t.usualCategory}
        description={t.categoryHint}
        data={[{ value: '', label: t.fromFile }, ...categories]}
        value={category}
        onChange={({ target }) => setCategory(target.value)}
      />
    </ImportDialog>
  );
}
