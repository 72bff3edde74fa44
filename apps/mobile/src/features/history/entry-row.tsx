import type { HistoryEntry } from '@city/contract';
import { linkTo, PURCHASE_STANDINGS } from '@city/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useFormat, useLocale } from '../../i18n/index.ts';
import { Badge, Row, Text, Touchable } from '../../ui/index.ts';
import { openReceipt } from './entrances.tsx';
import { RefundRow } from './refund-row.tsx';

/** Memoised, or each new page would draw the rows in view again in the middle of a scroll. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }) {
  const locale = useLocale();
  const { dateTime, money } = useFormat();
  const { purchaseId: id, stage, title, detail, amountFils, datedAt, receiptRef, refunds } = entry;
  const { name, tone } = PURCHASE_STANDINGS[stage];
  const isPaid = stage === 'delivered';
  const isVoid = stage === 'failed' || stage === 'refunded';
  // What was never paid can be resumed or tried again.
  const open = () =>
    receiptRef ? openReceipt(id) : router.navigate(linkTo('/payments/:id', { id }));
  return (
    <>
      <Touchable onPress={open} style={{ paddingVertical: 12, gap: 2 }}>
        <Row spread wrap style={{ rowGap: 0 }}>
          <Text variant="strong">{title[locale]}</Text>
          <Text
            variant="strong"
            color={isPaid ? 'text' : 'muted'}
            style={isVoid && { textDecorationLine: 'line-through' }}
          >
            {money(amountFils)}
          </Text>
        </Row>
        <Text variant="caption">
          {[detail[locale], entry.correction[locale]].filter(Boolean).join('\n')}
        </Text>
        <Row spread wrap>
          <Text variant="caption">{dateTime(datedAt)}</Text>
          {!isPaid && <Badge tone={tone} label={name[locale]} />}
        </Row>
      </Touchable>
      {refunds.map((refund) => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
    </>
  );
});
