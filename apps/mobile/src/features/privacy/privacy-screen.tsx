import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect } from 'react';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Card, RowGroup, Screen, Section, Text } from '../../ui/index.ts';
import { EXPORT_PLACE, useShareDataMutation, useSignInsQuery } from './queries.ts';
import { SignInRow } from './sign-in-row.tsx';
import { texts } from './texts.ts';

export function PrivacyScreen() {
  const t = useTexts(texts);
  const query = useSignInsQuery();
  return (
    <Screen title={t.title} onRefresh={query.refetch}>
      <Section title={t.signIns}>
        <Loaded query={query}>
          {(signIns) => (
            <RowGroup>
              {signIns.map((signIn) => (
                <SignInRow key={signIn.id} {...signIn} />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Section>
      <Section title={t.yourData}>
        <ExportCard />
      </Section>
      <Button
        kind="quietDanger"
        icon={UserRoundX}
        label={t.deleteAccount}
        onPress={() => router.navigate(linkTo('/privacy/delete'))}
      />
    </Screen>
  );
}

function ExportCard() {
  const t = useTexts(texts);
  const { files } = useDevice();
  const [share, { error, isLoading }] = useShareDataMutation();
  // The export is not encrypted. It cannot go sooner, since Android's other app may still be reading it.
  useEffect(() => () => void files.remove(EXPORT_PLACE.folder), [files]);
  return (
    <Card>
      <Text>{t.exportHint}</Text>
      <FailureNotice error={error} />
      <Button
        kind="secondary"
        icon={Download}
        label={t.export}
        isBusy={isLoading}
        onPress={() => share()}
      />
    </Card>
  );
}
