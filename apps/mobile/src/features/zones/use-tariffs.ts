import type { Tariff } from '@city/domain';
import { useMemo } from 'react';
import { useTariffExceptionsQuery, useZonesQuery } from './queries.ts';

/** Both are read at each start, and the exceptions again at each return to the app. */
const AS_READ = { refetchOnMountOrArgChange: false };

/** Gives a zone's tariff with its holidays, or undefined until both are known. */
export function useTariffs(): (zoneId: string) => Tariff | undefined {
  const { data: zones } = useZonesQuery(undefined, { ...AS_READ, refetchOnFocus: false });
  const { data: exceptions } = useTariffExceptionsQuery(undefined, AS_READ);

  return useMemo(() => {
    const zonesById = new Map(zones?.map((zone) => [zone.id, zone]));
    return (zoneId) => {
      const zone = zonesById.get(zoneId);
      const own = exceptions?.filter(({ zoneIds }) => zoneIds?.includes(zoneId) ?? true);
      return zone && own && { ...zone, exceptions: own };
    };
  }, [zones, exceptions]);
}

/** Read at each start, to be there with no signal even if the map was never opened. */
export function useZonesAhead(): void {
  useZonesQuery(undefined, { refetchOnFocus: false });
  useTariffExceptionsQuery();
}
