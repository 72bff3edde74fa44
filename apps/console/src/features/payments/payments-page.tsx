import { useFormat, useLocale, useParts, useTexts } from '@city/client';
import type { Payment } from '@city/contract';
import { localise, MINUTE_MS, TRANSACTION_KIND_NAMES } from '@city/domain';
import { Stack } from '@mantine/core';
import { ReceiptText } from 'lucide-react';
import { Loaded, readAhead } from '../../api/index.ts';
import {
  RecordTable,
  MenuCount,
  Notice,
  Page,
  Panel,
  SearchBox,
  useAddressState,
  type Section,
} from '../../ui/index.ts';
import { Differences } from './differences.tsx';
import { FoundPayment } from './found-payment.tsx';
import type { PaymentParts } from './parts.ts';
import { PaymentLink } from './payment-link.tsx';
import { paymentsApi, useOverduePaymentsQuery, useReconciliationQuery } from './queries.ts';
import { texts } from './texts.ts';

export const paymentsSection: Section = {
  path: '/payments',
  roles: ['finance', 'administrator'],
  group: 'money',
  name: localise((locale) => texts[locale].payments),
  icon: ReceiptText,
  Page: PaymentsPage,
  readAhead: () => readAhead(paymentsApi.endpoints.reconciliation, undefined),
  Count: OverdueCount,
};

const POLLED = { pollingInterval: MINUTE_MS };
const FRESH = { refetchOnMountOrArgChange: true };

function OverdueCount() {
  const payments = useOverduePaymentsQuery(undefined, POLLED).data?.count ?? 0;
  const { paymentPanels } = useParts<PaymentParts>();
  // oxlint-disable-next-line react/hooks -- The list never changes, so its hooks always run in the same order.
  const count = paymentPanels.reduce((sum, panel) => sum + panel.useCount(), payments);
  return <MenuCount count={String(count || '')} />;
}

function PaymentsPage() {
  const t = useTexts(texts);
  const [{ reference = '' }, setAddress] = useAddressState<'reference'>();
  const overdue = useOverduePaymentsQuery(undefined, FRESH);
  const { paymentPanels } = useParts<PaymentParts>();
  const reconciliation = useReconciliationQuery();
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
        {paymentPanels.map((panel, index) => (
          <panel.Panel key={index} />
        ))}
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
  const body = payments.map(({ id, createdAt, kind, amountFils, gatewayRef }) => [
    <PaymentLink key={id} id={id}>
      {format.dateTime(createdAt)}
    </PaymentLink>,
    TRANSACTION_KIND_NAMES[kind][locale],
    format.money(amountFils),
    format.code(gatewayRef ?? ''),
  ]);
  return (
    <RecordTable
      hint={t.overdueHint}
      head={[t.begun, t.kind, t.amount, t.bankReference]}
      body={body}
      empty={<Notice tone="good">{t.noneOverdue}</Notice>}
    />
  );
}
