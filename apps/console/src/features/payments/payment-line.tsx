import { useFormat, useLocale, useTexts } from '@city/client';
import type { OpenedLine, OpenedPayment } from '@city/contract';
import { REFUND_REASON_NAMES, TRANSACTION_KIND_NAMES } from '@city/domain';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { RecordTable, Fact, Facts } from '../../ui/index.ts';
import { ForAdministrators } from './for-administrators.tsx';
import { RefundDialog } from './refund-dialog.tsx';
import { texts } from './texts.ts';

/** One thing that a payment bought, with what has gone back and what still can. */
export function PaymentLine({ payment, line }: { payment: OpenedPayment; line: OpenedLine }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, date, dateTime, money } = useFormat();
  const [dialog, setDialog] = useState<'whole' | 'part'>();
  const { kind, detail, amountFils, leftFils, refunds, isRefundable, isRefundableInPart } = line;

  return (
    <Stack mt="lg">
      <Facts>
        <Fact
          label={t.kind}
        >{`${TRANSACTION_KIND_NAMES[kind][locale]} · ${money(amountFils)}`}</Fact>
        {detail && <Fact label={t.detail}>{detail[locale]}</Fact>}
        {refunds.length > 0 && <Fact label={t.left}>{money(leftFils)}</Fact>}
      </Facts>
      <RecordTable
        head={[t.refund, t.refundReason, t.stage, t.creditNote]}
        body={refunds.map(({ reason, refundedAt, dueOn, creditNoteRef, ...refund }) => [
          money(refund.amountFils),
          REFUND_REASON_NAMES[reason][locale],
          refundedAt ? dateTime(refundedAt) : t.dueOn(date(dueOn)),
          code(creditNoteRef ?? ''),
        ])}
      />
      {leftFils > 0 && !isRefundable && <Text c="dimmed">{detail ? t.final : t.payerGone}</Text>}
      {(isRefundable || isRefundableInPart) && (
        <ForAdministrators>
          <Group>
            {isRefundable && (
              <Button variant="light" color="bad" onClick={() => setDialog('whole')}>
                {t.refund}
              </Button>
            )}
            {isRefundableInPart && (
              <Button variant="light" onClick={() => setDialog('part')}>
                {t.refundPart}
              </Button>
            )}
          </Group>
        </ForAdministrators>
      )}
      {dialog && (
        <RefundDialog
          payment={payment}
          line={line}
          isPart={dialog === 'part'}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Stack>
  );
}
