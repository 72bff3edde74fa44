import { LONGEST_STAY_MINUTES, minutesLeftToBuy } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { asFailure, FailureNotice, Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { RowGroup, Screen } from '../../ui/index.ts';
import { PayButton, PaymentMethod, useCheckout } from '../payments/index.ts';
import { useVehicleChoice, VehicleChoiceRow } from '../vehicles/index.ts';
import { useZoneQuery, ZoneChoiceRow } from '../zones/index.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { sessionLink } from './links.ts';
import { texts } from './texts.ts';

const USUAL_MINUTES = 60;

export function StartParkingScreen() {
  const t = useTexts(texts);
  const params = useLocalSearchParams<{ zone?: string; vehicle?: string }>();
  const zoneQuery = useZoneQuery(params.zone ? { params: { id: params.zone } } : skipToken);
  const vehicleChoice = useVehicleChoice(params.vehicle);
  const [wantedMinutes, setWantedMinutes] = useState(USUAL_MINUTES);

  const zone = zoneQuery.currentData;
  const { vehicle } = vehicleChoice;
  const maxMinutes = minutesLeftToBuy(zone?.maxMinutes ?? LONGEST_STAY_MINUTES, 0);
  const durationMinutes = Math.min(wantedMinutes, maxMinutes);
  const checkout = useCheckout(
    zone &&
      vehicle && { product: 'parking', zoneId: zone.id, vehicleId: vehicle.id, durationMinutes },
  );

  const { failure } = checkout;
  const runningId = failure?.code === 'vehicleAlreadyParked' ? failure.params.sessionId : undefined;
  const wayOn = runningId
    ? { label: t.seeSession, onPress: () => router.navigate(sessionLink(runningId)) }
    : undefined;
  const isUnknownZone =
    zoneQuery.isError &&
    ['zoneNotFound', 'invalidRequest'].includes(asFailure(zoneQuery.error).code);
  const zoneRow = <ZoneChoiceRow zone={zone} onChoose={(id) => router.setParams({ zone: id })} />;

  return (
    <Screen title={t.start} footer={<PayButton checkout={checkout} wayOn={wayOn} />}>
      {isUnknownZone && <FailureNotice error={zoneQuery.error} />}
      <RowGroup>
        {params.zone && !zone && !isUnknownZone ? (
          <Loaded query={zoneQuery}>{() => zoneRow}</Loaded>
        ) : (
          zoneRow
        )}
        <VehicleChoiceRow choice={vehicleChoice} />
      </RowGroup>
      <DurationPicker
        minutes={durationMinutes}
        maxMinutes={maxMinutes}
        onChange={setWantedMinutes}
      />
      <PaymentMethod />
      {checkout.quote && <FeeCard quote={checkout.quote} />}
    </Screen>
  );
}
