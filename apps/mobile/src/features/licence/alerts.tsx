import { hasExpired, needsRenewing } from '@city/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { InProgressAlert } from '../renewals/index.ts';
import { LICENCE_LINK, renewalLink } from './links.ts';
import { useRenewal } from './queries.ts';
import { texts } from './texts.ts';

export const licenceCards: HomeCards = ({ licenceExpiry, openRenewalId }, { now }) => {
  const expiry = licenceExpiry && needsRenewing(licenceExpiry, now) && (
    <ExpiryAlert expiry={licenceExpiry} />
  );
  const content = openRenewalId ? <RenewalAlert id={openRenewalId} /> : expiry;
  return [{ key: 'licence', place: 'attention', content }];
};

function ExpiryAlert({ expiry }: { expiry: string }) {
  const t = useTexts(texts);
  const day = useFormat().date(expiry);
  const now = useNow();
  const message = hasExpired(expiry, now)
    ? ({ tone: 'bad', title: t.licenceExpired, hint: t.expiredOn(day) } as const)
    : ({ tone: 'warning', title: t.licenceExpiring, hint: t.validUntil(day) } as const);
  return <MessageCard {...message} icon={IdCard} link={LICENCE_LINK} />;
}

export function RenewalAlert({ id }: { id: string }) {
  useRenewal(id);
  return <InProgressAlert link={renewalLink(id)} />;
}
