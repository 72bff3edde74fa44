import { router } from 'expo-router';
import { useState } from 'react';
import { asFailure, FailureNotice, type Failure } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { PayButton, useCheckout } from '../payments/index.ts';
import { applyTexts } from './apply-texts.ts';
import { permitLink } from './links.ts';
import { useSubmitPermitMutation } from './queries.ts';
import type { Application } from './use-application.ts';

interface Props {
  application: Application;
  onPriceChange: () => unknown;
}

/** Submits what the server has saved: by paying its fee, or directly when it has none. */
export function SubmitButton({
  application: { id, offer, missing, autosave },
  onPriceChange,
}: Props) {
  const t = useTexts(applyTexts);
  const [submit, { error, isLoading }] = useSubmitPermitMutation();
  const [wasPressed, setWasPressed] = useState(false);
  // A draft that is being paid for cannot be saved, and the pay button leads back to that payment.
  const isBeingPaid = autosave.failure?.code === 'paymentPending';
  const isPayable = isBeingPaid || (!missing && autosave.isSaved && offer?.feeFils !== 0);
  const checkout = useCheckout(isPayable ? { product: 'permit', permitId: id } : undefined);

  if (checkout.failure?.code === 'paymentPending') return <PayButton checkout={checkout} />;
  if (autosave.failure) return <NotSaved failure={autosave.failure} onRetry={autosave.retry} />;
  if (isPayable && checkout.quote?.amountFils !== 0) return <PayButton checkout={checkout} />;

  const press = async () => {
    if (missing) return setWasPressed(true);
    const result = await submit({ params: { id } });
    if (result.data) router.replace(permitLink(id));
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
        isBusy={isLoading || (!missing && !autosave.isSaved)}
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
