import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useLinkParam } from '../../ui/index.ts';
import { useVehiclesQuery } from './queries.ts';

/**
 * The vehicle that a form is about: one added from the form, else the chosen one. The default
 * serves only where none was named. If the named one is gone, or is null, the user must say which.
 */
function useChoice(chosenId: string | null | undefined, setChosenId: (id: string) => void) {
  const query = useVehiclesQuery();
  const vehicles = query.data ?? [];
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();

  const addedId = vehicles.find(({ id }) => idsBeforeAdding?.includes(id) === false)?.id;
  const wantedId = addedId ?? chosenId;
  useEffect(() => {
    if (addedId) setChosenId(addedId);
  }, [addedId, setChosenId]);

  return {
    query,
    vehicle: wantedId === undefined ? vehicles[0] : vehicles.find(({ id }) => id === wantedId),
    choose: (id: string) => {
      setIdsBeforeAdding(undefined);
      setChosenId(id);
    },
    addAnother: () => {
      setIdsBeforeAdding(vehicles.map(({ id }) => id));
      router.navigate(linkTo('/vehicles/add'));
    },
  };
}

export const useVehicleChoice = (initialId?: string | null) => useChoice(...useState(initialId));

export function useLinkedVehicleChoice(usualId?: string) {
  const [linkedId, setLinkedId] = useLinkParam('vehicle');
  return useChoice(linkedId ?? usualId, setLinkedId);
}

export type VehicleChoice = ReturnType<typeof useChoice>;
