import type { BookingSummary } from '@city/contract';
import {
  BOOKING_STATUS_NAMES,
  BOOKING_STATUS_TONES,
  formats,
  localise,
  serviceName,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Card, Column, PlateView, Row, Text, Touchable } from '../../ui/index.ts';
import type { HomeCards } from '../dashboard/index.ts';
import type { VehicleRows } from '../vehicles/index.ts';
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

export const testCards: HomeCards = ({ comingTests }) =>
  comingTests.map((booking) => ({
    key: booking.id,
    place: 'attention',
    content: <BookingCard booking={booking} />,
  }));

export const testRows: VehicleRows = ({ id }, { comingTests }) => {
  const booking = comingTests?.find(({ vehicleId }) => vehicleId === id);
  if (!booking)
    return [
      { icon: CalendarPlus, name: serviceName('bookVehicleTest'), link: bookVehicleLink(id) },
    ];
  const detail = localise(
    (locale) => `${formats[locale].dateTime(booking.slot)} · ${booking.centre.name[locale]}`,
  );
  return [{ icon: QrCode, name: TRANSACTION_KIND_NAMES.test, detail, link: passLink(booking.id) }];
};
