import { dubaiHour, quickAccess } from '@city/domain';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { Loaded, useByServerClock, useRefetchOnRevisit } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconButton, Screen, Section } from '../../ui/index.ts';
import { useFreshAccounts } from '../accounts/index.ts';
import { InboxButton } from '../notifications/index.ts';
import { useRefetchWhileUndecided } from '../payments/index.ts';
import { useProfile } from '../profile/index.ts';
import { QuickAccess } from '../services/index.ts';
import { VehicleRows } from '../vehicles/index.ts';
import { Cards } from './cards.tsx';
import { useDashboardQuery } from './queries.ts';
import { texts } from './texts.ts';

const VEHICLES_SHOWN = 3;

function partOfDay(now: Date) {
  if (dubaiHour(now) >= 17 || dubaiHour(now) < 4) return 'evening';
  return dubaiHour(now) < 12 ? 'morning' : 'afternoon';
}

export function DashboardScreen() {
  const t = useTexts(texts);
  const profile = useProfile();
  const firstName = useTexts(profile.firstName);
  const persona = profile.persona ?? 'driver';
  const greeting = t.greetings[useByServerClock(partOfDay)];
  const query = useDashboardQuery();
  const vehicles = query.data?.vehicles ?? [];
  useRefetchWhileUndecided(query.data?.openPurchases ?? [], query.refetch);
  useRefetchOnRevisit(query);
  const refresh = useFreshAccounts(query);

  return (
    <Screen
      kind="tab"
      eyebrow={greeting}
      title={firstName}
      actions={
        <>
          <InboxButton hasUnread={query.data?.hasUnread ?? false} />
          <IconButton icon={User} label={t.profile} onPress={() => router.navigate('/profile')} />
        </>
      }
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {(dashboard) => <Cards dashboard={dashboard} persona={persona} />}
      </Loaded>
      {!query.isLoading && (
        <QuickAccess services={quickAccess(query.data?.mostUsedServices ?? [], persona)} />
      )}
      {vehicles.length > 0 && (
        <Section title={t.vehicles}>
          <VehicleRows vehicles={vehicles.slice(0, VEHICLES_SHOWN)} />
        </Section>
      )}
    </Screen>
  );
}
