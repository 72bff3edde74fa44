import { plateKey, unmetConditions } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useNow } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { RowGroup, Screen } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { useHome } from '../dashboard/index.ts';
import { PayButton, PaymentMethod, RefusedNotice, useCheckout } from '../payments/index.ts';
import { NeedsEmiratesId } from '../profile/index.ts';
import { DeliveryChoice } from '../renewals/form-parts.ts';
import { Terms, useDelivery } from '../renewals/index.ts';
import { useLinkedVehicleChoice, VehicleChoiceRow } from '../vehicles/index.ts';
import { isDue, renewalTask, UnlistedAlert } from './entrances.tsx';
import { useRegistrationQuery } from './queries.ts';
import { texts } from './texts.ts';

const { Steps, NextStep } = renewalTask;

export function RegistrationScreen() {
  const t = useTexts(texts);
  if (useProfile().nationalId !== null) return <RenewalForm />;
  return (
    <Screen title={t.renewal}>
      <NeedsEmiratesId />
    </Screen>
  );
}

/** The checklist until it is complete, and then the checkout. */
function RenewalForm() {
  const common = useTexts(commonTexts);
  const now = useNow();
  const home = useHome();
  const choice = useLinkedVehicleChoice(home?.vehicles.find((each) => isDue(each, now))?.id);
  const { vehicle } = choice;
  const query = useRegistrationQuery(vehicle ? { params: { id: vehicle.id } } : skipToken);
  const [delivery, chooseDelivery] = useDelivery('Registration');

  const { registration, openRenewalId } = query.currentData ?? {};
  const isComplete =
    registration?.renewal.state === 'open' && unmetConditions(registration.renewal).length === 0;
  const canRenew = vehicle && delivery && isComplete && !openRenewalId;
  const checkout = useCheckout(
    canRenew ? { product: 'registrationRenewal', vehicleId: vehicle.id, delivery } : undefined,
  );
  const { refusedOrder } = checkout;
  const wasRefused =
    refusedOrder?.product === 'registrationRenewal' && refusedOrder.vehicleId === vehicle?.id;
  const wayOn = checkout.failure && {
    label: common.tryAgain,
    onPress: () => Promise.all([query.refetch(), checkout.priceAgain()]),
  };

  return (
    <Screen
      title={useTexts(texts).renewal}
      onRefresh={vehicle && query.refetch}
      footer={
        vehicle && (
          <>
            {wasRefused && <RefusedNotice />}
            {canRenew ? (
              <PayButton checkout={checkout} wayOn={wayOn} />
            ) : (
              <NextStep vehicle={vehicle} />
            )}
          </>
        )
      }
    >
      {home?.unlistedDueVehicles.map((due) => (
        <UnlistedAlert key={plateKey(due.plate)} vehicle={due} onAdded={choice.choose} />
      ))}
      <RowGroup>
        <VehicleChoiceRow choice={choice} />
      </RowGroup>
      {vehicle && !canRenew && <Steps vehicle={vehicle} />}
      {canRenew && (
        <>
          <DeliveryChoice card="Registration" delivery={delivery} onChange={chooseDelivery} />
          <Terms quote={checkout.quote} />
          <PaymentMethod />
        </>
      )}
    </Screen>
  );
}
