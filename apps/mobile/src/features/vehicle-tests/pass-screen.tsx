import type { TestBooking } from '@city/contract';
import { formatPassCode } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  Fact,
  Notice,
  QrCodeView,
  RowGroup,
  Screen,
  Text,
} from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { Directions } from '../locations/index.ts';
import { CancelButton } from './cancel-button.tsx';
import { Appointment } from './cards.tsx';
import { bookVehicleLink } from './links.ts';
import { useBookingQuery } from './queries.ts';
import { texts } from './texts.ts';

export function PassScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBookingQuery({ params: { id } });
  return (
    <Screen
      title={t.pass}
      onRefresh={query.refetch}
      footer={query.currentData && <Actions booking={query.currentData} />}
    >
      <Loaded query={query}>{(booking) => <Pass booking={booking} />}</Loaded>
    </Screen>
  );
}

function Actions({ booking }: { booking: TestBooking }) {
  const t = useTexts(texts);
  if (booking.status === 'booked') return <CancelButton booking={booking} />;
  return (
    <Button
      kind="secondary"
      label={t.bookAgain}
      onPress={() => router.replace(bookVehicleLink(booking.vehicleId))}
    />
  );
}

function Pass({ booking }: { booking: TestBooking }) {
  const t = useTexts(texts);
  const { money } = useFormat();
  const isBooked = booking.status === 'booked';
  const isForgiven = booking.status === 'noShow' && booking.hasRefund;
  return (
    <>
      {isBooked && booking.hasCentreMoved && <Notice tone="warning" text={t.centreMoved} />}
      <Card>
        <Appointment booking={booking} />
        {isBooked && <PassCode value={booking.qrCode} />}
        <Notice tone="primary" text={t.meanings[isForgiven ? 'noShowRefunded' : booking.status]} />
      </Card>
      <RowGroup>
        <Fact label={t.paid} value={money(booking.amountFils)} />
      </RowGroup>
      <ReceiptRows deliveredId={booking.id} />
      {isBooked && <Directions to={booking.centre.point} />}
    </>
  );
}

function PassCode({ value }: { value: string }) {
  const t = useTexts(texts);
  return (
    <Column gap={4} style={{ alignItems: 'center' }}>
      <QrCodeView value={value} label={t.qrCode} />
      <Text variant="strong" centred selectable>
        {useFormat().code(formatPassCode(value))}
      </Text>
    </Column>
  );
}
