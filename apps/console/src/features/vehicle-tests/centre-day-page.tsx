import { useFormat, useLocale, useTexts } from '@city/client';
import type { BookingSummary } from '@city/contract';
import {
  BOOKING_STATUS_NAMES,
  BOOKING_STATUS_TONES,
  localise,
  MINUTE_MS,
  sortPlaces,
} from '@city/domain';
import { Group, NativeSelect, Stack, TextInput } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { CalendarDays, Wrench } from 'lucide-react';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import {
  DataTable,
  DAY_FIELD,
  Empty,
  Page,
  Panel,
  Pill,
  PlateView,
  useToday,
  type Section,
} from '../../ui/index.ts';
import { useLocationsQuery } from '../locations/index.ts';
import { CheckInPanel } from './check-in-panel.tsx';
import { useCentreDayQuery } from './queries.ts';
import { texts } from './texts.ts';

export const vehicleTestsSection: Section = {
  path: '/vehicle-tests',
  roles: ['inspector'],
  group: 'checks',
  name: localise((locale) => texts[locale].vehicleTests),
  icon: Wrench,
  Page: CentreDayPage,
};

function CentreDayPage() {
  const t = useTexts(texts);
  const locale = useLocale();
  const query = useLocationsQuery();
  const today = useToday();
  const [day = today, setDay] = useState<string>();
  // A desk stays at its centre.
  const [centreId, setCentreId] = useLocalStorage({ key: 'test-centre' });

  const centres = sortPlaces(
    query.data?.filter(({ category }) => category === 'testCentre') ?? [],
    undefined,
    locale,
  );
  const centre = centres.find(({ id }) => id === centreId) ?? centres[0];
  return (
    <Page title={t.vehicleTests} hint={t.hint}>
      <Loaded query={query}>
        {() =>
          centre ? (
            <Stack maw={820}>
              <Group grow>
                <NativeSelect
                  label={t.centre}
                  data={centres.map(({ id, name }) => ({ value: id, label: name[locale] }))}
                  value={centre.id}
                  onChange={({ target }) => setCentreId(target.value)}
                />
                <TextInput
                  {...DAY_FIELD}
                  label={t.day}
                  value={day}
                  onChange={({ target }) => setDay(target.value)}
                />
              </Group>
              <CheckInPanel key={centre.id} centreId={centre.id} />
              {/* A year that is still being typed starts with zeros. */}
              {day.startsWith('2') && <Bookings centreId={centre.id} day={day} />}
            </Stack>
          ) : (
            <Empty icon={Wrench} title={t.noCentres} hint={t.noCentresHint} />
          )
        }
      </Loaded>
    </Page>
  );
}

function Bookings({ centreId, day }: { centreId: string; day: string }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { time } = useFormat();
  const query = useCentreDayQuery(
    { params: { id: centreId }, query: { day } },
    { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true },
  );
  const toCells = ({ slot, plate, status }: BookingSummary) => [
    time(slot),
    <PlateView key="plate" plate={plate} />,
    <Pill key="status" tone={BOOKING_STATUS_TONES[status]}>
      {BOOKING_STATUS_NAMES[status][locale]}
    </Pill>,
  ];
  return (
    <Panel>
      <Loaded query={query}>
        {(bookings) => (
          <DataTable
            head={[t.time, t.vehicle, t.status]}
            body={bookings.map(toCells)}
            empty={<Empty icon={CalendarDays} title={t.noBookings} />}
          />
        )}
      </Loaded>
    </Panel>
  );
}
