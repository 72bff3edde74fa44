import { useLocale, useTexts } from '@city/client';
import { MAX_RATE_FILS, WEEKDAY_NAMES, WEEKDAYS } from '@city/domain';
import { ActionIcon, Button, Checkbox, Group, Paper, Text, TextInput } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { commonTexts, moneyField } from '../../ui/index.ts';
import { isRate, isTime, toRow, type HoursRow } from './hours-rows.ts';
import { texts } from './texts.ts';

export const USUAL_HOURS = toRow({ from: '08:00', to: '22:00' });

export const useRateError = () =>
  useTexts(commonTexts).between(moneyField.write(1), moneyField.write(MAX_RATE_FILS));

interface Props {
  rows: HoursRow[];
  onChange: (rows: HoursRow[]) => void;
  /** Lets each row name its days of the week. */
  isWeekly?: boolean;
}

export function HoursEditor({ rows, onChange, isWeekly }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const rateError = useRateError();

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
          {field('rate', t.ownRate, row.rate && !isRate(row.rate) && rateError)}
          <ActionIcon
            variant="subtle"
            color="bad"
            size="lg"
            mt={26}
            aria-label={t.removeHours}
            onClick={() => onChange(rows.toSpliced(index, 1))}
          >
            <Trash2 size="1.125rem" />
          </ActionIcon>
        </Group>
        {isWeekly && (
          <Checkbox.Group
            value={row.days}
            error={row.days.length === 0 && t.noDay}
            onChange={(days) => change({ days })}
          >
            <Group mt="sm" gap="sm">
              {WEEKDAYS.map((day) => (
                <Checkbox key={day} value={day} label={WEEKDAY_NAMES[day][locale]} />
              ))}
            </Group>
          </Checkbox.Group>
        )}
      </Paper>
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      <Group>
        <Button variant="light" onClick={() => onChange([...rows, USUAL_HOURS])}>
          {t.addHours}
        </Button>
        <Text c="dimmed">{t.otherHoursFree}</Text>
      </Group>
    </>
  );
}
