import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useLinkParam } from '../../ui/index.ts';
import { useVehiclesQuery } from './queries.ts';

/** The vehicle that a form is about: one added from the form, else the chosen one, else the default. */
function useChoice(chosenId: string | undefined, setChosenId: (id: string) => void) {
  const query = useVehiclesQuery();
  const vehicles = query.data ?? [];
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();

  const addedId = vehicles.find(({ id }) => idsBeforeAdding?.includes(id) === false)?.id;
  useEffect(() => {
    if (addedId) setChosenId(addedId);
  }, [addedId, setChosenId]);

  return {
    query,
    vehicle: vehicles.find(({ id }) => id === (addedId ?? chosenId)) ?? vehicles[0],
    choose: (id: string) => {
      setIdsBeforeAdding(undefined);
      setChosenId(id);
    },
    addAnother: () => {
      setIdsBeforeAdding(vehicles.map(({ id }) => id));
      router.navigate('/vehicles/add');
    },
  };
}

export const useVehicleChoice = (initialId?: string) => useChoice(...useState(initialId));

export const useLinkedVehicleChoice = () => useChoice(...useLinkParam('vehicle'));

export type VehicleChoice = ReturnType<typeof useChoice>;
