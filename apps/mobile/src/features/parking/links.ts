import type { ParkingSession } from '@city/contract';

export const sessionLink = (id: string) => `/parking/sessions/${id}`;
export const extendLink = (id: string) => `${sessionLink(id)}/extend`;
export const parkAgainLink = ({ zone, vehicleId }: ParkingSession) =>
  `/parking/start?zone=${zone.id}&vehicle=${vehicleId}`;
