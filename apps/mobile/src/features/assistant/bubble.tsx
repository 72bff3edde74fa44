import { useParts } from '@city/client';
import type { ChatMessage } from '@city/contract';
import { isArabic } from '@city/domain';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { LocaleContext, useLocale } from '../../i18n/index.ts';
import { Button, Card, Text } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import type { EntranceParts } from '../services/index.ts';
import { offerOf } from './offers.ts';
import type { AssistantParts } from './parts.ts';

export function Bubble({
  role,
  text,
  children,
}: PropsWithChildren<Pick<ChatMessage, 'role' | 'text'>>) {
  const isOwn = role === 'user';
  return (
    <Card
      fill={isOwn ? 'primary' : 'surface'}
      style={{
        maxWidth: '88%',
        gap: 8,
        paddingVertical: 12,
        alignSelf: isOwn ? 'flex-end' : 'flex-start',
      }}
    >
      {/* A message runs in the direction of its own script, whatever the app's language. */}
      <LocaleContext value={isArabic(text) ? 'ar' : 'en'}>
        <Text color={isOwn ? 'onPrimary' : 'text'} selectable>
          {text}
        </Text>
      </LocaleContext>
      {children}
    </Card>
  );
}

export function MessageBubble({ message }: { message: ChatMessage }) {
  const parts = useParts<AssistantParts & EntranceParts>();
  const home = useHome();
  const locale = useLocale();
  const { role, text, action, choices } = message;
  const offers = (action ? [action] : choices).flatMap((each) => offerOf(parts, each, home) ?? []);
  return (
    <Bubble role={role} text={text}>
      {offers.map(({ name, link }) => (
        <Button
          key={link}
          kind={action ? 'primary' : 'secondary'}
          label={name[locale]}
          onPress={() => router.dismissTo(link)}
        />
      ))}
    </Bubble>
  );
}
