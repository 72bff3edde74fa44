import { isRenewable } from '@city/domain';
import { serverNow } from '../../api/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { NoPermits } from './no-permits.tsx';
import { PermitCard } from './permit-card.tsx';

export const permitCards: HomeCards = ({ permits }, persona) => {
  if (permits.length === 0)
    return [{ key: 'apply', place: 'permit', content: persona === 'permit' && <NoPermits /> }];
  return permits.map((permit) => ({
    key: permit.id,
    place: isRenewable(permit, serverNow()) ? 'attention' : 'permit',
    content: <PermitCard permit={permit} />,
  }));
};
