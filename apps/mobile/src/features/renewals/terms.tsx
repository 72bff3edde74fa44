import type { Quote } from '@city/contract';
import type { PropsWithChildren } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** What a renewal gives and costs. The children are further rows. */
export function Terms({ quote, children }: PropsWithChildren<{ quote: Quote | undefined }>) {
  const t = useTexts(texts);
  const { money, date } = useFormat();
  if (!quote || !('newExpiry' in quote.item)) return null;
  const { newExpiry, feeFils, lateFeeFils, deliveryFeeFils } = quote.item;
  return (
    <RowGroup>
      <Fact label={t.newExpiry} value={date(newExpiry)} />
      <Fact label={t.renewalFee} value={money(feeFils)} />
      {lateFeeFils > 0 && <Fact label={t.lateFee} value={money(lateFeeFils)} />}
      {deliveryFeeFils > 0 && <Fact label={t.delivery} value={money(deliveryFeeFils)} />}
      {children}
    </RowGroup>
  );
}
