import type { Fine } from '@city/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { serverNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { MessageCard, Notice } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function SavedNotice({ savedAt }: { savedAt: string | null | undefined }) {
  const t = useTexts(texts);
  const { moment } = useFormat();
  return savedAt ? <Notice tone="warning" text={t.savedAt(moment(savedAt, serverNow()))} /> : null;
}

/** Draws nothing unless it was we who cancelled the fine. */
export function CancellationCard({ fine, link }: { fine: Fine; link?: string }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const amount = useFormat().money(fine.amountFils);
  if (!fine.cancelReason) return null;
  return (
    <MessageCard
      icon={CircleCheck}
      tone="good"
      title={(fine.status === 'cancelled' ? t.weCancelled : t.weAreCancelling)(amount)}
      hint={`${fine.cancelReason[locale]} ${t.nothingToDo}`}
      link={link}
    />
  );
}
