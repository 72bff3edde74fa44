import { useParts } from '@city/client';
import { dubaiHour, linkTo, PERSONAS } from '@city/domain';
import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { PropsWithChildren } from 'react';
import { Loaded, useAppDispatch, useByServerClock } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconButton, Screen } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { InboxButton } from '../notifications/index.ts';
import { QuickAccess } from '../services/index.ts';
import { Cards } from './cards.tsx';
import type { DashboardParts } from './parts.ts';
import { useDashboardQuery } from './queries.ts';
import { texts } from './texts.ts';

function partOfDay(now: Date) {
  if (dubaiHour(now) >= 17 || dubaiHour(now) < 4) return 'evening';
  return dubaiHour(now) < 12 ? 'morning' : 'afternoon';
}

/** The children come last, after quick access. */
export function DashboardScreen({ children }: PropsWithChildren) {
  const t = useTexts(texts);
  const profile = useProfile();
  const firstName = useTexts(profile.firstName);
  const persona = PERSONAS.find((known) => known === profile.persona) ?? 'driver';
  const greeting = t.greetings[useByServerClock(partOfDay)];
  const query = useDashboardQuery();
  const dispatch = useAppDispatch();
  const { onHomeRefresh } = useParts<DashboardParts>();

  const refresh = () => {
    const home = query.data;
    if (home) onHomeRefresh.forEach((work) => void dispatch(work(home)));
    return query.refetch();
  };

  return (
    <Screen
      kind="tab"
      eyebrow={greeting}
      title={firstName}
      actions={
        <>
          <InboxButton hasUnread={query.data?.hasUnread ?? false} />
          <IconButton
            icon={User}
            label={t.profile}
            onPress={() => router.navigate(linkTo('/profile'))}
          />
        </>
      }
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {(dashboard) => <Cards dashboard={dashboard} persona={persona} />}
      </Loaded>
      {!query.isLoading && (
        <QuickAccess mostUsed={query.data?.mostUsedServices} persona={persona} />
      )}
      {children}
    </Screen>
  );
}
