import { useFormat, useLocale, useTexts } from '@city/client';
import type { Takings } from '@city/contract';
import { recordOf, TRANSACTION_KIND_NAMES, TRANSACTION_KINDS } from '@city/domain';
import { Box, Table, VisuallyHidden } from '@mantine/core';
import { lazy } from 'react';
import { AfterPaint, Figure, Panel } from '../../ui/index.ts';
import { texts } from './texts.ts';

// The chart's library is larger than the rest of the console, and only two roles see it.
const TakingsChart = lazy(() => import('./takings-chart.tsx'));

export function TakenToday({ value: { today } }: { value: Takings }) {
  const t = useTexts(texts);
  const { money } = useFormat();
  return (
    <>
      <Figure
        label={t.takenToday}
        value={money(today.grossFils)}
        remark={t.netToday(money(today.netFils))}
      />
      <Figure label={t.refundedToday} value={money(today.refundsFils)} />
    </>
  );
}

export function TakingsPanel({ value }: { value: Takings }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { date, money } = useFormat();
  const days = value.days.map(({ day, byService }) => ({
    day: date(day),
    ...recordOf(
      TRANSACTION_KINDS,
      (kind) => byService.find((row) => row.kind === kind)?.grossFils ?? 0,
    ),
  }));
  const head = [t.day, ...TRANSACTION_KINDS.map((kind) => TRANSACTION_KIND_NAMES[kind][locale])];
  const body = days.map((row) => [row.day, ...TRANSACTION_KINDS.map((kind) => money(row[kind]))]);

  return (
    <Panel title={t.takings} flex="3 1 32rem" miw={0}>
      <Box h={280} dir="ltr" aria-hidden>
        <AfterPaint>
          <TakingsChart days={days} />
        </AfterPaint>
      </Box>
      <AfterPaint>
        <VisuallyHidden component="div">
          <Table data={{ head, body }} />
        </VisuallyHidden>
      </AfterPaint>
    </Panel>
  );
}
