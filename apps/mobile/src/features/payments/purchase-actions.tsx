import type { Purchase } from '@city/contract';
import { isFulfilled } from '@city/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, goBack, Notice, useIfStillHere } from '../../ui/index.ts';
import { useProductView } from './parts.ts';
import { PayButton } from './pay-button.tsx';
import { isBatch, lineTexts } from './purchase-lines.tsx';
import { useAcknowledgeMutation, useCancelPurchaseMutation } from './queries.ts';
import { texts } from './texts.ts';
import { useCardChoice } from './use-card-choice.ts';
import { useCheckout } from './use-checkout.ts';

interface Props {
  purchase: Purchase;
}

export const canBeRetried = ({ stage }: Purchase) => stage === 'failed' || stage === 'cancelling';

export function PurchaseActions(props: Props) {
  const { stage } = props.purchase;
  const { done } = useTexts(lineTexts);
  if (isFulfilled(stage))
    return isBatch(props.purchase) ? <Button label={done} onPress={goBack} /> : null;
  if (stage === 'waiting') return <ResumeOrCancel {...props} />;
  return canBeRetried(props.purchase) ? <Retry {...props} /> : <Acknowledge {...props} />;
}

function ResumeOrCancel({ purchase: { id, payUrl } }: Props) {
  const t = useTexts(texts);
  const { externalPages } = useDevice();
  const [cancel, { error, isLoading }] = useCancelPurchaseMutation();
  const [isBlocked, setIsBlocked] = useState(false);
  const resume = (url: string) => {
    setIsBlocked(false);
    externalPages
      .reserve()
      .show(url)
      .catch(() => setIsBlocked(true));
  };
  return (
    <>
      <FailureNotice error={error} />
      {isBlocked && <Notice tone="warning" text={t.blocked} />}
      {payUrl !== null && <Button label={t.resume} onPress={() => resume(payUrl)} />}
      <Button
        kind="quietDanger"
        label={t.cancel}
        isBusy={isLoading}
        onPress={() => cancel({ params: { id } })}
      />
    </>
  );
}

function Retry({ purchase: { id, order, item, lines } }: Props) {
  const t = useTexts(texts);
  const [acknowledge] = useAcknowledgeMutation();
  // Home tells of a failure only until it has been seen here.
  useFocusEffect(
    useCallback(
      () => void acknowledge({ params: { id }, query: { isFailureOnly: true } }),
      [acknowledge, id],
    ),
  );
  const { form } = useProductView(item);
  const formLink = useCardChoice().withChoice(form(order));
  return (
    <>
      <PayButton
        checkout={useCheckout(order, ...lines.slice(1).map((line) => line.order))}
        isRetry
      />
      <Button kind="secondary" label={t.changeOrder} onPress={() => router.replace(formLink)} />
    </>
  );
}

function Acknowledge({ purchase: { id } }: Props) {
  const t = useTexts(texts);
  const ifStillHere = useIfStillHere();
  const [acknowledge, { error, isLoading }] = useAcknowledgeMutation();
  const dismiss = async () => {
    if (!(await acknowledge({ params: { id }, query: {} })).error) ifStillHere(goBack);
  };
  return (
    <>
      <FailureNotice error={error} />
      <Button label={t.understood} isBusy={isLoading} onPress={dismiss} />
    </>
  );
}
