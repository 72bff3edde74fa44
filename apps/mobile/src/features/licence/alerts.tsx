import { hasExpired, needsRenewing } from '@city/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import { serverNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { LICENCE_LINK, renewalLink } from './links.ts';
import { texts } from './texts.ts';
import { useRenewal } from './use-renewal.ts';

export const licenceCards: HomeCards = ({ licenceExpiry, openRenewalId }) => {
  const expiry = licenceExpiry && needsRenewing(licenceExpiry, serverNow()) && (
    <ExpiryAlert expiry={licenceExpiry} />
  );
  const content = openRenewalId ? <RenewalAlert id={openRenewalId} /> : expiry;
  return [{ key: 'licence', place: 'attention', content }];
};

function ExpiryAlert({ expiry }: { expiry: string }) {
  const t = useTexts(texts);
  const day = useFormat().date(expiry);
  const message = hasExpired(expiry, serverNow())
    ? ({ tone: 'bad', title: t.licenceExpired, hint: t.expiredOn(day) } as const)
    : ({ tone: 'warning', title: t.licenceExpiring, hint: t.validUntil(day) } as const);
  return <MessageCard {...message} icon={IdCard} link={LICENCE_LINK} />;
}

export function RenewalAlert({ id }: { id: string }) {
  const t = useTexts(texts);
  useRenewal(id);
  return (
    <MessageCard
      icon={Hourglass}
      tone="warning"
      title={t.outcomes.inProgress}
      hint={t.hints.inProgress}
      link={renewalLink(id)}
    />
  );
}
