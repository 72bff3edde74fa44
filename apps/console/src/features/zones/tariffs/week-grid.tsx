import { useLocale, useTexts } from '@city/client';
import {
  filsToDecimal,
  spansOfDay,
  timeOfDay,
  WEEKDAY_NAMES,
  WEEKDAYS,
  type Span,
  type WeeklySchedule,
} from '@city/domain';
import { Table, Text, VisuallyHidden } from '@mantine/core';
import { Fragment } from 'react';
import { texts } from './texts.ts';
import classes from './week-grid.module.css';

export function WeekGrid({ schedule }: { schedule: WeeklySchedule | null }) {
  const t = useTexts(texts);
  const locale = useLocale();

  function renderSpan({ from, to, kind, rateFilsPerHour }: Span) {
    const hours = `${timeOfDay(from)}–${timeOfDay(to)}`;
    const label = rateFilsPerHour
      ? t.perHour(filsToDecimal(rateFilsPerHour).replace('.00', ''))
      : t[kind === 'free' ? 'free' : 'steps'];
    return (
      <li key={from} data-kind={kind} title={`${hours} ${label}`} style={{ flex: to - from }}>
        <VisuallyHidden>{hours}</VisuallyHidden> {label}
      </li>
    );
  }

  return (
    <Table.ScrollContainer type="native" minWidth={600} tabIndex={0}>
      <div className={classes.week}>
        <div className={classes.hours} aria-hidden>
          {['00', '06', '12', '18', '24'].map((hour) => (
            <span key={hour}>{hour}</span>
          ))}
        </div>
        {WEEKDAYS.map((day) => (
          <Fragment key={day}>
            <Text c="dimmed">{WEEKDAY_NAMES[day][locale]}</Text>
            <ul className={classes.day}>{spansOfDay(schedule?.[day]).map(renderSpan)}</ul>
          </Fragment>
        ))}
      </div>
    </Table.ScrollContainer>
  );
}
