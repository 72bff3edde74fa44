import { useHasPassed } from '@city/client';
import type { OutageCover, ParkingSession } from '@city/contract';
import { defineTexts } from '@city/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import { extendLink, parkingLink } from './links.ts';
import { StaySummary } from './stay-summary.tsx';

const outageTexts = defineTexts({
  en: {
    title: (moment: string) => `Covered until ${moment}, at no charge`,
    hint: 'We could not reach the bank. Tap to pay before then.',
  },
  ar: {
    title: (moment) => `وقوفك نظامي دون رسوم حتى ${moment}`,
    hint: 'تعذّر الاتصال بالبنك. اضغط للدفع قبل ذلك.',
  },
});

/** For Home. `session` is the one that the vehicle may still have, in the same zone. */
export function OutageCard({ cover, session }: { cover: OutageCover; session?: ParkingSession }) {
  const t = useTexts(outageTexts);
  const { moment } = useFormat();
  const now = useNow();
  if (useHasPassed(cover.endsAt)) return null;
  return (
    <MessageCard
      icon={ShieldCheck}
      tone="warning"
      title={t.title(moment(cover.endsAt, now))}
      hint={t.hint}
      link={session ? extendLink(session.id) : parkingLink(cover.zone.id, cover.vehicleId)}
    >
      <StaySummary item={cover} />
    </MessageCard>
  );
}
