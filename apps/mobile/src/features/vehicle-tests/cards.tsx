import type { BookingSummary, Vehicle } from '@city/contract';
import {
  BOOKING_STATUS_NAMES,
  BOOKING_STATUS_TONES,
  hasExpired,
  needsRenewing,
  plateText,
} from '@city/domain';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { serverNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Card,
  Column,
  MessageCard,
  PlateView,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import { bookVehicleLink, passLink } from './links.ts';
import { texts } from './texts.ts';

export function Appointment({
  booking: { plate, status, slot, centre },
}: {
  booking: BookingSummary;
}) {
  const t = useTexts(texts);
  return (
    <Column gap={10}>
      <Row spread wrap>
        <PlateView plate={plate} />
        <Badge tone={BOOKING_STATUS_TONES[status]} label={useTexts(BOOKING_STATUS_NAMES[status])} />
      </Row>
      <Column gap={0}>
        <Text variant="heading">{useFormat().dateTime(slot)}</Text>
        <Text color="muted">{t.testAt(useTexts(centre.name))}</Text>
      </Column>
    </Column>
  );
}

export function BookingCard({ booking }: { booking: BookingSummary }) {
  return (
    <Touchable onPress={() => router.navigate(passLink(booking.id))}>
      <Card>
        <Appointment booking={booking} />
      </Card>
    </Touchable>
  );
}

/** Draws nothing while the registration has long to run. */
function RegistrationAlert({
  vehicle: { id, plate, registrationExpiry: expiry },
}: {
  vehicle: Vehicle;
}) {
  const t = useTexts(texts);
  const { code, date } = useFormat();
  if (!expiry || !needsRenewing(expiry, serverNow())) return null;
  const isOver = hasExpired(expiry, serverNow());
  return (
    <MessageCard
      icon={CarFront}
      tone={isOver ? 'bad' : 'warning'}
      title={isOver ? t.registrationExpired : t.registrationExpiring}
      hint={t.registrationHint(code(plateText(plate)), date(expiry))}
      link={bookVehicleLink(id)}
    />
  );
}

export const testCards: HomeCards = ({ comingTests, vehicles }) => {
  const tests = comingTests.map((booking) => <BookingCard key={booking.id} booking={booking} />);
  const registrations = vehicles
    .filter(({ id }) => !comingTests.some(({ vehicleId }) => vehicleId === id))
    .map((vehicle) => <RegistrationAlert key={vehicle.id} vehicle={vehicle} />);
  return [
    { key: 'tests', place: 'attention', content: tests },
    { key: 'registrations', place: 'attention', content: registrations },
  ];
};
