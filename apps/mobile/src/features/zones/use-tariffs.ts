import { tariffOf, type Tariff } from '@city/domain';
import { useEffect, useMemo } from 'react';
import { useAppDispatch } from '../../api/index.ts';
import { outdatePrices, useTariffsQuery, useZonesQuery } from './queries.ts';

/** Both are read at each start, and the tariffs again at each return to the app. */
const AS_READ = { refetchOnMountOrArgChange: false };

/** Gives a zone's tariff with its holidays, or undefined until both are known. */
export function useTariffs(): (zoneId: string) => Tariff | undefined {
  const { data: zones } = useZonesQuery(undefined, { ...AS_READ, refetchOnFocus: false });
  const { data: tariffs } = useTariffsQuery(undefined, AS_READ);

  return useMemo(() => {
    const zonesById = new Map(zones?.map((zone) => [zone.id, zone]));
    return (zoneId) => {
      const zone = zonesById.get(zoneId);
      return zone && tariffs && tariffOf(zone, tariffs);
    };
  }, [zones, tariffs]);
}

/** Asks whether any price has changed, each time that there is a new occasion to. */
export function useFreshPrices(occasion: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (occasion) dispatch(outdatePrices());
  }, [occasion, dispatch]);
}

/** Read at each start, to be there with no signal even if the map was never opened. */
export function useZonesAhead(): void {
  useZonesQuery(undefined, { refetchOnFocus: false });
  useTariffsQuery();
}
