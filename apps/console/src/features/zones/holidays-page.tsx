import { useFormat, useLocale, useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import { localise } from '@city/domain';
import { Button, Group } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import { CalendarDays } from 'lucide-react';
import { Loaded, RemoveButton } from '../../api/index.ts';
import { DataTable, Empty, Page, Panel, type Section } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { HolidayDialog } from './holiday-dialog.tsx';
import { useHolidaysQuery, useRemoveHolidayMutation } from './queries.ts';
import { holidayTexts, texts } from './texts.ts';

export const holidaysSection: Section = {
  path: '/holidays',
  role: 'administrator',
  group: 'city',
  name: localise((locale) => holidayTexts[locale].holidays),
  icon: CalendarDays,
  Page: HolidaysPage,
};

const blankHoliday = (): TariffException => ({
  id: randomId('holiday-'),
  name: { en: '', ar: '' },
  firstDay: '',
  lastDay: '',
  periods: [],
  zoneIds: null,
});

function HolidaysPage() {
  const t = useTexts(holidayTexts);
  const general = useTexts(texts);
  const locale = useLocale();
  const { dateRange, list, code } = useFormat();
  const query = useHolidaysQuery();
  const [remove] = useRemoveHolidayMutation();
  const [editing, setEditing] = useDraft<TariffException | null>('holiday', null);

  const head = [t.name, t.days, general.paidHours, general.zones, ''];
  const toCells = (holiday: TariffException) => [
    holiday.name[locale],
    dateRange(holiday.firstDay, holiday.lastDay),
    list(holiday.periods.map(({ from, to }) => code(`${from}–${to}`))) || t.free,
    holiday.zoneIds ? list(holiday.zoneIds.map(code)) : t.everyZone,
    <Group key={holiday.id} gap={4} justify="end">
      <Button size="xs" variant="subtle" onClick={() => setEditing(holiday)}>
        {t.edit}
      </Button>
      <RemoveButton
        title={holiday.name[locale]}
        consequence={t.removeConsequence}
        send={() => remove({ params: { id: holiday.id } })}
      />
    </Group>,
  ];

  return (
    <Page
      title={t.holidays}
      hint={t.hint}
      actions={<Button onClick={() => setEditing(blankHoliday())}>{t.add}</Button>}
    >
      <Panel>
        <Loaded query={query}>
          {(holidays) => (
            <DataTable
              head={head}
              body={holidays.map(toCells)}
              empty={<Empty icon={CalendarDays} title={t.none} />}
            />
          )}
        </Loaded>
      </Panel>
      {editing && <HolidayDialog holiday={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
