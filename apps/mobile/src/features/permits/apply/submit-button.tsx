import { scopeKey } from '@city/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { asFailure, FailureNotice, type Failure } from '../../../api/index.ts';
import { commonTexts, useTexts } from '../../../i18n/index.ts';
import { Button, Notice, useIfStillHere } from '../../../ui/index.ts';
import { PayButton, useCheckout } from '../../payments/index.ts';
import { applyTexts } from './apply-texts.ts';
import { permitLink } from '../links.ts';
import { useSubmitPermitMutation } from '../queries.ts';
import type { Application } from './use-application.ts';

interface Props {
  application: Application;
  onPriceChange: () => unknown;
}

/** Submits what the server has saved: by paying its fee, or directly when it has none. */
export function SubmitButton({
  application: { id, offer, scope, missing, needless, autosave, vehicleChoice },
  onPriceChange,
}: Props) {
  const t = useTexts(applyTexts);
  const ifStillHere = useIfStillHere();
  const [submit, { error, isLoading }] = useSubmitPermitMutation();
  const [wasPressed, setWasPressed] = useState(false);
  // A draft that is being paid for cannot be saved, and the pay button leads back to that payment.
  const isBeingPaid = autosave.failure?.code === 'paymentPending';
  const isPayable = isBeingPaid || (!missing && autosave.isSaved && offer?.feeFils !== 0);
  const shown = scope && scopeKey(scope);
  const checkout = useCheckout(isPayable ? { product: 'permit', permitId: id, shown } : undefined);

  // Another phone has saved over the draft, so what this one shows is saved again.
  const isOvertaken = [checkout.failure, error].some(
    (each) => each && asFailure(each).code === 'permitDraftChanged',
  );
  const saveAgain = useEffectEvent(autosave.retry);
  useEffect(() => {
    if (isOvertaken) saveAgain();
  }, [isOvertaken]);

  if (checkout.failure?.code === 'paymentPending') return <PayButton checkout={checkout} />;
  if (autosave.failure) return <NotSaved failure={autosave.failure} onRetry={autosave.retry} />;
  if (isPayable && checkout.quote?.amountFils !== 0) return <PayButton checkout={checkout} />;

  if (needless) return <FailureNotice error={{ code: needless }} />;

  const press = async () => {
    if (missing) return setWasPressed(true);
    const result = await submit({ params: { id }, query: { shown } });
    if (result.data) ifStillHere(() => router.replace(permitLink(id)));
    else if (asFailure(result.error).code === 'priceChanged') onPriceChange();
  };
  return (
    <>
      {missing && wasPressed ? (
        <Notice tone="bad" text={t.missing[missing]} />
      ) : (
        <FailureNotice error={error} />
      )}
      <Button
        label={t.submit}
        isBusy={isLoading || vehicleChoice.query.isLoading || (!missing && !autosave.isSaved)}
        onPress={press}
      />
    </>
  );
}

function NotSaved({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  const { tryAgain } = useTexts(commonTexts);
  return (
    <>
      <FailureNotice error={failure} />
      <Button label={tryAgain} onPress={onRetry} />
    </>
  );
}
