import { asFailure, isTransient } from '@city/client';
import type { ParkingSession } from '@city/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { FailureNotice, Loaded } from '../../../api/index.ts';
import { commonTexts, useFormat, useTexts } from '../../../i18n/index.ts';
import { Button, Notice, RowGroup, Screen, useLinkParam } from '../../../ui/index.ts';
import { useHome } from '../../dashboard/index.ts';
import { PayButton, PaymentMethod, PurchaseAlert, useCheckout } from '../../payments/index.ts';
import { useLinkedVehicleChoice, VehicleChoiceRow } from '../../vehicles/index.ts';
import { PositionWarning, useWhereabouts, useZoneQuery, ZoneChoiceRow } from '../../zones/index.ts';
import { parkingLink, sessionLink } from '../links.ts';
import {
  useCorrectionPlanQuery,
  useCorrectSessionMutation,
  useParkingSessionQuery,
} from '../queries.ts';
import { useHabits } from '../use-habits.ts';
import { AlreadyCorrected } from './already-corrected.tsx';
import { PlanCard } from './plan-card.tsx';
import { StartAgain } from './start-again.tsx';
import { correctionTexts } from './texts.ts';
import { useIsCorrectable } from './use-is-correctable.ts';

export function CorrectionScreen() {
  const t = useTexts(correctionTexts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParkingSessionQuery({ params: { id } });
  if (query.currentData) return <CorrectionForm session={query.currentData} />;
  return (
    <Screen title={t.title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function CorrectionForm({ session }: { session: ParkingSession }) {
  const t = useTexts(correctionTexts);
  const common = useTexts(commonTexts);
  const { money } = useFormat();
  const [linkedZoneId, setZoneId] = useLinkParam('zone');
  const zoneId = linkedZoneId ?? session.zone.id;
  const zoneQuery = useZoneQuery({ params: { id: zoneId } });
  const vehicleChoice = useLinkedVehicleChoice(session.vehicleId);
  const whereabouts = useWhereabouts();
  const { recentZones } = useHabits();

  const params = { id: session.id };
  const wanted = { zoneId, vehicleId: vehicleChoice.vehicle?.id ?? session.vehicleId };
  const isWanted = (other?: Partial<typeof wanted>) =>
    other?.zoneId === zoneId && other.vehicleId === wanted.vehicleId;
  const isUnchanged = isWanted({ zoneId: session.zone.id, vehicleId: session.vehicleId });
  const isOnScreen = zoneQuery.currentData && vehicleChoice.vehicle;
  const planning = useCorrectionPlanQuery(
    isOnScreen && !isUnchanged ? { params, query: wanted } : skipToken,
  );
  const isOpen = useIsCorrectable(session) && asFailure(planning.error).code !== 'correctionClosed';
  const plan = isOpen && !planning.isError ? planning.currentData : undefined;
  const isDearer = plan !== undefined && plan.differenceFils > 0;
  const checkout = useCheckout(
    isDearer ? { product: 'parkingCorrection', sessionId: session.id, ...wanted } : undefined,
  );
  // It can have begun on another phone, and it holds even once the five minutes are over.
  const otherPayment = useHome()?.openPurchases.find(
    ({ item, stage }) =>
      stage === 'waiting' &&
      item.product === 'parkingCorrection' &&
      item.formerVehicleId === session.vehicleId,
  );
  const [correct, { error, isLoading, isSuccess, originalArgs }] = useCorrectSessionMutation();
  const [nextLink, setNextLink] = useState<string>();
  const wasTried = isWanted(originalArgs?.body);

  // The reply can be lost, and the session then shows that the correction was made.
  const wasMade = isSuccess || (wasTried && isUnchanged);
  useEffect(() => {
    if (wasMade && nextLink) router.dismissTo(nextLink);
  }, [wasMade, nextLink]);

  const refundFils = Math.abs(plan?.differenceFils ?? 0);
  const formLink = parkingLink(zoneId, wanted.vehicleId);
  const save = () => {
    const mustStartAgain = plan?.durationMinutes === 0 && plan.priceFils > 0;
    setNextLink(mustStartAgain ? formLink : sessionLink(session.id));
    return correct({ params, body: { ...wanted, refundFils } });
  };

  function footer() {
    if (isDearer || checkout.isPaying) return <PayButton checkout={checkout} />;
    if (otherPayment) return <PurchaseAlert purchase={otherPayment} />;
    if (session.correctedAt && isUnchanged && !wasMade)
      return <AlreadyCorrected session={session} />;
    if (!isOpen && !isLoading && !wasMade)
      return <StartAgain session={session} checkout={checkout} formLink={formLink} />;
    const plainLabel = plan?.durationMinutes === 0 ? t.confirmEnd : t.confirm;
    return (
      <>
        <FailureNotice error={(wasTried && error) || planning.error} />
        {planning.isError && isTransient(asFailure(planning.error)) ? (
          <Button label={common.tryAgain} onPress={planning.refetch} />
        ) : (
          <Button
            label={refundFils > 0 ? t.confirmRefund(money(refundFils)) : plainLabel}
            isBusy={isLoading || planning.isFetching}
            isDisabled={!plan && !planning.isFetching}
            onPress={save}
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t.title} footer={footer()}>
      <RowGroup>
        <Loaded query={zoneQuery} asRow>
          {(zone) => (
            <ZoneChoiceRow
              zone={zone}
              zoneHere={whereabouts.zoneHere}
              recentZones={recentZones}
              onChoose={setZoneId}
            />
          )}
        </Loaded>
        <VehicleChoiceRow choice={vehicleChoice} />
      </RowGroup>
      <PositionWarning {...whereabouts} zone={zoneQuery.currentData} onChoose={setZoneId} />
      {plan && <PlanCard session={session} plan={plan} />}
      {isDearer && <PaymentMethod />}
      {isOpen && <Notice tone="primary" text={t.rules} />}
    </Screen>
  );
}
