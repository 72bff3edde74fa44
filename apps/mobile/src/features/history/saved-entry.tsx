import type { HistoryEntry } from '@city/contract';
import { PURCHASE_STANDINGS } from '@city/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Badge, Fact, ListRow, Notice, RowGroup } from '../../ui/index.ts';
import { historyPages } from './queries.ts';
import { RefundRow } from './refund-row.tsx';
import { texts } from './texts.ts';

export function useSavedEntry(id: string): HistoryEntry | undefined {
  const { data } = historyPages.useInfiniteQueryState({});
  return data?.pages.flatMap(({ entries }) => entries).find((entry) => entry.id === id);
}

/** What History knows of a payment, for when its own screen or its receipt cannot be fetched. */
export function SavedEntry({ entry }: { entry: HistoryEntry }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, dateTime, money } = useFormat();
  const { name, tone } = PURCHASE_STANDINGS[entry.stage];

  return (
    <>
      <Notice tone="warning" icon={WifiOff} text={t.onlySummary} />
      <RowGroup>
        <ListRow
          title={entry.title[locale]}
          detail={entry.detail[locale]}
          trailing={<Badge tone={tone} label={name[locale]} />}
        />
        <Fact label={dateTime(entry.datedAt)} value={money(entry.amountFils)} />
        {entry.receiptRef !== null && (
          <Fact label={t.receiptNumber} value={code(entry.receiptRef)} />
        )}
        {entry.refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      </RowGroup>
    </>
  );
}
