import { linkTo, SECOND_MS } from '@city/domain';
import { router } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRetryWhile } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { ProblemRow } from '../help/index.ts';
import { useReceiptsQuery } from './queries.ts';
import { RefundRow } from './refund-row.tsx';
import { texts } from './texts.ts';

export const openReceipt = (id: string) =>
  router.navigate(linkTo('/documents/:kind/:id', { kind: 'receipt', id }));

export function HistoryRow() {
  const t = useTexts(texts);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile of={ListIcon} />}
        title={t.title}
        detail={t.summary}
        onPress={() => router.navigate(linkTo('/history'))}
      />
    </RowGroup>
  );
}

const RECEIPT_POLL_MS = 3 * SECOND_MS;

interface Props {
  deliveredId: string;
  /** What was held for it is now due, so its receipt is about to come. */
  awaitsCharge?: boolean;
}

/** The receipts for something that was bought: a session has one more for each extension. Help follows them. */
export function ReceiptRows({ deliveredId, awaitsCharge = false }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code } = useFormat();
  const { currentData: payments = [], refetch } = useReceiptsQuery({ query: { deliveredId } });
  useRetryWhile(
    awaitsCharge && payments.some(({ stage }) => stage === 'authorised'),
    RECEIPT_POLL_MS,
    refetch,
  );
  const receipts = payments.filter(({ receiptRef }) => receiptRef);

  return (
    <RowGroup>
      {receipts.map(({ id, purchaseId, receiptRef, title }) => (
        <ListRow
          key={id}
          leading={<IconTile of={ReceiptText} />}
          title={t.receipt(code(receiptRef ?? ''))}
          detail={receipts.length > 1 ? title[locale] : undefined}
          onPress={() => openReceipt(purchaseId)}
        />
      ))}
      {receipts
        .flatMap(({ refunds }) => refunds)
        .map((refund) => (
          <RefundRow key={refund.id} refund={refund} />
        ))}
      <ProblemRow id={deliveredId} />
    </RowGroup>
  );
}
