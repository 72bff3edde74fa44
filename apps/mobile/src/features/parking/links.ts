import type { ParkingSession } from '@city/contract';

export const sessionLink = (id: string) => `/parking/sessions/${id}`;
export const extendLink = (id: string) => `${sessionLink(id)}/extend`;
export const parkingLink = (zoneId: string, vehicleId: string) =>
  `/parking/start?zone=${zoneId}&vehicle=${vehicleId}`;
export const parkAgainLink = ({ zone, vehicleId }: ParkingSession) =>
  parkingLink(zone.id, vehicleId);
