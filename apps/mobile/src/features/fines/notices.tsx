import type { Fine } from '@city/contract';
import { ownDirection } from '@city/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { MessageCard, Notice } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function SavedNotice({ savedAt }: { savedAt: string | null | undefined }) {
  const t = useTexts(texts);
  const { moment } = useFormat();
  const now = useNow();
  return savedAt ? <Notice tone="warning" text={t.savedAt(moment(savedAt, now))} /> : null;
}

/** Draws nothing unless it was we who cancelled the fine, or its owner has a refund to ask for. */
export function CancellationCard({ fine, link }: { fine: Fine; link?: string }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { money, phone } = useFormat();
  const { cancelReason, issuer, status, wasPaidElsewhere } = fine;
  if (!cancelReason && !(wasPaidElsewhere && status === 'cancelled')) return null;

  const ourTitle = status === 'cancelled' ? t.weCancelled : t.weAreCancelling;
  const toDo = wasPaidElsewhere
    ? t.paidElsewhere(issuer.name[locale], phone(issuer.phone))
    : t.nothingToDo;
  return (
    <MessageCard
      icon={CircleCheck}
      tone="good"
      title={(cancelReason ? ourTitle : t.wasCancelled)(money(fine.amountFils))}
      hint={cancelReason ? `${ownDirection(cancelReason[locale])}\n${toDo}` : toDo}
      link={link}
    />
  );
}
