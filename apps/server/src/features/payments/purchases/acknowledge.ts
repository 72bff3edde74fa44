import type { PaymentsContext } from '../context.ts';
import { withLock } from '../transaction.ts';

export function acknowledge(
  context: PaymentsContext,
  userId: string,
  id: string,
  { isFailureOnly = false },
): Promise<void> {
  return withLock(context, { id, user_id: userId }, ({ transaction, update }) =>
    update({
      is_failure_unseen: false,
      ...(!isFailureOnly && { is_refund_acknowledged: transaction.refund_reason !== null }),
    }),
  );
}
