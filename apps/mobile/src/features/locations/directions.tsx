import type { Point } from '@city/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useTexts } from '../../i18n/index.ts';
import { Icon, ListRow, Notice, RowGroup, Section } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Each link opens its app where that is installed, and its website where not. */
const NAVIGATORS = [
  { key: 'apple', url: 'https://maps.apple.com/?dirflg=d&daddr=' },
  { key: 'google', url: 'https://www.google.com/maps/dir/?api=1&destination=' },
  { key: 'waze', url: 'https://waze.com/ul?navigate=yes&ll=' },
] as const;

export function Directions({ to }: { to: Point }) {
  return (
    <Section title={useTexts(texts).directions}>
      <Navigators to={to} />
    </Section>
  );
}

export function Navigators({ to: { latitude, longitude } }: { to: Point }) {
  const t = useTexts(texts);
  const [hasFailed, setHasFailed] = useState(false);
  const open = (url: string) =>
    Linking.openURL(`${url}${latitude}%2C${longitude}`).catch(() => setHasFailed(true));
  return (
    <>
      <RowGroup>
        {NAVIGATORS.filter(({ key }) => key !== 'apple' || Platform.OS !== 'android').map(
          ({ key, url }) => (
            <ListRow
              key={key}
              leading={<Icon of={Navigation} color="primary" />}
              title={t.navigators[key]}
              onPress={() => open(url)}
            />
          ),
        )}
      </RowGroup>
      {hasFailed && <Notice tone="bad" text={t.notOpened} />}
    </>
  );
}
