import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Failure } from '../../api/index.ts';

/**
 * The id of an open payment that stood in this order's way, once nothing does. It is forgotten when
 * the user leaves the form, since they may pay again elsewhere, and when anything else is in the way.
 */
export function useEarlierPayment(failure: Failure | undefined, orderText: string) {
  const isFocused = useIsFocused();
  const [earlier, setEarlier] = useState<{ id: string; orderText: string }>();
  const openId = failure?.code === 'paymentPending' ? failure.params.purchaseId : undefined;
  const keptId = !failure && earlier?.orderText === orderText ? earlier?.id : undefined;
  const id = isFocused ? (openId ?? keptId) : undefined;
  if (id !== earlier?.id) setEarlier(id ? { id, orderText } : undefined);
  return failure ? undefined : id;
}
