import { useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import { WEEKDAYS } from '@city/domain';
import { Checkbox, Group, Radio, SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { useEffect, useEffectEvent } from 'react';
import { EditDialog, useEdit } from '../../../api/index.ts';
import { commonTexts, DAY_FIELD, Notice } from '../../../ui/index.ts';
import { useDraft, useDraftForm } from '../../staff/index.ts';
import { DaysField, HoursEditor } from '../hours-editor.tsx';
import { EVENT_HOURS, isComplete, toPeriod, toRow, USUAL_HOURS } from '../hours-rows.ts';
import { NameFields } from '../name-fields.tsx';
import { useTariffsQuery } from '../queries.ts';
import { texts as zoneTexts } from '../texts.ts';
import { kindOf, KINDS } from './entries.ts';
import { texts } from './texts.ts';

const toValues = (entry: TariffException | null) => ({
  name: entry?.name ?? { en: '', ar: '' },
  firstDay: entry?.firstDay ?? '',
  lastDay: entry?.lastDay ?? '',
  days: entry?.days ?? [...WEEKDAYS],
  kind: entry ? kindOf(entry) : 'holiday',
  rows: entry?.periods?.length ? entry.periods.map(toRow) : [USUAL_HOURS],
  eventRows: entry?.events.length ? entry.events.map(toRow) : [EVENT_HOURS],
  zones: entry?.zoneIds?.join(', ') ?? '',
  tariffIds: entry?.tariffIds ?? [],
});

const orAll = (codes: string[]) => (codes.length > 0 ? codes : null);

interface Props {
  id: string;
  /** As it is stored now. Null if it is new, or has been removed. */
  entry: TariffException | null;
  onClose: () => void;
}

export function EntryDialog({ id, entry, onClose }: Props) {
  const t = useTexts(texts);
  const general = useTexts(zoneTexts);
  const common = useTexts(commonTexts);
  const [lastSeen, setLastSeen, forget] = useDraft<TariffException | null>(`seen ${id}`, null);
  const lastKnown = entry ?? lastSeen;
  const saved = toValues(lastKnown);
  const title = useTexts(saved.name) || t.add;
  const tariffs = new Set(useTariffsQuery().data?.versions.map(({ tariffId }) => tariffId));
  const required = isNotEmpty(general.required);
  const { form, discard, ...reading } = useDraftForm(`entry ${id}`, entry, saved, {
    name: { en: required, ar: required },
    firstDay: required,
    lastDay: (day, { firstDay }) => required(day) ?? (day < firstDay ? t.beforeFirstDay : null),
    days: required,
  });

  // A removal leaves no version to choose, so the form goes on from the last one unasked.
  const onRead = useEffectEvent((stored: TariffException | null) => {
    if (stored) setLastSeen(stored);
    else if (lastSeen) reading.readAgain();
  });
  useEffect(() => onRead(entry), [entry]);

  const { kind, rows, eventRows, days, zones, tariffIds, ...typed } = form.values;
  // A file can give one entry both other hours and an event.
  const hasEvents = kind === 'event' || Boolean(lastKnown?.periods && lastKnown.events.length > 0);
  const [paid, events] = [kind === 'season' ? rows : [], hasEvents ? eventRows : []];
  const body = {
    ...typed,
    days: days.length < WEEKDAYS.length ? days : null,
    periods: kind === 'event' ? null : paid.map(toPeriod),
    events: events.map(toPeriod) as TariffException['events'],
    zoneIds: orAll(zones.split(/[,;،]/).filter((code) => code.trim())),
    tariffIds: orAll(tariffIds),
  };
  const isReady =
    form.isValid() && [...paid, ...events].every(isComplete) && events.every(({ rate }) => rate);
  const edit = useEdit(
    'PUT /v1/staff/tariff-exceptions/:id',
    isReady ? { params: { id }, body } : undefined,
    reading,
  );

  return (
    <EditDialog
      size="xl"
      title={title}
      submitLabel={common.save}
      edit={edit}
      validate={form.validate}
      onClose={() => {
        discard();
        forget();
        onClose();
      }}
    >
      {lastSeen && !entry && <Notice tone="warning">{t.wasRemoved}</Notice>}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NameFields form={form} />
        <TextInput {...DAY_FIELD} label={t.firstDay} {...form.getInputProps('firstDay')} />
        <TextInput {...DAY_FIELD} label={t.lastDay} {...form.getInputProps('lastDay')} />
      </SimpleGrid>
      <DaysField label={t.days} days={days} onChange={(next) => form.setFieldValue('days', next)} />
      <Radio.Group label={t.kind} {...form.getInputProps('kind')}>
        <Group mt="xs" gap="lg">
          {KINDS.map((one) => (
            <Radio key={one} value={one} label={t.kinds[one]} description={t.meanings[one]} />
          ))}
        </Group>
      </Radio.Group>
      {kind === 'season' && (
        <HoursEditor kind="day" rows={rows} onChange={(next) => form.setFieldValue('rows', next)} />
      )}
      {hasEvents && (
        <HoursEditor
          kind="event"
          rows={eventRows}
          onChange={(next) => form.setFieldValue('eventRows', next)}
        />
      )}
      {tariffs.size > 0 && (
        <Checkbox.Group label={t.tariffs} {...form.getInputProps('tariffIds')}>
          <Group mt="xs" gap="sm">
            {[...tariffs].map((code) => (
              <Checkbox key={code} value={code} label={code} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
      <TextInput label={general.zones} description={t.zonesHint} {...form.getInputProps('zones')} />
    </EditDialog>
  );
}
