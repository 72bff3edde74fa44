import { asFailure, useFormat, useTexts } from '@city/client';
import type { TimelineEvent } from '@city/contract';
import { TextInput } from '@mantine/core';
import { commonTexts, moneyField } from '../../ui/index.ts';
import { paymentTexts, ReasonDialog } from '../payments/index.ts';
import { useDraft } from '../staff/index.ts';
import { useAgentRefundMutation } from './queries.ts';
import { texts } from './texts.ts';

type Props = NonNullable<TimelineEvent['refundable']> & { onClose: () => void };

export function AgentRefundDialog({ lineId, leftFils, onClose }: Props) {
  const t = useTexts(texts);
  const words = useTexts(paymentTexts);
  const { between } = useTexts(commonTexts);
  const { money } = useFormat();
  const [refund, { error, originalArgs: tried }] = useAgentRefundMutation();
  const [typed, setTyped] = useDraft(
    `agent's amount ${lineId} ${leftFils}`,
    moneyField.write(leftFils),
  );
  const amountFils = moneyField.read(typed);
  const isValid = amountFils > 0 && amountFils <= leftFils;
  const isForFinance =
    tried?.body.amountFils === amountFils &&
    (tried.body.isForFinance ||
      (error !== undefined && asFailure(error).code === 'overRefundLimit'));

  const ownLabel = isValid ? words.refundAmount(money(amountFils)) : words.refund;
  return (
    <ReasonDialog
      paymentId={`${lineId} ${leftFils}`}
      title={t.refundTitle}
      consequence={t.refundConsequence}
      submitLabel={isForFinance ? t.passOn : ownLabel}
      send={async (reason) =>
        isValid
          ? refund({ body: { lineId, leftFils, amountFils, reason, isForFinance } })
          : undefined
      }
      onClose={onClose}
    >
      <TextInput
        label={words.amountToRefund}
        inputMode="decimal"
        data-autofocus
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        error={!isValid && between(money(1), money(leftFils))}
      />
    </ReasonDialog>
  );
}
