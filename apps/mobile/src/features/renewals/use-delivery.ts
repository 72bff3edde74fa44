import type { Delivery } from '@city/contract';
import type { RenewedCard } from '@city/domain';
import { useStored } from '../../api/index.ts';
import { defineRecord } from '../../storage/index.ts';

const DIGITAL: Delivery = { method: 'digital' };

/** Kept on the device and not in the link, since a courier's address is personal. */
export function useDelivery(card: RenewedCard) {
  const [stored, store] = useStored(
    defineRecord<Delivery>('user', `${card.toLowerCase()}-delivery`),
  );
  return [stored && (stored.value ?? DIGITAL), store] as const;
}
