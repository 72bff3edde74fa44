import { useParts } from '@city/client';
import { linkTo } from '@city/domain';
import { router, useIsFocused, usePathname } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { FailureNotice, isTransient, useIsOffline } from '../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { AttemptNotice, EarlierPaymentNotice } from './attempt-messages.tsx';
import { GuardedButton } from './guarded-button.tsx';
import { NothingToPayNotice } from './nothing-to-pay.tsx';
import type { PaymentParts } from './parts.ts';
import { texts } from './texts.ts';
import { useShownAttempt } from './use-attempt.ts';
import type { Checkout } from './use-checkout.ts';

interface Props {
  checkout: Checkout;
  /** Takes the button's place when the order is refused and the feature knows a way on. */
  wayOn?: { label: string; onPress: () => unknown };
  isRetry?: boolean;
}

/** A screen's main action when that costs money. It never follows an earlier Pay without telling its outcome. */
export function PayButton(props: Props) {
  const t = useTexts(texts);
  const pathname = usePathname();
  const { isBusy, isPaying, earlierId } = props.checkout;
  const attempt = useShownAttempt(
    ({ purchase }) =>
      !isPaying && pathname !== (purchase && linkTo('/payments/:id', { id: purchase.id })),
  );
  const isAfterEarlier = earlierId !== undefined && !attempt && !isPaying && !isBusy;

  return (
    <>
      {attempt && <AttemptNotice attempt={attempt} />}
      {isAfterEarlier && <EarlierPaymentNotice id={earlierId} />}
      {isPaying || (attempt && attempt.step !== 'answered') ? (
        <Button label={t.checking} onPress={props.checkout.pay} isBusy />
      ) : (
        <Offer {...props} isAfterOutcome={Boolean(attempt?.purchase)} />
      )}
    </>
  );
}

/** The price, or the reason why it cannot be paid. */
function Offer({
  checkout: { quote, failure, isBusy, pay, priceAgain },
  wayOn,
  isRetry,
  isAfterOutcome,
}: Props & { isAfterOutcome: boolean }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const { money } = useFormat();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  const { products } = useParts<PaymentParts>();

  function otherAction() {
    if (failure?.code === 'paymentPending') {
      return {
        label: t.seeOpenPayment,
        onPress: () => router.navigate(linkTo('/payments/:id', { id: failure.params.purchaseId })),
      };
    }
    if (failure && isTransient(failure)) return { label: common.tryAgain, onPress: priceAgain };
    return wayOn;
  }

  if (isOffline) {
    return (
      <>
        <Notice tone="warning" icon={WifiOff} text={t.needsConnection} />
        <Button label={t.pay} onPress={pay} isDisabled />
      </>
    );
  }
  if (quote?.nothingToPay) return <NothingToPayNotice {...quote.nothingToPay} />;

  const instead = quote ? undefined : otherAction();
  const paying = isRetry ? t.payAgain : t.payAmount;
  const label = quote
    ? (products[quote.item.product].isChargedLater ? t.holdAmount : paying)(money(quote.amountFils))
    : t.pay;
  return (
    <>
      {/* Beneath "Paid", a refusal to buy it again would read as the outcome. */}
      {!(isAfterOutcome && instead && instead === wayOn) && <FailureNotice error={failure} />}
      {instead ? (
        <Button {...instead} isBusy={isBusy} />
      ) : (
        <GuardedButton
          // Coming back to the screen guards it anew.
          key={String(isFocused)}
          label={label}
          onPress={pay}
          isBusy={isBusy}
          isDisabled={!quote && !isBusy}
        />
      )}
    </>
  );
}
