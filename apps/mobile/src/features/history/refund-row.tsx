import type { Refund } from '@city/contract';
import { dubaiDate, linkTo, REFUND_REASON_NAMES } from '@city/domain';
import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { useByServerClock } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Icon, ListRow } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** It opens the credit note, once there is one. */
export function RefundRow({ refund }: { refund: Refund }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, date, money } = useFormat();
  const today = useByServerClock(dubaiDate);
  const { id, amountFils, dueOn, refundedAt, creditNoteRef } = refund;
  const reason = REFUND_REASON_NAMES[refund.reason]?.[locale];
  const progress =
    refundedAt && creditNoteRef
      ? `${date(dubaiDate(refundedAt))} · ${code(creditNoteRef)}`
      : dueOn > today && t.sentOn(date(dueOn));
  const open = () => router.navigate(linkTo('/documents/:kind/:id', { kind: 'creditNote', id }));

  return (
    <ListRow
      leading={<Icon of={Undo} color="primary" size={20} directional />}
      title={(refundedAt ? t.returned : t.beingReturned)(money(amountFils))}
      detail={[reason, progress].filter(Boolean).join('\n')}
      onPress={creditNoteRef ? open : undefined}
    />
  );
}
