import { useState } from 'react';
import type { Failure } from '../../api/index.ts';

/** The id of an open payment that stood in this order's way, once it no longer does. */
export function useEarlierPayment(failure: Failure | undefined, orderText: string) {
  const [earlier, setEarlier] = useState<{ id: string; orderText: string }>();
  const id = failure?.code === 'paymentPending' ? failure.params.purchaseId : undefined;
  if (id && (earlier?.id !== id || earlier.orderText !== orderText)) setEarlier({ id, orderText });
  return !id && earlier && earlier.orderText === orderText ? earlier.id : undefined;
}
