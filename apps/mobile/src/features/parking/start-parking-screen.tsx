import { fitDuration, LONGEST_STAY_MINUTES, minutesLeftToBuy, normaliseDigits } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router } from 'expo-router';
import { asFailure, FailureNotice, Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { RowGroup, Screen, Skeleton, useLinkParam } from '../../ui/index.ts';
import { PayButton, PaymentMethod } from '../payments/index.ts';
import { useLinkedVehicleChoice, VehicleChoiceRow } from '../vehicles/index.ts';
import { PositionWarning, useWhereabouts, useZoneQuery, ZoneChoiceRow } from '../zones/index.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { sessionLink } from './links.ts';
import { texts } from './texts.ts';
import { useHabits } from './use-habits.ts';
import { useStayCheckout } from './use-stay-checkout.ts';

export function StartParkingScreen() {
  const t = useTexts(texts);
  const [zoneId, chooseZone] = useLinkParam('zone');
  const [minutes = '', chooseMinutes] = useLinkParam('minutes');
  const zoneQuery = useZoneQuery(zoneId ? { params: { id: zoneId } } : skipToken);
  const habits = useHabits();
  const vehicleChoice = useLinkedVehicleChoice(habits.lastVehicleId);
  const whereabouts = useWhereabouts();

  const zone = zoneQuery.currentData;
  const { vehicle } = vehicleChoice;
  const maxMinutes = minutesLeftToBuy(zone?.maxMinutes ?? LONGEST_STAY_MINUTES, 0);
  const durationMinutes = fitDuration(
    Number(normaliseDigits(minutes)) || habits.usualMinutes,
    maxMinutes,
  );
  const checkout = useStayCheckout(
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
        {zoneId && !zone && !isUnknownZone ? (
          <Loaded query={zoneQuery} asRow>
            {() => zoneRow}
          </Loaded>
        ) : (
          zoneRow
        )}
        {habits.isLoading ? <Skeleton asRow /> : <VehicleChoiceRow choice={vehicleChoice} />}
      </RowGroup>
      <DurationPicker minutes={durationMinutes} maxMinutes={maxMinutes} onChange={chooseMinutes} />
      {!checkout.quote?.nothingToPay && <PaymentMethod />}
      {checkout.quote && <FeeCard quote={checkout.quote} />}
    </Screen>
  );
}
