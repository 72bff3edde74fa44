import { LANGUAGE_NAMES, LOCALES, PERSONAS, type Locale, type Persona } from '@city/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CarFront from 'lucide-react-native/icons/car-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Chips, ChoiceRow, IconTile, RowGroup, Section } from '../../ui/index.ts';
import { texts } from './texts.ts';

const PERSONA_ICONS = { driver: CarFront, rider: TramFront, permit: BadgeCheck };

interface Props {
  persona: Persona | null;
  onPersona: (persona: Persona) => unknown;
  onLocale: (locale: Locale) => unknown;
}

export function Preferences({ persona, onPersona, onLocale }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  return (
    <>
      <Section title={t.personaQuestion}>
        <RowGroup role="radiogroup" aria-label={t.personaQuestion}>
          {PERSONAS.map((option) => (
            <ChoiceRow
              key={option}
              {...t.personas[option]}
              leading={<IconTile of={PERSONA_ICONS[option]} />}
              isChosen={option === persona}
              onPress={() => onPersona(option)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t.language}>
        <Chips
          label={t.language}
          options={LOCALES}
          nameOf={(option) => LANGUAGE_NAMES[option]}
          value={locale}
          onChange={onLocale}
        />
      </Section>
    </>
  );
}
