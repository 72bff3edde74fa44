import type { Vehicle } from '@city/contract';
import { hasExpired, linkTo, needsRenewing, plateKey, plateText } from '@city/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import { NotLoaded, useNow } from '../../api/index.ts';
import { onDemand } from '../../device/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { MessageCard } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import type { VehicleActions, VehicleTask } from '../vehicles/index.ts';
import { texts } from './texts.ts';

export const isDue = (
  vehicle: Vehicle,
  now: Date,
): vehicle is Vehicle & { registrationExpiry: string } =>
  vehicle.registrationExpiry !== null && needsRenewing(vehicle.registrationExpiry, now);

function ExpiryAlert({ vehicle: { id, plate }, expiry }: { vehicle: Vehicle; expiry: string }) {
  const t = useTexts(texts);
  const { code, date } = useFormat();
  const now = useNow();
  const isOver = hasExpired(expiry, now);
  return (
    <MessageCard
      icon={CarFront}
      tone={isOver ? 'bad' : 'warning'}
      title={isOver ? t.expired : t.expiring}
      hint={t.lastDay(code(plateText(plate)), date(expiry))}
      link={linkTo('/vehicles/:id', { id })}
    />
  );
}

export const registrationCards: HomeCards = ({ vehicles }, { now }) =>
  vehicles
    .filter((vehicle) => isDue(vehicle, now))
    .map((vehicle) => ({
      key: `registration ${vehicle.id}`,
      place: 'attention',
      content: <ExpiryAlert vehicle={vehicle} expiry={vehicle.registrationExpiry} />,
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
