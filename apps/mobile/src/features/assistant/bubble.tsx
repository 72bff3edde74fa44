import { useParts } from '@city/client';
import type { ChatMessage } from '@city/contract';
import { formats, isArabic } from '@city/domain';
import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { LocaleContext } from '../../i18n/index.ts';
import { useNow } from '../../api/index.ts';
import { Button, Card, Text } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import type { EntranceParts } from '../services/index.ts';
import { offerOf } from './offers.ts';
import type { AssistantParts } from './parts.ts';

/** A message has the language of its own script, whatever the app's. */
const localeOf = (text: string) => (isArabic(text) ? 'ar' : 'en');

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
      <LocaleContext value={localeOf(text)}>
        <Text color={isOwn ? 'onPrimary' : 'text'} selectable>
          {text}
        </Text>
        {children}
      </LocaleContext>
    </Card>
  );
}

export function MessageBubble({ message }: { message: ChatMessage }) {
  const parts = useParts<AssistantParts & EntranceParts>();
  const situation = { home: useHome(), now: useNow() };
  const { role, text, action, choices } = message;
  const locale = localeOf(text);
  const { money, duration } = formats[locale];
  const offers = (action ? [action] : choices).flatMap((each) => {
    const offer = offerOf(parts, each, situation);
    if (!offer) return [];
    // Choices may differ in nothing but their size.
    const { amount, minutes } = action ? {} : each.params;
    const words = [
      offer.name[locale],
      amount && money(Number(amount) * 100),
      minutes && duration(Number(minutes)),
    ];
    return { link: offer.link, label: words.filter(Boolean).join(' · ') };
  });
  return (
    <Bubble role={role} text={text}>
      {offers.map(({ label, link }) => (
        <Button
          key={link}
          kind={action ? 'primary' : 'secondary'}
          label={label}
          onPress={() => router.push(link)}
        />
      ))}
    </Bubble>
  );
}
