import { useFormat, useTexts, type Tone } from '@city/client';
import type { Payment } from '@city/contract';
import { TRANSACTION_KIND_NAMES, type Localised, type PurchaseStage } from '@city/domain';
import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { Empty, Fact, Facts, Panel, Pill } from '../../ui/index.ts';
import { usePaymentSearchQuery, useRefundMutation } from './queries.ts';
import { ReasonDialog } from './reason-dialog.tsx';
import { texts } from './texts.ts';

const TONES: Record<PurchaseStage, Tone> = {
  waiting: 'primary',
  cancelling: 'warning',
  delivered: 'good',
  failed: 'bad',
  refunding: 'warning',
  refunded: 'muted',
};

export function FoundPayment({ reference }: { reference: string }) {
  const t = useTexts(texts);
  const query = usePaymentSearchQuery({ query: { reference } });
  return (
    <Panel>
      <Loaded query={query}>
        {([payment]) =>
          payment ? <PaymentFacts payment={payment} /> : <Empty icon={SearchX} title={t.noMatch} />
        }
      </Loaded>
    </Panel>
  );
}

function PaymentFacts({ payment }: { payment: Payment & { payerName: Localised } }) {
  const t = useTexts(texts);
  const { money, dateTime, code } = useFormat();
  const [isRefunding, setIsRefunding] = useState(false);
  const [refund] = useRefundMutation();
  const { id, stage, amountFils, receiptRef, gatewayRef } = payment;
  return (
    <>
      <Facts>
        <Fact label={t.stage}>
          <Pill tone={TONES[stage]}>{t.stages[stage]}</Pill>
        </Fact>
        <Fact label={t.amount}>{money(amountFils)}</Fact>
        <Fact label={t.kind}>{useTexts(TRANSACTION_KIND_NAMES[payment.kind])}</Fact>
        <Fact label={t.payer}>{useTexts(payment.payerName)}</Fact>
        <Fact label={t.begun}>{dateTime(payment.createdAt)}</Fact>
        {receiptRef && <Fact label={t.receipt}>{code(receiptRef)}</Fact>}
        {gatewayRef && <Fact label={t.bankReference}>{code(gatewayRef)}</Fact>}
      </Facts>
      {stage === 'delivered' && (
        <Button mt="lg" variant="light" color="bad" onClick={() => setIsRefunding(true)}>
          {t.refund}
        </Button>
      )}
      {isRefunding && (
        <ReasonDialog
          title={t.refund}
          consequence={t.refundConsequence}
          submitLabel={t.refundAmount(money(amountFils))}
          send={(reason) => refund({ params: { id }, body: { reason } })}
          onClose={() => setIsRefunding(false)}
        />
      )}
    </>
  );
}
