import type { RegisteredVehicle, Vehicle } from '@city/contract';
import { hasExpired, linkTo, needsRenewing, plateKey, plateText } from '@city/domain';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { FailureNotice, NotLoaded, useNow } from '../../api/index.ts';
import { onDemand } from '../../device/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { useAddRegistered, type VehicleActions, type VehicleTask } from '../vehicles/index.ts';
import { texts } from './texts.ts';

type Due = Pick<RegisteredVehicle, 'plate' | 'registrationExpiry'>;

export const isDue = (vehicle: Vehicle, now: Date): vehicle is Vehicle & Due =>
  vehicle.registrationExpiry !== null && needsRenewing(vehicle.registrationExpiry, now);

function useExpiryMessage({ plate, registrationExpiry: expiry }: Due) {
  const t = useTexts(texts);
  const { code, date } = useFormat();
  const isOver = hasExpired(expiry, useNow());
  return {
    icon: CarFront,
    tone: isOver ? 'bad' : 'warning',
    title: isOver ? t.expired : t.expiring,
    hint: t.lastDay(code(plateText(plate)), date(expiry)),
  } as const;
}

const vehicleLink = (id: string) => linkTo('/vehicles/:id', { id });

function ExpiryAlert({ vehicle }: { vehicle: Vehicle & Due }) {
  return <MessageCard {...useExpiryMessage(vehicle)} link={vehicleLink(vehicle.id)} />;
}

/** A renewal is for a vehicle on the user's list, so opening this one puts it there. */
export function UnlistedAlert({
  vehicle,
  onAdded,
}: {
  vehicle: Due;
  onAdded: (id: string) => void;
}) {
  const { add, isAdding, error } = useAddRegistered(onAdded);
  return (
    <>
      <MessageCard
        {...useExpiryMessage(vehicle)}
        onPress={() => add(vehicle.plate)}
        isBusy={isAdding(vehicle.plate)}
      />
      <FailureNotice error={error} />
    </>
  );
}

export const registrationCards: HomeCards = ({ vehicles, unlistedDueVehicles }, { now }) =>
  [...vehicles.filter((vehicle) => isDue(vehicle, now)), ...unlistedDueVehicles].map((vehicle) => ({
    key: `registration ${plateKey(vehicle.plate)}`,
    place: 'attention',
    content:
      'id' in vehicle ? (
        <ExpiryAlert vehicle={vehicle} />
      ) : (
        <UnlistedAlert vehicle={vehicle} onAdded={(id) => router.navigate(vehicleLink(id))} />
      ),
  }));

export const showCard: VehicleActions = ({ plate, registrationExpiry }) => {
  const link = linkTo('/documents/:kind/:id', { kind: 'registration', id: plateKey(plate) });
  return registrationExpiry ? [{ name: { en: 'Show card', ar: 'عرض الملكية' }, link }] : [];
};

// A vehicle needs it one month in twelve, so it is no part of the scripts that Home waits for.
const { useCode: useChecklist } = onDemand(() => import('./checklist.tsx'));

export const renewalTask: VehicleTask = {
  isDue,
  Steps: function Steps(props) {
    const { code, hasFailed, retry } = useChecklist();
    return code ? (
      <code.Checklist {...props} />
    ) : (
      <NotLoaded error={hasFailed && { code: 'offline' }} onRetry={retry} />
    );
  },
  NextStep: function NextStep(props) {
    const { code } = useChecklist();
    return code && <code.NextStepButton {...props} />;
  },
};
