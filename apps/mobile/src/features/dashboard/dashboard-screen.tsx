import type { Dashboard } from '@city/contract';
import { dubaiHour, SERVICES } from '@city/domain';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { Loaded, useByServerClock } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconButton, Screen, Section } from '../../ui/index.ts';
import { ParkPrompt, SessionCard } from '../parking/index.ts';
import { PurchaseAlert, useRefetchWhileUndecided } from '../payments/index.ts';
import { useProfile } from '../profile/index.ts';
import { QuickAccess } from '../services/index.ts';
import { NoVehicles, VehicleRows } from '../vehicles/index.ts';
import { useDashboardQuery } from './queries.ts';
import { texts } from './texts.ts';

const VEHICLES_SHOWN = 3;

function partOfDay(now: Date) {
  if (dubaiHour(now) >= 17 || dubaiHour(now) < 4) return 'evening';
  return dubaiHour(now) < 12 ? 'morning' : 'afternoon';
}

export function DashboardScreen() {
  const t = useTexts(texts);
  const firstName = useTexts(useProfile().firstName);
  const greeting = t.greetings[useByServerClock(partOfDay)];
  const query = useDashboardQuery();
  const vehicles = query.data?.vehicles ?? [];
  useRefetchWhileUndecided(query.data?.openPurchases ?? [], query.refetch);

  return (
    <Screen
      kind="tab"
      eyebrow={greeting}
      title={firstName}
      actions={
        <IconButton icon={User} label={t.profile} onPress={() => router.navigate('/profile')} />
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(dashboard) => <Cards {...dashboard} />}</Loaded>
      <QuickAccess services={SERVICES.slice(0, 4)} />
      {vehicles.length > 0 && (
        <Section title={t.vehicles}>
          <VehicleRows vehicles={vehicles.slice(0, VEHICLES_SHOWN)} />
        </Section>
      )}
    </Screen>
  );
}

function Cards({ activeSessions, openPurchases, vehicles }: Dashboard) {
  const isIdle =
    activeSessions.length === 0 && !openPurchases.some(({ stage }) => stage === 'waiting');
  return (
    <>
      {openPurchases.map((purchase) => (
        <PurchaseAlert key={purchase.id} purchase={purchase} />
      ))}
      {activeSessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {isIdle && (vehicles.length > 0 ? <ParkPrompt /> : <NoVehicles />)}
    </>
  );
}
