import { MAX_CHAT_MESSAGE_LENGTH } from '@city/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { ScrollView, View } from 'react-native';
import { Loaded, useIsOffline } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import {
  Button,
  IconButton,
  Input,
  metrics,
  Row,
  Screen,
  useAllServicesAction,
} from '../../ui/index.ts';
import { Bubble, MessageBubble } from './bubble.tsx';
import { useThreadQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useComposer } from './use-composer.ts';
import { END_PADDING, useThreadScroll } from './use-thread-scroll.ts';

export function ChatScreen() {
  const t = useTexts(texts);
  const seeServices = useAllServicesAction();
  const thread = useThreadQuery();
  const { draft, setDraft, send, waitingText, failure } = useComposer();
  const isOffline = useIsOffline();
  const latest = thread.data?.at(-1);
  const { scrollProps, onReplyLayout } = useThreadScroll(
    waitingText || failure || isOffline ? 'other' : latest && 'reply',
  );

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
        {...scrollProps}
        role="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: metrics.gap, paddingBottom: END_PADDING }}
      >
        {(thread.data || !isOffline) && (
          <Loaded query={thread}>
            {(messages) =>
              messages.map((message) =>
                message === latest ? (
                  <View key={message.id} onLayout={onReplyLayout}>
                    <MessageBubble message={message} />
                  </View>
                ) : (
                  <MessageBubble key={message.id} message={message} />
                ),
              )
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
            <Button {...seeServices} />
          </Bubble>
        )}
      </ScrollView>
    </Screen>
  );
}
