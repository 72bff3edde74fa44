import type { ParkingSession } from '@city/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Notice, RowGroup, Screen } from '../../ui/index.ts';
import { useVehicleChoice, VehicleChoiceRow } from '../vehicles/index.ts';
import { PositionWarning, useWhereabouts, useZoneQuery, ZoneChoiceRow } from '../zones/index.ts';
import { correctionTexts } from './correction-texts.ts';
import { sessionLink } from './links.ts';
import { useCorrectSessionMutation, useParkingSessionQuery } from './queries.ts';
import { useHabits } from './use-habits.ts';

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
  const [zoneId, setZoneId] = useState(session.zone.id);
  const zoneQuery = useZoneQuery({ params: { id: zoneId } });
  const vehicleChoice = useVehicleChoice(session.vehicleId);
  const whereabouts = useWhereabouts();
  const { recentZones } = useHabits();
  const [correct, { error, isLoading, originalArgs }] = useCorrectSessionMutation();

  const vehicleId = vehicleChoice.vehicle?.id ?? session.vehicleId;
  const isUnchanged = zoneId === session.zone.id && vehicleId === session.vehicleId;
  const wasTried =
    originalArgs?.body.zoneId === zoneId && originalArgs.body.vehicleId === vehicleId;
  // The reply can be lost, and the session then shows that the correction was made.
  const wasMade = wasTried && isUnchanged && error !== undefined;
  useEffect(() => {
    if (wasMade) router.dismissTo(sessionLink(session.id));
  }, [wasMade, session.id]);

  const save = async () => {
    const { data } = await correct({ params: { id: session.id }, body: { zoneId, vehicleId } });
    if (data) router.dismissTo(sessionLink(session.id));
  };

  return (
    <Screen
      title={t.title}
      footer={
        <>
          {wasTried && <FailureNotice error={error} />}
          <Button label={t.confirm} isBusy={isLoading} isDisabled={isUnchanged} onPress={save} />
        </>
      }
    >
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
      <Notice tone="primary" text={t.rules} />
    </Screen>
  );
}
