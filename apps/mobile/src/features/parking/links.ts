import type { ParkingSession } from '@city/contract';
import { linkTo } from '@city/domain';

export const sessionLink = (id: string) => linkTo('/parking/sessions/:id', { id });
export const extendLink = (id: string) => linkTo('/parking/sessions/:id/extend', { id });
export const parkingLink = (zoneId: string, vehicleId: string) =>
  linkTo('/parking/start', { zone: zoneId, vehicle: vehicleId });
export const parkAgainLink = ({ zone, vehicleId }: ParkingSession) =>
  parkingLink(zone.id, vehicleId);
