import { plateName, TRANSACTION_KIND_NAMES, type Locale } from '@city/domain';
import { summariseItem, type ListedLine } from '../payments/index.ts';
import type { HelpContext } from './context.ts';

/** What a line bought, in words that an agent may read. */
export function describeOpenly(
  { products, confidential }: HelpContext,
  { item, kind, plate }: ListedLine,
  locale: Locale,
) {
  if (!confidential.some(({ product }) => product === item.product))
    return summariseItem(products, item, locale);
  return {
    title: TRANSACTION_KIND_NAMES[kind][locale],
    detail: plate ? plateName(plate, locale) : '',
  };
}
