import { router } from 'expo-router';
import { useState } from 'react';
import { useVehiclesQuery } from './queries.ts';

/** The vehicle that a form is about: one added from the form, else the chosen one, else the default. */
export function useVehicleChoice(initialId?: string) {
  const query = useVehiclesQuery();
  const vehicles = query.data ?? [];
  const [choice, setChoice] = useState<{ id?: string; idsBeforeAdding?: string[] }>({
    id: initialId,
  });

  const added = vehicles.find(({ id }) => choice.idsBeforeAdding?.includes(id) === false);
  const vehicle = added ?? vehicles.find(({ id }) => id === choice.id) ?? vehicles[0];

  return {
    query,
    vehicle,
    choose: (id: string) => setChoice({ id }),
    addAnother: () => {
      setChoice({ id: vehicle?.id, idsBeforeAdding: vehicles.map(({ id }) => id) });
      router.navigate('/vehicles/add');
    },
  };
}

export type VehicleChoice = ReturnType<typeof useVehicleChoice>;
