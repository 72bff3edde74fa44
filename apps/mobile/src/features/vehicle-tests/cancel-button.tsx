import type { TestBooking } from '@city/contract';
import { canCancelBooking } from '@city/domain';
import { useState } from 'react';
import { ConfirmRequestSheet, FailureNotice, useByServerClock } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { useCancelBookingMutation } from './queries.ts';
import { texts } from './texts.ts';

export function CancelButton({ booking }: { booking: TestBooking }) {
  const { id, amountFils } = booking;
  const t = useTexts(texts);
  const { money } = useFormat();
  const [send, request] = useCancelBookingMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = () => send({ params: { id } });
  const isInTime = useByServerClock((now) => canCancelBooking(booking, now));
  // When it is too late no refund is promised, and the server's refusal states the rule.
  const begin = () => (isInTime ? setIsConfirming(true) : cancel());
  return (
    <>
      {!isConfirming && <FailureNotice error={request.error} />}
      <Button kind="quietDanger" label={t.cancel} isBusy={request.isLoading} onPress={begin} />
      {isConfirming && (
        <ConfirmRequestSheet
          title={t.cancelQuestion}
          consequence={t.cancelConsequence(money(amountFils))}
          confirm={{ label: t.cancelNow, onPress: cancel }}
          keepLabel={t.keep}
          request={request}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
