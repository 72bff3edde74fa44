import { linkTo } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Button, Card, Screen, Section, Text } from '../../ui/index.ts';
import { problemTexts } from './problem-texts.ts';
import { useRecordAccountQuery } from './queries.ts';
import { texts } from './texts.ts';

export function ProblemScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordAccountQuery({ params: { id } });
  const write = () => router.replace(linkTo('/help/write', { about: id }));
  return (
    <Screen
      title={useTexts(problemTexts).title}
      footer={query.currentData && <Button label={t.write} onPress={write} />}
    >
      <Loaded query={query}>
        {({ title, findings }) => (
          <Section title={t.ourRecords}>
            <Card>
              <Text variant="strong">{title[locale]}</Text>
              {findings.map((finding, index) => (
                <Text key={index}>{finding[locale]}</Text>
              ))}
            </Card>
            <Text color="muted">{t.notSettled}</Text>
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
