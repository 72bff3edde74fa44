import { useTexts } from '@city/client';
import {
  LONGEST_STAY_MINUTES,
  MAX_PRICE_FILS,
  MAX_PRICE_STEPS,
  type PriceStep,
} from '@city/domain';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { commonTexts, moneyField, wholeNumberField } from '../../../ui/index.ts';
import { RemoveRowButton } from '../hours-editor.tsx';
import { texts } from './texts.ts';

type StepRow = Record<'minutes' | 'total', string>;

export const toStepRow = ({ minutes, totalFils }: PriceStep): StepRow => ({
  minutes: String(minutes),
  total: moneyField.write(totalFils),
});

export const toStep = ({ minutes, total }: StepRow): PriceStep => ({
  minutes: wholeNumberField.read(minutes),
  totalFils: moneyField.read(total),
});

const isMinutes = (typed: string) =>
  wholeNumberField.read(typed) > 0 && wholeNumberField.read(typed) <= LONGEST_STAY_MINUTES;
const isPrice = (typed: string) =>
  moneyField.read(typed) > 0 && moneyField.read(typed) <= MAX_PRICE_FILS;
export const isStep = ({ minutes, total }: StepRow) => isMinutes(minutes) && isPrice(total);

export function usePriceRule() {
  const { between } = useTexts(commonTexts);
  return (typed: string) =>
    isPrice(typed) ? null : between(moneyField.write(1), moneyField.write(MAX_PRICE_FILS));
}

interface Props {
  rows: StepRow[];
  onChange: (rows: StepRow[]) => void;
}

export function StepsEditor({ rows, onChange }: Props) {
  const t = useTexts(texts);
  const { between } = useTexts(commonTexts);
  const priceRule = usePriceRule();
  const nextMinutes = Math.max(...rows.map((row) => toStep(row).minutes || 0)) + 60;

  return (
    <>
      {rows.map((row, index) => (
        <Group key={index} align="start" gap="sm">
          <TextInput
            flex={1}
            inputMode="numeric"
            label={t.stepMinutes}
            error={!isMinutes(row.minutes) && between('1', String(LONGEST_STAY_MINUTES))}
            value={row.minutes}
            onChange={({ target }) => onChange(rows.with(index, { ...row, minutes: target.value }))}
          />
          <TextInput
            flex={1}
            inputMode="decimal"
            label={t.stepTotal}
            error={priceRule(row.total)}
            value={row.total}
            onChange={({ target }) => onChange(rows.with(index, { ...row, total: target.value }))}
          />
          {rows.length > 1 && (
            <RemoveRowButton
              label={t.removeStep}
              onClick={() => onChange(rows.toSpliced(index, 1))}
            />
          )}
        </Group>
      ))}
      <Group>
        <Button
          variant="light"
          disabled={rows.length >= MAX_PRICE_STEPS}
          onClick={() => onChange([...rows, { minutes: String(nextMinutes), total: '' }])}
        >
          {t.addStep}
        </Button>
        <Text c="dimmed">{t.stepsHint}</Text>
      </Group>
    </>
  );
}
