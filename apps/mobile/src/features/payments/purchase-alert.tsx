import type { Item, Purchase } from '@city/contract';
import { linkTo } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, ListRow, MessageCard } from '../../ui/index.ts';
import { useProductView } from './parts.ts';
import { texts } from './texts.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

const LINES_SHOWN = 3;

export function ItemSummary({ item }: { item: Item }) {
  const { Summary } = useProductView(item);
  return <Summary item={item} />;
}

/** Always with its date and amount, so that an old one is not taken for today's. */
export function PurchaseAlert({ purchase }: { purchase: Purchase }) {
  const t = useTexts(texts);
  const { code, dateTime, money } = useFormat();
  const { id, lines, amountFils, createdAt, refundedAt } = purchase;

  return (
    <MessageCard {...usePurchaseMessage(purchase)} link={linkTo('/payments/:id', { id })}>
      {lines.slice(0, LINES_SHOWN).map(({ item }, index) => (
        <ItemSummary key={index} item={item} />
      ))}
      {lines.length > LINES_SHOWN && <ListRow detail={code(`+${lines.length - LINES_SHOWN}`)} />}
      <Fact
        label={refundedAt ? t.returnedOn(dateTime(refundedAt)) : dateTime(createdAt)}
        value={money(amountFils)}
      />
    </MessageCard>
  );
}
