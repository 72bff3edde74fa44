import { SERVICE_GROUPS } from '@city/domain';
import { searchServices } from '@city/domain/vocabulary';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { EmptyState, Screen, SearchField, Section } from '../../ui/index.ts';
import { ServiceRows } from './service-rows.tsx';
import { texts } from './texts.ts';

export function ServicesScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const [typed, setTyped] = useState('');
  const matches = searchServices(typed);
  const groups = SERVICE_GROUPS.map((group) => ({
    ...group,
    services: matches.filter((service) => service.group === group.key),
  }));

  return (
    <Screen kind="tab" title={t.title}>
      <SearchField label={t.search} value={typed} onChange={setTyped} />
      {matches.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t.noMatch}
          hint={t.noMatchHint}
          action={{ label: t.showAll, onPress: () => setTyped('') }}
        />
      )}
      {groups
        .filter(({ services }) => services.length > 0)
        .map((group) => (
          <Section key={group.key} title={group.name[locale]}>
            <ServiceRows services={group.services} />
          </Section>
        ))}
    </Screen>
  );
}
