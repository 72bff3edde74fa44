import { useFormat, useTexts } from '@city/client';
import type { OutputOf } from '@city/contract';
import { Text } from '@mantine/core';
import { RecordTable, Notice } from '../../ui/index.ts';
import { PaymentLink } from './payment-link.tsx';
import { texts } from './texts.ts';

export function Differences({
  lastDay,
  differences,
}: OutputOf<'GET /v1/staff/payments/reconciliation'>) {
  const t = useTexts(texts);
  const { date, dateTime, money } = useFormat();
  const body = differences.map(({ id, createdAt, recordedFils, takenFils, stage }) => [
    <PaymentLink key={id} id={id}>
      {dateTime(createdAt)}
    </PaymentLink>,
    money(recordedFils),
    money(takenFils),
    t.stages[stage],
  ]);
  return (
    <>
      <Text c="dimmed" mb="xs">
        {lastDay ? t.comparedUpTo(date(lastDay)) : t.notCompared}
      </Text>
      <RecordTable
        head={[t.begun, t.recorded, t.taken, t.stageNow]}
        body={body}
        empty={lastDay && <Notice tone="good">{t.noDifferences}</Notice>}
      />
    </>
  );
}
