import { useFormat, useTexts } from '@city/client';
import type { LoadInDoubt } from '@city/contract';
import { formatAccountNumber } from '@city/domain';
import { Button, Group } from '@mantine/core';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { RecordTable, Notice, Panel } from '../../ui/index.ts';
import { ForAdministrators, PaymentLink, paymentTexts, ReasonDialog } from '../payments/index.ts';
import { useLoadsInDoubtQuery, useSettleLoadMutation } from './queries.ts';
import { texts } from './texts.ts';

interface Verdict {
  load: LoadInDoubt;
  hasArrived: boolean;
}

export function LoadsInDoubt() {
  const t = useTexts(texts);
  const query = useLoadsInDoubtQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Panel title={t.inDoubt}>
      <Loaded query={query}>{(loads) => <LoadTable loads={loads} />}</Loaded>
    </Panel>
  );
}

function LoadTable({ loads }: { loads: LoadInDoubt[] }) {
  const t = { ...useTexts(paymentTexts), ...useTexts(texts) };
  const { code, dateTime, money } = useFormat();
  const [verdict, setVerdict] = useState<Verdict>();

  const body = loads.map((load) => [
    load.isReward ? (
      t.withPoints(dateTime(load.paidAt))
    ) : (
      <PaymentLink key="paid" id={load.id}>
        {dateTime(load.paidAt)}
      </PaymentLink>
    ),
    `${t.accountKinds[load.kind]} ${code(formatAccountNumber(load.number))}`,
    money(load.amountFils),
    <ForAdministrators key="verdicts">
      <Group gap={4} justify="end">
        <Button size="xs" variant="subtle" onClick={() => setVerdict({ load, hasArrived: true })}>
          {t.arrived}
        </Button>
        <Button
          size="xs"
          variant="subtle"
          color="bad"
          onClick={() => setVerdict({ load, hasArrived: false })}
        >
          {t.neverArrived}
        </Button>
      </Group>
    </ForAdministrators>,
  ]);
  return (
    <>
      <RecordTable
        hint={t.inDoubtHint}
        head={[t.paid, t.account, t.amount, t.action]}
        body={body}
        rowIds={loads.map(({ id }) => id)}
        empty={<Notice tone="good">{t.noneInDoubt}</Notice>}
      />
      {verdict && <VerdictDialog {...verdict} onClose={() => setVerdict(undefined)} />}
    </>
  );
}

function VerdictDialog({ load, hasArrived, onClose }: Verdict & { onClose: () => void }) {
  const t = { ...useTexts(paymentTexts), ...useTexts(texts) };
  const { code, money } = useFormat();
  const [settle] = useSettleLoadMutation();
  const [wayBack, giveBack] = load.isReward
    ? [t.pointsConsequence, t.returnPoints]
    : [t.refundConsequence, t.refundAmount(money(load.amountFils))];
  return (
    <ReasonDialog
      paymentId={load.id}
      title={`${load.isReward ? t.reward : t.receipt} ${code(load.receiptRef)}`}
      consequence={hasArrived ? t.arrivedConsequence : wayBack}
      submitLabel={hasArrived ? t.markArrived : giveBack}
      send={(reason) => settle({ params: { id: load.id }, body: { hasArrived, reason } })}
      onClose={onClose}
    />
  );
}
