import { useFormat, useLocale, useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import {
  addDays,
  appliesOn,
  lastDayOfTerm,
  WEEKDAY_NAMES,
  weekdayOf,
  WEEKDAYS,
} from '@city/domain';
import { ActionIcon, Group, Title, UnstyledButton } from '@mantine/core';
import { ChevronLeft, ChevronRight, type LucideIcon } from 'lucide-react';
import { useState } from 'react';
import { Panel, useToday } from '../../../ui/index.ts';
import { KIND_TONES, kindOf, useHoursText } from './entries.ts';
import classes from './month-grid.module.css';
import { texts } from './texts.ts';

const MOST_WEEKS = 6;

interface Props {
  entries: TariffException[];
  onOpen: (id: string) => void;
}

export function MonthGrid({ entries, onOpen }: Props) {
  const t = useTexts(texts);
  const today = useToday();
  const locale = useLocale();
  const format = useFormat();
  const hoursText = useHoursText();
  const [someDay, setSomeDay] = useState(today);
  const first = `${someDay.slice(0, 7)}-01`;
  const last = lastDayOfTerm(first, 1);
  const mondays = Array.from({ length: MOST_WEEKS }, (_, week) =>
    addDays(first, 7 * week - WEEKDAYS.indexOf(weekdayOf(first))),
  ).filter((monday) => monday <= last);

  const turnTo = (day: string, label: string, Icon: LucideIcon) => (
    <ActionIcon variant="light" size="lg" aria-label={label} onClick={() => setSomeDay(day)}>
      <Icon size="1.125rem" style={{ scale: locale === 'ar' ? '-1 1' : undefined }} />
    </ActionIcon>
  );
  const renderDay = (day: string) => (
    <>
      <time dateTime={day} aria-current={day === today ? 'date' : undefined}>
        {Number(day.slice(8))}
      </time>
      {entries
        .filter((entry) => appliesOn(entry, day))
        .map((entry) => (
          <UnstyledButton
            key={entry.id}
            className={classes.entry}
            bg={`var(--${KIND_TONES[kindOf(entry)]}Tint)`}
            c={`var(--${KIND_TONES[kindOf(entry)]})`}
            onClick={() => onOpen(entry.id)}
          >
            <b>{entry.name[locale]}</b>
            <span>{hoursText(entry)}</span>
          </UnstyledButton>
        ))}
    </>
  );

  return (
    <Panel>
      <Group gap="xs" mb="sm">
        <Title order={2} flex={1} aria-live="polite">
          {format.month(first)}
        </Title>
        {turnTo(addDays(first, -1), t.earlier, ChevronLeft)}
        {turnTo(addDays(last, 1), t.later, ChevronRight)}
      </Group>
      <div className={classes.frame}>
        <table className={classes.month}>
          <thead>
            <tr>
              {WEEKDAYS.map((day) => (
                <th key={day}>{WEEKDAY_NAMES[day][locale]}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {mondays.map((monday) => (
              <tr key={monday}>
                {WEEKDAYS.map((_, index) => addDays(monday, index)).map((day) => (
                  <td key={day}>{first <= day && day <= last && renderDay(day)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </Panel>
  );
}
