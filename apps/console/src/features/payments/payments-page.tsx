import { useFormat, useLocale, useTexts } from '@city/client';
import type { Payment } from '@city/contract';
import { localise, MINUTE_MS, TRANSACTION_KIND_NAMES } from '@city/domain';
import { Anchor, Stack, Table, Text } from '@mantine/core';
import { CircleCheck, ReceiptText } from 'lucide-react';
import { Link } from 'react-router';
import { Loaded } from '../../api/index.ts';
import {
  Empty,
  MenuCount,
  Page,
  Panel,
  SearchBox,
  useAddressState,
  type Section,
} from '../../ui/index.ts';
import { Differences } from './differences.tsx';
import { FoundPayment } from './found-payment.tsx';
import { useOverduePaymentsQuery, useReconciliationQuery } from './queries.ts';
import { texts } from './texts.ts';

export const paymentsSection: Section = {
  path: '/payments',
  role: 'administrator',
  name: localise((locale) => texts[locale].payments),
  icon: ReceiptText,
  Page: PaymentsPage,
  Count: OverdueCount,
};

function OverdueCount() {
  const { data } = useOverduePaymentsQuery(undefined, { pollingInterval: MINUTE_MS });
  return <MenuCount count={String(data?.count || '')} />;
}

function PaymentsPage() {
  const t = useTexts(texts);
  const [{ reference = '' }, setAddress] = useAddressState<'reference'>();
  const overdue = useOverduePaymentsQuery(undefined, { refetchOnMountOrArgChange: true });
  const reconciliation = useReconciliationQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Page title={t.payments} hint={t.hint}>
      <Stack maw={820}>
        <SearchBox
          label={t.search}
          value={reference}
          onChange={(text) => setAddress({ reference: text })}
        />
        {reference && <FoundPayment key={reference} reference={reference} />}
        <Panel title={t.overdue}>
          <Loaded query={overdue}>{({ payments }) => <OverdueTable payments={payments} />}</Loaded>
        </Panel>
        <Panel title={t.differences}>
          <Loaded query={reconciliation}>{(found) => <Differences {...found} />}</Loaded>
        </Panel>
      </Stack>
    </Page>
  );
}

function OverdueTable({ payments }: { payments: Payment[] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  if (payments.length === 0) return <Empty icon={CircleCheck} title={t.noneOverdue} />;

  const body = payments.map(({ id, createdAt, kind, amountFils, gatewayRef }) => [
    <Anchor key={id} component={Link} to={`?reference=${id}`} underline="always">
      {format.dateTime(createdAt)}
    </Anchor>,
    TRANSACTION_KIND_NAMES[kind][locale],
    format.money(amountFils),
    format.code(gatewayRef ?? ''),
  ]);
  return (
    <>
      <Text c="dimmed">{t.overdueHint}</Text>
      <Table data={{ head: [t.begun, t.kind, t.amount, t.bankReference], body }} />
    </>
  );
}
