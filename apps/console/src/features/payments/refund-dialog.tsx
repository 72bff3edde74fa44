import { useByServerClock, useFormat, useTexts } from '@city/client';
import type { OpenedLine, OpenedPayment } from '@city/contract';
import { dubaiDate, settlementDay } from '@city/domain';
import { TextInput } from '@mantine/core';
import { useState } from 'react';
import { commonTexts, moneyField, Notice } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { useRefundMutation } from './queries.ts';
import { ReasonDialog } from './reason-dialog.tsx';
import { texts } from './texts.ts';

interface Props {
  payment: OpenedPayment;
  line: OpenedLine;
  isPart: boolean;
  onClose: () => void;
}

export function RefundDialog({ payment: { id, paidAt }, line, isPart, onClose }: Props) {
  const t = useTexts(texts);
  const { between } = useTexts(commonTexts);
  const { date, money } = useFormat();
  const today = useByServerClock(dubaiDate);
  const [refund] = useRefundMutation();
  // As it stood on opening, so that sending again after a lost reply cannot refund twice.
  const [leftFils] = useState(line.leftFils);
  const [typed, setTyped] = useDraft(`amount ${line.id} ${leftFils}`, '');
  const [wasSent, setWasSent] = useState(false);

  const amountFils = isPart ? moneyField.read(typed) : leftFils;
  const isValid = !isPart || (amountFils > 0 && amountFils < leftFils);
  const dueOn = settlementDay(paidAt ?? today);

  const send = async (reason: string) => {
    setWasSent(true);
    if (!isValid) return undefined;
    return refund({
      params: { id },
      body: { reason, part: { lineId: line.id, amountFils, leftFils } },
    });
  };

  return (
    <ReasonDialog
      paymentId={`${line.id} ${leftFils}`}
      title={isPart ? t.refundPart : t.refund}
      consequence={isPart ? t.partConsequence : t.refundConsequence}
      submitLabel={isValid ? t.refundAmount(money(amountFils)) : t.refund}
      send={send}
      onClose={onClose}
    >
      {isPart && dueOn > today && (
        <Notice tone="primary">{t.waitsForSettlement(date(dueOn))}</Notice>
      )}
      {isPart && (
        <TextInput
          label={t.amountToRefund}
          inputMode="decimal"
          data-autofocus
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          error={wasSent && !isValid && between(money(1), money(leftFils - 1))}
        />
      )}
    </ReasonDialog>
  );
}
