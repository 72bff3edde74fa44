import { SERVICE_GROUPS } from '@city/domain';
import { searchServices } from '@city/domain/vocabulary';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { AfterPaint, EmptyState, Screen, SearchField, Section } from '../../ui/index.ts';
import { ServiceRows } from './service-rows.tsx';
import { texts } from './texts.ts';

export function ServicesScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const [typed, setTyped] = useState('');
  const matches = searchServices(typed);
  const [first, ...rest] = SERVICE_GROUPS.flatMap(({ key, name }) => {
    const services = matches.filter(({ group }) => group === key);
    if (services.length === 0) return [];
    return (
      <Section key={key} title={name[locale]}>
        <ServiceRows services={services} />
      </Section>
    );
  });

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
      {first}
      <AfterPaint>{rest}</AfterPaint>
    </Screen>
  );
}
