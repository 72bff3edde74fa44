import type { Delivery } from '@city/contract';
import { useEffect, useState } from 'react';
import { useAppDispatch, type Thunk } from '../../api/index.ts';
import { defineRecord } from '../../storage/index.ts';

const chosenDelivery = defineRecord<Delivery>('user', 'licence-delivery');

const readChoice: Thunk<Delivery> = async (_dispatch, _getState, { storage }) =>
  (await storage.read(chosenDelivery).catch(() => undefined)) ?? { method: 'digital' };

/** Storage that is full costs only the copy. */
const keepChoice =
  (delivery: Delivery): Thunk =>
  (_dispatch, _getState, { storage }) =>
    storage.write(chosenDelivery, delivery).catch(() => {});

/** Kept on the device and not in the link, since a courier's address is personal. */
export function useDelivery() {
  const dispatch = useAppDispatch();
  const [delivery, setDelivery] = useState<Delivery>();
  useEffect(() => void dispatch(readChoice).then(setDelivery), [dispatch]);

  const choose = (chosen: Delivery) => {
    setDelivery(chosen);
    void dispatch(keepChoice(chosen));
  };
  return [delivery, choose] as const;
}
