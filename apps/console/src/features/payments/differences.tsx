import { useFormat, useTexts } from '@city/client';
import type { OutputOf } from '@city/contract';
import { Anchor, Table, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { Link } from 'react-router';
import { Empty } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function Differences({
  lastDay,
  differences,
}: OutputOf<'GET /v1/staff/payments/reconciliation'>) {
  const t = useTexts(texts);
  const { date, dateTime, money } = useFormat();
  const body = differences.map(({ id, createdAt, recordedFils, takenFils, stage }) => [
    <Anchor key={id} component={Link} to={`?reference=${id}`} underline="always">
      {dateTime(createdAt)}
    </Anchor>,
    money(recordedFils),
    money(takenFils),
    t.stages[stage],
  ]);
  return (
    <>
      <Text c="dimmed">{lastDay ? t.comparedUpTo(date(lastDay)) : t.notCompared}</Text>
      {body.length > 0 ? (
        <Table data={{ head: [t.begun, t.recorded, t.taken, t.stageNow], body }} />
      ) : (
        lastDay && <Empty icon={CircleCheck} title={t.noDifferences} />
      )}
    </>
  );
}
