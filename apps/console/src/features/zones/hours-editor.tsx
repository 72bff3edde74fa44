import { useLocale, useTexts } from '@city/client';
import { MAX_RATE_FILS, WEEKDAY_NAMES, WEEKDAYS, type Weekday } from '@city/domain';
import { ActionIcon, Button, Checkbox, Group, Paper, Text, TextInput } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { commonTexts, moneyField } from '../../ui/index.ts';
import { EVENT_HOURS, isRate, isTime, USUAL_HOURS, type HoursRow } from './hours-rows.ts';
import { texts } from './texts.ts';

export const useRateError = () =>
  useTexts(commonTexts).between(moneyField.write(1), moneyField.write(MAX_RATE_FILS));

interface Props {
  rows: HoursRow[];
  onChange: (rows: HoursRow[]) => void;
  /** A week's rows name their days, and an event's must have a rate. */
  kind: 'day' | 'week' | 'event';
}

export function HoursEditor({ rows, onChange, kind }: Props) {
  const t = useTexts(texts);
  const rateError = useRateError();
  const isEvent = kind === 'event';

  function renderRow(row: HoursRow, index: number) {
    const change = (changes: Partial<HoursRow>) =>
      onChange(rows.with(index, { ...row, ...changes }));
    const field = (name: 'from' | 'to' | 'rate', label: string, error: string | false) => (
      <TextInput
        flex={1}
        label={label}
        error={error}
        value={row[name]}
        onChange={({ target }) => change({ [name]: target.value })}
      />
    );
    return (
      <Paper key={index} withBorder p="sm">
        <Group align="start" gap="sm">
          {field('from', t.from, !isTime(row.from) && t.badTime)}
          {field('to', t.to, !isTime(row.to) && t.badTime)}
          {field(
            'rate',
            isEvent ? t.rateInDirhams : t.ownRate,
            (isEvent || row.rate) && !isRate(row.rate) && rateError,
          )}
          <RemoveRowButton
            label={t.removeHours}
            onClick={() => onChange(rows.toSpliced(index, 1))}
          />
        </Group>
        {kind === 'week' && <DaysField days={row.days} onChange={(days) => change({ days })} />}
      </Paper>
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      <Group>
        <Button
          variant="light"
          onClick={() => onChange([...rows, isEvent ? EVENT_HOURS : USUAL_HOURS])}
        >
          {t.addHours}
        </Button>
        <Text c="dimmed">{isEvent ? t.otherHoursUsual : t.otherHoursFree}</Text>
      </Group>
    </>
  );
}

/** In line with the labelled fields of its row. */
export function RemoveRowButton({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <ActionIcon variant="subtle" color="bad" size="lg" mt={26} aria-label={label} onClick={onClick}>
      <Trash2 size="1.125rem" />
    </ActionIcon>
  );
}

interface DaysProps {
  label?: string;
  days: Weekday[];
  onChange: (days: Weekday[]) => void;
}

export function DaysField({ days, ...group }: DaysProps) {
  const t = useTexts(texts);
  const locale = useLocale();
  return (
    <Checkbox.Group {...group} value={days} error={days.length === 0 && t.noDay}>
      <Group mt="xs" gap="sm">
        {WEEKDAYS.map((day) => (
          <Checkbox key={day} value={day} label={WEEKDAY_NAMES[day][locale]} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}
