import type { Item, Purchase } from '@city/contract';
import { linkTo } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, MessageCard } from '../../ui/index.ts';
import { useProductView } from './parts.ts';
import { texts } from './texts.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

export function ItemSummary({ item }: { item: Item }) {
  const { Summary } = useProductView(item);
  return <Summary item={item} />;
}

/** Always with its date and amount, so that an old one is not taken for today's. */
export function PurchaseAlert({ purchase }: { purchase: Purchase }) {
  const t = useTexts(texts);
  const { dateTime, money } = useFormat();
  const { id, lines, amountFils, createdAt, refundedAt } = purchase;

  return (
    <MessageCard {...usePurchaseMessage(purchase)} link={linkTo('/payments/:id', { id })}>
      {lines.map(({ item }, index) => (
        <ItemSummary key={index} item={item} />
      ))}
      <Fact
        label={refundedAt ? t.returnedOn(dateTime(refundedAt)) : dateTime(createdAt)}
        value={money(amountFils)}
      />
    </MessageCard>
  );
}
