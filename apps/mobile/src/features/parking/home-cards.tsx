import type { Dashboard } from '@city/contract';
import { isConcession, isSamePlate } from '@city/domain';
import type { HomeCards } from '../dashboard/index.ts';
import { NoVehicles } from '../vehicles/index.ts';
import { OutageCard } from './outage-card.tsx';
import { ParkPrompt } from './park-prompt.tsx';
import { SessionCard } from './session-card.tsx';

/** Someone whose every vehicle parks free in every zone is not prompted to pay. */
const neverPays = ({ vehicles, permits }: Dashboard) =>
  vehicles.every((vehicle) =>
    permits.some(
      ({ type, status, plate }) =>
        status === 'active' && isConcession(type) && plate && isSamePlate(plate, vehicle.plate),
    ),
  );

export const parkingCards: HomeCards = (home, { persona }) => {
  const { activeSessions, openPurchases, outageCovers, vehicles } = home;
  const isPaying = openPurchases.some(
    ({ stage, item }) =>
      stage === 'waiting' && ['parking', 'meteredParking'].includes(item.product),
  );
  const prompt =
    vehicles.length > 0
      ? !neverPays(home) && <ParkPrompt vehicles={vehicles} />
      : persona !== 'rider' && <NoVehicles />;
  const sessions = [
    ...activeSessions.map((session) => <SessionCard key={session.id} session={session} />),
    ...outageCovers.map((cover) => (
      <OutageCard
        key={cover.id}
        cover={cover}
        session={activeSessions.find(
          ({ vehicleId, zone }) => vehicleId === cover.vehicleId && zone.id === cover.zone.id,
        )}
      />
    )),
  ];

  return [
    { key: 'sessions', place: 'running', content: sessions },
    { key: 'park', place: 'driver', content: sessions.length === 0 && !isPaying && prompt },
  ];
};
