import type { Localised } from '@city/domain';
import { useHome } from '../dashboard/index.ts';
import { useTestCentresQuery } from './queries.ts';

interface NextTest {
  /** Of the booking. A slot that is only free has none. */
  id?: string;
  slot: string;
  centre: { name: Localised };
}

/** A vehicle's coming test, or else the earliest that it could have. */
export function useNextTest(vehicleId: string | undefined): NextTest | undefined {
  const booking = useHome()?.comingTests.find((test) => test.vehicleId === vehicleId);
  const { data: centres = [] } = useTestCentresQuery(undefined, {
    skip: !vehicleId || Boolean(booking),
  });
  const free = centres.flatMap((centre) =>
    centre.earliestSlot ? { centre, slot: centre.earliestSlot } : [],
  );
  return booking ?? free.sort((a, b) => Date.parse(a.slot) - Date.parse(b.slot))[0];
}
