import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, EmptyState, Screen } from '../../ui/index.ts';
import { BookingCard } from './cards.tsx';
import { BOOK_LINK } from './links.ts';
import { useBookingsQuery } from './queries.ts';
import { texts } from './texts.ts';

export function BookingsScreen() {
  const t = useTexts(texts);
  const query = useBookingsQuery();
  useRefetchOnRevisit(query);
  const action = { label: t.book, onPress: () => router.navigate(BOOK_LINK) };
  return (
    <Screen
      title={t.bookings}
      onRefresh={query.refetch}
      footer={Boolean(query.data?.length) && <Button {...action} />}
    >
      <Loaded query={query}>
        {(bookings) => {
          if (bookings.length === 0)
            return (
              <EmptyState icon={CalendarPlus} title={t.none} hint={t.noneHint} action={action} />
            );
          const soonestFirst = bookings.filter(({ status }) => status === 'booked').reverse();
          return [...new Set([...soonestFirst, ...bookings])].map((booking) => (
            <BookingCard key={booking.id} booking={booking} />
          ));
        }}
      </Loaded>
    </Screen>
  );
}
