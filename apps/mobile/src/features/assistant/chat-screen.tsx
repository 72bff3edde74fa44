import { linkTo, MAX_CHAT_MESSAGE_LENGTH } from '@city/domain';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { Loaded, useIsOffline } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, IconButton, Input, metrics, Row, Screen } from '../../ui/index.ts';
import { Bubble, MessageBubble } from './bubble.tsx';
import { useThreadQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useComposer } from './use-composer.ts';

export function ChatScreen() {
  const t = useTexts(texts);
  const thread = useThreadQuery();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const { draft, setDraft, send, waitingText, failure } = useComposer();
  const isOffline = useIsOffline();
  const showLatest = () => {
    const hasBegun = Boolean(thread.data?.length || waitingText || failure);
    if (hasBegun) scroller.current?.scrollToEnd({ animated: false });
  };

  const composer = (
    <Row gap={8}>
      <Input
        aria-label={t.message}
        placeholder={t.message}
        value={draft}
        onChangeText={setDraft}
        maxLength={MAX_CHAT_MESSAGE_LENGTH}
        maxFontSizeMultiplier={metrics.pinnedTextScale}
        enterKeyHint="send"
        // Browsers know only the older of these two names for keeping the keyboard open.
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => void send(draft)}
        style={{ flex: 1 }}
      />
      <IconButton
        icon={ArrowUp}
        label={t.send}
        isBusy={waitingText !== undefined}
        onPress={() => send(draft)}
      />
    </Row>
  );

  return (
    <Screen title={t.title} footer={thread.data && composer} fixed>
      <ScrollView
        ref={scroller}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={showLatest}
        onLayout={showLatest}
        contentContainerStyle={{ gap: metrics.gap, paddingBottom: 8 }}
      >
        {(thread.data || !isOffline) && (
          <Loaded query={thread}>
            {(messages) =>
              messages.map((message) => <MessageBubble key={message.id} message={message} />)
            }
          </Loaded>
        )}
        {thread.data?.length === 0 && !isOffline && (
          <Bubble role="bot" text={t.introduction}>
            {t.suggestions.map((suggestion) => (
              <Button
                key={suggestion}
                kind="secondary"
                label={suggestion}
                onPress={() => send(suggestion)}
              />
            ))}
          </Bubble>
        )}
        {waitingText !== undefined && <Bubble role="user" text={waitingText} />}
        {failure && !isOffline && <Bubble role="bot" text={t.busy} />}
        {isOffline && (
          <Bubble role="bot" text={t.offline}>
            <Button label={t.allServices} onPress={() => router.dismissTo(linkTo('/services'))} />
          </Bubble>
        )}
      </ScrollView>
    </Screen>
  );
}
