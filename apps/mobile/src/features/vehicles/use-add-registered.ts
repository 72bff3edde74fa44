import { isSamePlate, type Plate } from '@city/domain';
import { useIfStillHere } from '../../ui/index.ts';
import { useAddVehicleMutation } from './queries.ts';

/** Puts a vehicle from the registry on the user's list in one tap. A second tap adds nothing. */
export function useAddRegistered(onAdded: (id: string) => void) {
  const ifStillHere = useIfStillHere();
  const [send, { data: added, error, isLoading, originalArgs }] = useAddVehicleMutation();
  const add = async (plate: Plate) => {
    if (isLoading) return;
    const isListed = added && isSamePlate(added.plate, plate);
    const vehicle = isListed ? added : (await send({ body: { plate } })).data;
    if (vehicle) ifStillHere(() => onAdded(vehicle.id));
  };
  const sent = isLoading ? originalArgs?.body.plate : undefined;
  const isAdding = (plate: Plate) => sent !== undefined && isSamePlate(sent, plate);
  return { add, isAdding, error };
}
