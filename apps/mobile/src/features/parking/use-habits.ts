import { useParkingHabitsQuery } from './queries.ts';

const FIRST_STAY_MINUTES = 60;

/** Where, what and for how long the driver tends to park. Without an answer, they count as new. */
export function useHabits() {
  const { data, isLoading } = useParkingHabitsQuery();
  return {
    recentZones: data?.recentZones ?? [],
    usualMinutes: data?.usualMinutes ?? FIRST_STAY_MINUTES,
    lastVehicleId: data?.lastVehicleId ?? undefined,
    isLoading,
  };
}
