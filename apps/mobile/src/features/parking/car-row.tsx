import { useHasPassed } from '@city/client';
import type { ParkingSession } from '@city/contract';
import {
  correctionDeadline,
  defineTexts,
  distanceMetres,
  HEADING_NAMES,
  headingTo,
  isClearlyOutside,
  PRECISE_METRES,
  type Fix,
  type Point,
} from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { api, task } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { defineRecord } from '../../storage/index.ts';
import { IconTile, ListRow, RowGroup, Sheet } from '../../ui/index.ts';
import { Directions } from '../locations/index.ts';
import { useWhereabouts, useZoneQuery } from '../zones/index.ts';

const carTexts = defineTexts({
  en: { find: 'Find my car', here: 'It is here. Only this phone knows the place.' },
  ar: { find: 'أين مركبتي؟', here: 'إنها هنا. لا يعرف مكانها إلا هذا الهاتف.' },
});

/** Nearer than this, a direction would be noise. */
const BESIDE_METRES = 20;

interface Spot {
  vehicleId: string;
  sessionId: string;
  point: Point;
}

/** One for each vehicle, so that the next session replaces it. It is never sent anywhere. */
const recordOf = (vehicleId: string) => defineRecord<Spot>('user', `car/${vehicleId}`);

const { useCarSpotQuery, useKeepCarSpotMutation } = api
  .enhanceEndpoints({ addTagTypes: ['carSpots'] })
  .injectEndpoints({
    endpoints: (build) => ({
      carSpot: build.query({
        ...task(
          async ({ storage }, vehicleId: string) =>
            (await storage.read(recordOf(vehicleId))) ?? null,
        ),
        providesTags: ['carSpots'],
      }),
      keepCarSpot: build.mutation({
        ...task(async ({ storage }, spot: Spot) => {
          await storage.write(recordOf(spot.vehicleId), spot);
          return spot;
        }),
        invalidatesTags: ['carSpots'],
      }),
    }),
  });

/** Where the phone stood as the session began, unless that was too rough a fix, or outside the zone. */
function useCarPoint(session: ParkingSession, fix: Fix | undefined) {
  const { id: sessionId, vehicleId } = session;
  const { currentData: spot, isSuccess } = useCarSpotQuery(vehicleId);
  const [keep] = useKeepCarSpotMutation();
  const kept = spot?.sessionId === sessionId ? spot.point : undefined;
  const isWanted =
    !useHasPassed(correctionDeadline(session)) && session.status === 'active' && isSuccess && !kept;
  const zone = useZoneQuery(
    isWanted && fix ? { params: { id: session.zone.id } } : skipToken,
  ).currentData;
  const point =
    zone &&
    fix &&
    fix.accuracyMetres <= PRECISE_METRES &&
    !isClearlyOutside(zone.polygon, fix) &&
    fix.point;
  useEffect(() => {
    if (point) void keep({ vehicleId, sessionId, point });
  }, [point, keep, vehicleId, sessionId]);
  return kept;
}

export function CarRow({ session }: { session: ParkingSession }) {
  const t = useTexts(carTexts);
  const locale = useLocale();
  const { distance } = useFormat();
  const { fix } = useWhereabouts();
  const car = useCarPoint(session, fix);
  const [isOpen, setIsOpen] = useState(false);
  if (!car) return null;

  const wayFrom = (point: Point) => {
    const metres = distanceMetres(point, car);
    return metres < BESIDE_METRES
      ? t.here
      : `${distance(metres)} · ${HEADING_NAMES[headingTo(point, car)][locale]}`;
  };
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile of={MapPin} />}
          title={t.find}
          detail={fix && wayFrom(fix.point)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={t.find} onClose={() => setIsOpen(false)}>
          <Directions to={car} />
        </Sheet>
      )}
    </>
  );
}
