import { linkTo } from '@city/domain';
import type { VehicleActions } from '../vehicles/index.ts';
import { sessionLink } from './links.ts';

export const parkingActions: VehicleActions = ({ id }, { activeSessions }) => {
  const session = activeSessions?.find(({ vehicleId }) => vehicleId === id);
  return session
    ? [{ name: { en: 'See parking', ar: 'عرض الوقوف' }, link: sessionLink(session.id) }]
    : [{ name: { en: 'Park', ar: 'بدء الوقوف' }, link: linkTo('/parking/start', { vehicle: id }) }];
};
