import { useFormat, useLocale, useTexts, type Tone } from '@city/client';
import type { OpenedPayment } from '@city/contract';
import type { PurchaseStage } from '@city/domain';
import { SearchX } from 'lucide-react';
import { HELD_STILL, Loaded } from '../../api/index.ts';
import { Empty, Fact, Facts, Panel, Pill } from '../../ui/index.ts';
import { PaymentLine } from './payment-line.tsx';
import { usePaymentSearchQuery } from './queries.ts';
import { texts } from './texts.ts';

const TONES: Record<PurchaseStage, Tone> = {
  waiting: 'primary',
  cancelling: 'warning',
  delivered: 'good',
  failed: 'bad',
  refunding: 'warning',
  refunded: 'muted',
  authorised: 'primary',
  released: 'muted',
};

export function FoundPayment({ reference }: { reference: string }) {
  const t = useTexts(texts);
  const query = usePaymentSearchQuery({ query: { reference } }, HELD_STILL);
  return (
    <Panel>
      <Loaded query={query}>
        {([payment]) =>
          payment ? (
            <PaymentFacts payment={payment} />
          ) : (
            <Empty icon={SearchX} title={t.noMatch} hint={t.noMatchHint} />
          )
        }
      </Loaded>
    </Panel>
  );
}

function PaymentFacts({ payment }: { payment: OpenedPayment }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { money, dateTime, code } = useFormat();
  const { stage, amountFils, receiptRef, gatewayRef, paidAt } = payment;
  return (
    <>
      <Facts>
        <Fact label={t.stage}>
          <Pill tone={TONES[stage]}>{t.stages[stage]}</Pill>
        </Fact>
        <Fact label={t.amount}>{money(amountFils)}</Fact>
        <Fact label={t.payer}>{payment.payerName[locale]}</Fact>
        <Fact label={t.begun}>{dateTime(payment.createdAt)}</Fact>
        {receiptRef && paidAt && (
          <Fact label={t.receipt}>{`${code(receiptRef)} · ${dateTime(paidAt)}`}</Fact>
        )}
        {gatewayRef && <Fact label={t.bankReference}>{code(gatewayRef)}</Fact>}
      </Facts>
      {payment.lines.map((line) => (
        <PaymentLine key={line.id} payment={payment} line={line} />
      ))}
    </>
  );
}
