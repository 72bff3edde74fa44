import { useFormat, useLocale, useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import { localise, WEEKDAY_NAMES } from '@city/domain';
import { Button, Group, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { CalendarDays } from 'lucide-react';
import { Loaded, MorePages, readAhead, RemoveButton, useFirstPages } from '../../../api/index.ts';
import {
  Empty,
  Page,
  Panel,
  Pill,
  RecordTable,
  useToday,
  type Section,
} from '../../../ui/index.ts';
import { ImportButton } from '../../imports/index.ts';
import { useDraft } from '../../staff/index.ts';
import { useCalendarQuery, zonesApi } from '../queries.ts';
import { texts as zoneTexts } from '../texts.ts';
import { KIND_TONES, kindOf, useHoursText } from './entries.ts';
import { EntryDialog } from './entry-dialog.tsx';
import { MonthGrid } from './month-grid.tsx';
import { texts } from './texts.ts';

export const calendarSection: Section = {
  path: '/calendar',
  roles: ['administrator'],
  group: 'city',
  name: localise((locale) => texts[locale].calendar),
  icon: CalendarDays,
  Page: CalendarPage,
  readAhead: () => readAhead(zonesApi.endpoints.calendar, undefined),
};

function CalendarPage() {
  const t = useTexts(texts);
  const query = useCalendarQuery();
  const [openId, openEntry] = useDraft<string | null>('open entry', null);
  const actions = (
    <Group gap="xs">
      <ImportButton subject="tariff-exceptions" title={t.import} fileLabel={t.file} />
      <Button onClick={() => openEntry(randomId('entry-'))}>{t.add}</Button>
    </Group>
  );
  return (
    <Page title={t.calendar} hint={t.hint} actions={actions}>
      <Loaded query={query}>
        {(entries) => (
          <>
            <MonthGrid entries={entries} onOpen={openEntry} />
            <EntryTable entries={entries} onOpen={openEntry} />
            {openId && (
              <EntryDialog
                key={openId}
                id={openId}
                entry={entries.find(({ id }) => id === openId) ?? null}
                onClose={() => openEntry(null)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function EntryTable({ entries, onOpen }: Parameters<typeof MonthGrid>[0]) {
  const t = useTexts(texts);
  const today = useToday();
  const { zones } = useTexts(zoneTexts);
  const locale = useLocale();
  const { dateRange, list, code } = useFormat();
  const hoursText = useHoursText();
  const past = entries.filter(({ lastDay }) => lastDay < today);
  const pages = useFirstPages([
    ...entries.filter((one) => !past.includes(one)),
    ...past.toReversed(),
  ]);

  function scopeOf({ zoneIds, tariffIds, periods }: TariffException) {
    const tariffs = tariffIds ? [t.ofTariffs(list(tariffIds.map(code)))] : [];
    return (
      list([...(zoneIds ?? []).map(code), ...tariffs]) ||
      (periods ? t.everyScheduledZone : t.everyZone)
    );
  }
  const toCells = (entry: TariffException) => [
    <Group key="name" gap="xs">
      {entry.name[locale]}
      <Pill tone={KIND_TONES[kindOf(entry)]}>{t.kinds[kindOf(entry)]}</Pill>
    </Group>,
    <div key="dates">
      {dateRange(entry.firstDay, entry.lastDay)}
      {entry.days && (
        <Text c="dimmed">{list(entry.days.map((day) => WEEKDAY_NAMES[day][locale]))}</Text>
      )}
    </div>,
    hoursText(entry),
    scopeOf(entry),
    <Group key={entry.id} gap={4} justify="end">
      <Button size="xs" variant="subtle" onClick={() => onOpen(entry.id)}>
        {t.edit}
      </Button>
      <RemoveButton
        title={entry.name[locale]}
        consequence={t.removeConsequence}
        route="DELETE /v1/staff/tariff-exceptions/:id"
        input={{ params: { id: entry.id } }}
        record={entry}
      />
    </Group>,
  ];

  return (
    <Panel title={t.all}>
      <RecordTable
        head={[t.name, t.dates, t.hours, zones, '']}
        body={pages.shown.map(toCells)}
        rowIds={pages.shown.map(({ id }) => id)}
        empty={<Empty icon={CalendarDays} title={t.none} />}
      />
      <MorePages query={pages} />
    </Panel>
  );
}
