import type { PermitSummary } from '@city/contract';
import {
  CONCESSIONS,
  inOrderOfUse,
  isConcession,
  isRenewable,
  keysOf,
  linkTo,
  PERMIT_NAMES,
  type Persona,
} from '@city/domain';
import BadgePlus from 'lucide-react-native/icons/badge-plus';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { NoPermits } from './no-permits.tsx';
import { PermitCard } from './permit-card.tsx';
import { texts } from './texts.ts';

/** Offers the best concession that the registry's flags allow, until it has been applied for. */
function Invitation({ permits, persona }: { permits: PermitSummary[]; persona: Persona }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { eligibility } = useProfile();
  const type = keysOf(CONCESSIONS)
    .reverse()
    .find((each) => eligibility[CONCESSIONS[each]]);
  if (!type || permits.some((permit) => permit.type === type))
    return permits.length === 0 && persona === 'permit' && <NoPermits />;
  return (
    <MessageCard
      icon={BadgePlus}
      tone="good"
      title={t.qualifies}
      hint={t.applyFor(PERMIT_NAMES[type][locale])}
      link={linkTo('/permits/apply', { type })}
    />
  );
}

function placeOf(permit: PermitSummary, persona: Persona, now: Date) {
  if (isRenewable(permit, now)) return 'attention' as const;
  // Switching car must need no scrolling, whatever else its holder mostly does.
  return isConcession(permit.type) ? persona : 'permit';
}

export const permitCards: HomeCards = ({ permits }, { persona, now }) => [
  ...inOrderOfUse(permits).map((permit) => ({
    key: permit.id,
    place: placeOf(permit, persona, now),
    content: <PermitCard permit={permit} />,
  })),
  // Beside the prompt to pay for parking, which it would spare them.
  {
    key: 'apply',
    place: persona === 'permit' ? 'permit' : 'driver',
    content: <Invitation permits={permits} persona={persona} />,
  },
];
