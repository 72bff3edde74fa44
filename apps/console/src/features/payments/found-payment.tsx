import { useFormat, useLocale, useTexts, type Tone } from '@city/client';
import type { OpenedPayment } from '@city/contract';
import { TRANSACTION_KIND_NAMES, type PurchaseStage } from '@city/domain';
import { Button, Text } from '@mantine/core';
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

function PaymentFacts({ payment }: { payment: OpenedPayment }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { money, dateTime, code } = useFormat();
  const [isRefunding, setIsRefunding] = useState(false);
  const [refund] = useRefundMutation();
  const { id, stage, amountFils, detail, receiptRef, gatewayRef, isRefundable } = payment;
  return (
    <>
      <Facts>
        <Fact label={t.stage}>
          <Pill tone={TONES[stage]}>{t.stages[stage]}</Pill>
        </Fact>
        <Fact label={t.amount}>{money(amountFils)}</Fact>
        <Fact label={t.kind}>{TRANSACTION_KIND_NAMES[payment.kind][locale]}</Fact>
        {detail && <Fact label={t.detail}>{detail[locale]}</Fact>}
        <Fact label={t.payer}>{payment.payerName[locale]}</Fact>
        <Fact label={t.begun}>{dateTime(payment.createdAt)}</Fact>
        {receiptRef && <Fact label={t.receipt}>{code(receiptRef)}</Fact>}
        {gatewayRef && <Fact label={t.bankReference}>{code(gatewayRef)}</Fact>}
      </Facts>
      {stage === 'delivered' && !isRefundable && (
        <Text mt="lg" c="dimmed">
          {detail ? t.final : t.payerGone}
        </Text>
      )}
      {isRefundable && (
        <Button mt="lg" variant="light" color="bad" onClick={() => setIsRefunding(true)}>
          {t.refund}
        </Button>
      )}
      {isRefunding && (
        <ReasonDialog
          paymentId={id}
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
