import { useLocale, useTexts } from '@city/client';
import { Button, Center, Stack, Text, Title } from '@mantine/core';
import { BadgeCheck } from 'lucide-react';
import { useLocation } from 'react-router';
import { commonTexts, Notice, Panel, useAddressState, useLanguageSwitch } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function SignInPage({ hasExpired }: { hasExpired: boolean }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const language = useLanguageSwitch();
  const { pathname, search } = useLocation();
  const [{ signIn: refusal }] = useAddressState<'signIn'>();
  const query = new URLSearchParams({
    locale: useLocale(),
    path: refusal ? '/' : pathname + search,
  });

  return (
    <Center component="main" mih="100dvh" bg="var(--hero)" p="md">
      <Panel w={420} p="xl">
        <Stack>
          <BadgeCheck size="2.75rem" color="var(--primary)" />
          <div>
            <Title>{common.consoleName}</Title>
            <Text c="dimmed">{t.welcome}</Text>
          </div>
          {hasExpired && <Notice tone="warning">{t.expired}</Notice>}
          {refusal && (
            <Notice tone="bad">{refusal === 'notStaff' ? t.notStaff : t.signInFailed}</Notice>
          )}
          <Button component="a" size="md" href={`/v1/staff/sign-in?${query.toString()}`}>
            {t.signIn}
          </Button>
          <Button variant="subtle" {...language} />
        </Stack>
      </Panel>
    </Center>
  );
}
