import { zoneAt, type Fix } from '@city/domain';
import { useEffect, useState } from 'react';
import { useAddressState } from '../../ui/index.ts';
import { useZonesQuery } from '../zones/index.ts';

/**
 * The zone that an inspector is walking. Their position changes it only as they enter another, so
 * one that they have typed stays. It is kept in the address, since a phone may reload the page.
 */
export function usePatrolZone() {
  const [{ zone = '' }, setAddress] = useAddressState<'zone'>();
  const [zoneId, setZoneId] = useState(zone);
  const [fix, setFix] = useState<Fix>();
  useEffect(() => {
    const watch = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        setFix({ point: { latitude, longitude }, accuracyMetres: accuracy }),
      null,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watch);
  }, []);

  const { data: zones } = useZonesQuery(undefined, { skip: !fix });
  const hereId = fix && zones && zoneAt(zones, fix)?.id;
  const [enteredId, setEnteredId] = useState<string>();
  if (hereId && hereId !== enteredId) {
    setEnteredId(hereId);
    if (enteredId || !zoneId) setZoneId(hereId);
  }

  return { zoneId, hereId, setZoneId, keep: () => setAddress({ zone: zoneId }) };
}
