import { useFormat, useTexts } from '@city/client';
import { MINUTE_MS } from '@city/domain';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { RecordTable, Panel } from '../../ui/index.ts';
import { ForAdministrators } from './for-administrators.tsx';
import { PaymentLink } from './payment-link.tsx';
import { useRefundsInDoubtQuery, useResendRefundMutation } from './queries.ts';
import { ReasonDialog } from './reason-dialog.tsx';
import { texts } from './texts.ts';

const useRefundsInDoubt = () =>
  useRefundsInDoubtQuery(undefined, { pollingInterval: MINUTE_MS, refetchOnMountOrArgChange: true })
    .data ?? [];

function RefundsInDoubt() {
  const t = useTexts(texts);
  const { code, dateTime, money } = useFormat();
  const refunds = useRefundsInDoubt();
  const [resend] = useResendRefundMutation();
  const [chosenId, setChosenId] = useState<string>();
  if (refunds.length === 0) return null;

  return (
    <Panel title={t.inDoubt}>
      <RecordTable
        hint={t.inDoubtHint}
        head={[t.receipt, t.amount, t.sent, t.action]}
        body={refunds.map(({ id, paymentId, receiptRef, amountFils, sentAt }) => [
          <PaymentLink key={id} id={paymentId}>
            {code(receiptRef)}
          </PaymentLink>,
          money(amountFils),
          dateTime(sentAt),
          <ForAdministrators key={id}>
            <Button variant="light" size="xs" onClick={() => setChosenId(id)}>
              {t.resend}
            </Button>
          </ForAdministrators>,
        ])}
        rowIds={refunds.map(({ id }) => id)}
      />
      {chosenId && (
        <ReasonDialog
          paymentId={chosenId}
          title={t.resend}
          consequence={t.resendConsequence}
          submitLabel={t.resend}
          send={(reason) => resend({ params: { id: chosenId }, body: { reason } })}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Panel>
  );
}

export const refundsInDoubt = { Panel: RefundsInDoubt, useCount: () => useRefundsInDoubt().length };
