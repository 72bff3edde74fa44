import type { FreeDay } from '@city/contract';
import {
  addMinutes,
  dubaiDate,
  dubaiTime,
  minuteOfDay,
  startOfDubaiDay,
  WEEKDAY_NAMES,
  weekdayOf,
} from '@city/domain';
import { useState } from 'react';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Chips, ChipStrip, Notice, Section } from '../../ui/index.ts';
import { texts } from './texts.ts';

interface Props {
  days: FreeDay[];
  slot: string | undefined;
  onChange: (slot: string | undefined) => void;
}

export function SlotPicker({ days, slot, onChange }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, date } = useFormat();
  const [chosenDay, setChosenDay] = useState(slot && dubaiDate(slot));
  const shown = days.find(({ day }) => day === chosenDay) ?? days[0];
  if (!shown) return <Notice tone="warning" text={t.noSlots} />;

  const dayName = (day: string) => `${WEEKDAY_NAMES[weekdayOf(day)][locale]}\n${date(day)}`;
  const chooseDay = (day: string) => {
    setChosenDay(day);
    onChange(undefined);
  };
  const chooseTime = (time: string) =>
    onChange(addMinutes(startOfDubaiDay(shown.day), minuteOfDay(time)).toISOString());
  const time = slot && dubaiDate(slot) === shown.day ? dubaiTime(slot) : undefined;
  return (
    <>
      <Section title={t.date}>
        <ChipStrip
          label={t.date}
          options={days.map(({ day }) => day)}
          nameOf={dayName}
          value={shown.day}
          onChange={chooseDay}
        />
      </Section>
      <Section title={t.time}>
        <Chips
          grid
          label={t.time}
          options={shown.times}
          nameOf={code}
          value={time}
          onChange={chooseTime}
        />
      </Section>
    </>
  );
}
