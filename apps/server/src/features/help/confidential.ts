import { plateName, TRANSACTION_KIND_NAMES, type Locale } from '@city/domain';
import { summariseItem, type ListedLine } from '../payments/index.ts';
import type { HelpContext } from './context.ts';

export const confidentialKinds = ({ confidential }: HelpContext) =>
  confidential.map(({ kind }) => kind);

/** What a line bought, in words that an agent may read. */
export function describeOpenly(
  context: HelpContext,
  { item, kind, plate }: ListedLine,
  locale: Locale,
) {
  if (!confidentialKinds(context).includes(kind))
    return summariseItem(context.products, item, locale);
  return {
    title: TRANSACTION_KIND_NAMES[kind][locale],
    detail: plate ? plateName(plate, locale) : '',
  };
}
