import { quickAccess, type Persona } from '@city/domain';
import { router } from 'expo-router';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Card, Icon, Row, Section, Text, Touchable, useIsTextLarge } from '../../ui/index.ts';
import { useEntrances } from './parts.ts';
import { texts } from './texts.ts';

export function QuickAccess({ mostUsed = [], persona }: { mostUsed?: string[]; persona: Persona }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const entrances = useEntrances();
  const width = useIsTextLarge() ? '50%' : '25%';
  return (
    <Section title={t.quickAccess}>
      <Row gap={0} wrap style={{ alignItems: 'flex-start', rowGap: 12 }}>
        {quickAccess(mostUsed, persona).map(({ key, name }) => (
          <Touchable
            key={key}
            onPress={() => router.navigate(entrances[key].link)}
            style={{ width, alignItems: 'center', gap: 6, paddingHorizontal: 2 }}
          >
            <Card style={{ padding: 18 }}>
              <Icon of={entrances[key].icon} color="primary" size={26} />
            </Card>
            <Text variant="caption" color="text" centred>
              {name[locale]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}
