import type { Item, LinkedAccount, OrderOf } from '@city/contract';
import { formatAccountNumber } from '@city/domain';
import type { PropsWithChildren } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import type { ProductView } from '../payments/index.ts';
import { ICONS, loadLink, rechargeLink } from './kinds.ts';
import { texts } from './texts.ts';

export function AccountSummary({
  item,
  children,
}: PropsWithChildren<{ item: Pick<LinkedAccount, 'kind' | 'number'> }>) {
  const { name } = useTexts(texts).kinds[item.kind];
  const number = useFormat().code(formatAccountNumber(item.number));
  return (
    <ListRow
      leading={<IconTile of={ICONS[item.kind]} />}
      title={name}
      detail={number}
      trailing={children}
    />
  );
}

function form(order: OrderOf<'fareCardRecharge' | 'tollRecharge'>) {
  const amount = order.amountFils / 100;
  return order.product === 'tollRecharge'
    ? rechargeLink('toll', { amount })
    : rechargeLink('fareCard', { amount, method: order.method });
}

export const rechargeView = {
  Summary: AccountSummary,
  waitingTitle: { en: 'Not recharged yet', ar: 'لم تتم التعبئة بعد' },
  form,
  destination: loadLink,
} satisfies Omit<ProductView<'fareCardRecharge' | 'tollRecharge'>, 'name'>;

export const isRechargeOf = (account: LinkedAccount, item: Item) =>
  'number' in item && item.number === account.number;
