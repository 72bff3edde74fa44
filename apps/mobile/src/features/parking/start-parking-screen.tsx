import { fitDuration, LONGEST_STAY_MINUTES, minutesLeftToBuy, normaliseDigits } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { asFailure, FailureNotice, Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { RowGroup, Screen } from '../../ui/index.ts';
import { PayButton, PaymentMethod, useCheckout } from '../payments/deferred.ts';
import { VehicleChoiceRow } from '../vehicles/deferred.ts';
import { useVehicleChoice } from '../vehicles/index.ts';
import { PositionWarning, ZoneChoiceRow } from '../zones/deferred.ts';
import { useWhereabouts, useZoneQuery } from '../zones/index.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { sessionLink } from './links.ts';
import { texts } from './texts.ts';
import { useHabits } from './use-habits.ts';

const chooseZone = (id: string) => router.setParams({ zone: id });

export function StartParkingScreen() {
  const t = useTexts(texts);
  const params = useLocalSearchParams<{ zone?: string; vehicle?: string; minutes?: string }>();
  const zoneQuery = useZoneQuery(params.zone ? { params: { id: params.zone } } : skipToken);
  const vehicleChoice = useVehicleChoice(params.vehicle);
  const habits = useHabits();
  const whereabouts = useWhereabouts();
  const [chosenMinutes, setChosenMinutes] = useState<number>();
  const linkedMinutes = Number(normaliseDigits(String(params.minutes)));

  const zone = zoneQuery.currentData;
  const { vehicle } = vehicleChoice;
  const maxMinutes = minutesLeftToBuy(zone?.maxMinutes ?? LONGEST_STAY_MINUTES, 0);
  const durationMinutes = fitDuration(
    chosenMinutes ?? (linkedMinutes || habits.usualMinutes),
    maxMinutes,
  );
  const checkout = useCheckout(
    zone && vehicle && !habits.isLoading
      ? { product: 'parking', zoneId: zone.id, vehicleId: vehicle.id, durationMinutes }
      : undefined,
  );

  function wayOn() {
    const { failure } = checkout;
    if (vehicleChoice.query.data?.length === 0)
      return { label: t.addVehicleFirst, onPress: vehicleChoice.addAnother };
    if (failure?.code !== 'vehicleAlreadyParked') return undefined;
    const link = sessionLink(failure.params.sessionId);
    return { label: t.seeSession, onPress: () => router.navigate(link) };
  }

  const isUnknownZone =
    zoneQuery.isError &&
    ['zoneNotFound', 'invalidRequest'].includes(asFailure(zoneQuery.error).code);
  const zoneRow = (
    <ZoneChoiceRow
      zone={zone}
      zoneHere={whereabouts.zoneHere}
      recentZones={habits.recentZones}
      onChoose={chooseZone}
    />
  );

  return (
    <Screen
      title={t.start}
      footer={
        <>
          <PositionWarning {...whereabouts} zone={zone} onChoose={chooseZone} />
          <PayButton checkout={checkout} wayOn={wayOn()} />
        </>
      }
    >
      {isUnknownZone && <FailureNotice error={zoneQuery.error} />}
      <RowGroup>
        {params.zone && !zone && !isUnknownZone ? (
          <Loaded query={zoneQuery} asRow>
            {() => zoneRow}
          </Loaded>
        ) : (
          zoneRow
        )}
        <VehicleChoiceRow choice={vehicleChoice} />
      </RowGroup>
      <DurationPicker
        minutes={durationMinutes}
        maxMinutes={maxMinutes}
        onChange={setChosenMinutes}
      />
      {!checkout.quote?.nothingToPay && <PaymentMethod />}
      {checkout.quote && <FeeCard quote={checkout.quote} />}
    </Screen>
  );
}
