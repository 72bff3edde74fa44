import { useFormat, useLocale, useTexts } from '@city/client';
import {
  addMinutes,
  appliesOn,
  durationsUpTo,
  EARLIEST_DAY,
  fitDuration,
  minuteOfDay,
  priceStay,
  startOfDubaiDay,
  TIME_KINDS,
  WEEKDAY_NAMES,
  weekdayOf,
  type Terms,
} from '@city/domain';
import { Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { DAY_FIELD, Panel, useToday } from '../../../ui/index.ts';
import { useTariffsQuery } from '../queries.ts';
import { texts } from './texts.ts';

export interface Comparison {
  tariffId: string;
  terms: Terms;
  /** The terms that these take over from. */
  before: Terms | undefined;
}

export function StayCalculator({ tariffId, terms, before }: Comparison) {
  const t = useTexts(texts);
  const today = useToday();
  const locale = useLocale();
  const { money, duration, list } = useFormat();
  const [chosenDay, setDay] = useInputState<string | null>(null);
  const typedDay = chosenDay ?? (terms.firstDay > today ? terms.firstDay : today);
  const [time, setTime] = useInputState('15:00');
  const [wantedMinutes, setMinutes] = useInputState('120');
  const exceptions = (useTariffsQuery().data?.exceptions ?? []).filter(
    ({ zoneIds, tariffIds }) => tariffIds?.includes(tariffId) ?? !zoneIds,
  );

  const day = typedDay >= EARLIEST_DAY && typedDay <= DAY_FIELD.max ? typedDay : today;
  const start = addMinutes(startOfDubaiDay(day), minuteOfDay(time));
  const minutes = fitDuration(Number(wantedMinutes), terms.maxMinutes);
  const priceUnder = (version: Terms) =>
    priceStay({ versions: [version], exceptions }, start, minutes);
  const { amountFils, minutesByKind, capFils } = priceUnder(terms);
  const reasons = [
    ...exceptions.filter((one) => appliesOn(one, day)).map(({ name }) => name[locale]),
    ...TIME_KINDS.filter((kind) => minutesByKind[kind] > 0).map((kind) =>
      t.parts[kind](duration(minutesByKind[kind])),
    ),
    ...(capFils ? [t.capped] : []),
  ];

  return (
    <Panel title={t.tryStay}>
      <Group align="end">
        <TextInput
          {...DAY_FIELD}
          label={`${t.day} (${WEEKDAY_NAMES[weekdayOf(day)][locale]})`}
          value={typedDay}
          onChange={setDay}
        />
        <TextInput type="time" label={t.arrival} value={time} onChange={setTime} />
        <NativeSelect
          label={t.duration}
          data={durationsUpTo(terms.maxMinutes).map((one) => ({
            value: String(one),
            label: duration(one),
          }))}
          value={minutes}
          onChange={setMinutes}
        />
        <Group component="output" flex="1 1 18rem" justify="end" align="baseline" gap="xs">
          <Text span c="dimmed" flex="1 1 10rem">
            {list(reasons)}
          </Text>
          {before && (
            <Text span c="dimmed">
              {t.before(
                minutes > before.maxMinutes ? t.tooLong : money(priceUnder(before).amountFils),
              )}
            </Text>
          )}
          <Text span fz="1.5rem" fw={600}>
            {money(amountFils)}
          </Text>
        </Group>
      </Group>
    </Panel>
  );
}
