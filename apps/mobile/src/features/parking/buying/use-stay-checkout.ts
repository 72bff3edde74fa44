import type { Order } from '@city/contract';
import { useState } from 'react';
import { useCheckout } from '../../payments/index.ts';
import { useFreshPrices } from '../../zones/index.ts';

/** A checkout whose quotes bring every other price in the app up to date. */
export function useStayCheckout(order: Order | undefined) {
  const checkout = useCheckout(order);
  const { quote, failure } = checkout;
  const item = quote && 'stretches' in quote.item ? quote.item : undefined;
  const rates = [...new Set(item?.stretches.map(({ rateFilsPerHour }) => rateFilsPerHour))];
  const basis = item ? [item.zone, item.tariffVersionId, rates] : failure?.code === 'stayTooLong';

  // Kept between quotes, so that a tap on the stepper alone asks nothing.
  const [lastBasis, setLastBasis] = useState<string>();
  if (basis && JSON.stringify(basis) !== lastBasis) setLastBasis(JSON.stringify(basis));
  useFreshPrices(lastBasis);
  return checkout;
}
