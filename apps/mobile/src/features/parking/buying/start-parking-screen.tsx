import { asFailure } from '@city/client';
import { keysOf, LONGEST_STAY_MINUTES } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { FailureNotice, Loaded } from '../../../api/index.ts';
import { useTexts } from '../../../i18n/index.ts';
import { Chips, RowGroup, Screen, Skeleton, useLinkParam } from '../../../ui/index.ts';
import { PayButton, PaymentMethod } from '../../payments/index.ts';
import { useLinkedVehicleChoice, VehicleChoiceRow } from '../../vehicles/index.ts';
import { PositionWarning, useWhereabouts, useZoneQuery, ZoneChoiceRow } from '../../zones/index.ts';
import { HoldCard } from '../metered/hold-card.tsx';
import { meterTexts } from '../metered/texts.ts';
import { texts } from '../texts.ts';
import { useHabits } from '../use-habits.ts';
import { DurationPicker } from './duration-picker.tsx';
import { FeeCard } from './fee-card.tsx';
import { useDurationChoice } from './use-duration-choice.ts';
import { useRunningSession } from './use-running-session.tsx';
import { useStayCheckout } from './use-stay-checkout.ts';

export function StartParkingScreen() {
  const t = useTexts(texts);
  const meterWords = useTexts(meterTexts);
  const [zoneId, chooseZone] = useLinkParam('zone');

  const zoneQuery = useZoneQuery(zoneId ? { params: { id: zoneId } } : skipToken);
  const habits = useHabits();
  const vehicleChoice = useLinkedVehicleChoice(habits.lastVehicleId);
  const whereabouts = useWhereabouts();

  const isUnknownZone =
    zoneQuery.isError &&
    ['zoneNotFound', 'invalidRequest'].includes(asFailure(zoneQuery.error).code);
  const zone = isUnknownZone ? undefined : zoneQuery.currentData;
  const { vehicle } = vehicleChoice;
  const duration = useDurationChoice(zone?.maxMinutes ?? LONGEST_STAY_MINUTES, habits.usualMinutes);
  const checkout = useStayCheckout(
    zone && vehicle && !habits.isLoading
      ? {
          product: duration.isMetered ? 'meteredParking' : 'parking',
          zoneId: zone.id,
          vehicleId: vehicle.id,
          durationMinutes: duration.minutes,
        }
      : undefined,
  );
  const { quote } = checkout;
  const running = useRunningSession(vehicle?.id, zone?.id);

  function wayOn() {
    const { failure } = checkout;
    if (vehicleChoice.query.data?.length === 0)
      return { label: t.addVehicleFirst, onPress: vehicleChoice.addAnother };
    if (failure?.code !== 'vehicleAlreadyParked') return undefined;
    return running.wayPast(failure.params.sessionId);
  }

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
      <DurationPicker
        minutes={duration.minutes}
        maxMinutes={duration.maxMinutes}
        isLimit={duration.isMetered}
        onChange={duration.choose}
      >
        {(duration.offersMeter || duration.isMetered) && (
          <Chips
            label={meterWords.way}
            options={keysOf(meterWords.ways)}
            nameOf={(way) => meterWords.ways[way]}
            value={duration.isMetered ? 'metered' : 'fixed'}
            onChange={(way) => duration.chooseMeter(way === 'metered')}
          />
        )}
      </DurationPicker>
      {quote?.item.product === 'meteredParking' && !quote.nothingToPay && (
        <HoldCard heldFils={quote.amountFils} feesFils={quote.item.feesFils} />
      )}
      {!quote?.nothingToPay && <PaymentMethod />}
      {quote?.item.product === 'parking' && <FeeCard quote={quote} />}
      {running.sheet}
    </Screen>
  );
}
