import type { HelpRequest } from '@city/contract';
import { ownDirection, SECOND_MS } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { PropsWithChildren } from 'react';
import { FailureNotice, Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Button, Card, Fact, IconTile, ListRow, RowGroup, Screen, Text } from '../../ui/index.ts';
import { FileRow } from '../files/index.ts';
import { useAddMessageMutation, useHelpRequestQuery } from './queries.ts';
import { RequestBadge } from './request-badge.tsx';
import { texts } from './texts.ts';
import { useMessageDraft, useMessageForm, type DraftProps } from './use-message-form.tsx';

const POLL_MS = 30 * SECOND_MS;

export function RequestScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHelpRequestQuery(
    { params: { id } },
    { pollingInterval: POLL_MS, skipPollingIfUnfocused: true },
  );
  useRefetchOnRevisit(query);
  const draft = useMessageDraft(id);
  const thread = <Loaded query={query}>{(request) => <Thread {...request} />}</Loaded>;
  if (!query.currentData || !draft) return <Screen title={t.request}>{thread}</Screen>;
  return (
    <Conversation {...draft} id={id} onRefresh={query.refetch}>
      {thread}
    </Conversation>
  );
}

function Conversation({
  id,
  onRefresh,
  children,
  ...draft
}: PropsWithChildren<DraftProps & { id: string; onRefresh: () => PromiseLike<unknown> }>) {
  const t = useTexts(texts);
  const { field, submit } = useMessageForm(draft, t.addMessage);
  const [send, { error, isLoading }] = useAddMessageMutation();
  const onPress = submit(
    async ({ id: messageId, text }) =>
      !(await send({ params: { id }, body: { messageId, text } })).error,
  );
  return (
    <Screen
      title={t.request}
      onRefresh={onRefresh}
      footer={
        <>
          <FailureNotice error={error} />
          <Button label={t.send} onPress={onPress} isBusy={isLoading} isDisabled={!draft.draft} />
        </>
      }
    >
      {children}
      <Card>{field}</Card>
    </Screen>
  );
}

function Thread({ reference, status, about, files, messages }: HelpRequest) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, dateTime } = useFormat();
  return (
    <>
      <RowGroup>
        <Fact label={t.reference} value={code(reference)} />
        <Fact label={t.status} value={<RequestBadge status={status} />} />
        {about && (
          <ListRow
            leading={<IconTile of={Paperclip} />}
            title={about.title[locale]}
            onPress={() => router.navigate(about.link)}
          />
        )}
        {files.map((file) => (
          <FileRow key={file.id} file={file} />
        ))}
      </RowGroup>
      {messages.map(({ id, at, isFromStaff, text }) => (
        <Card key={id} fill={isFromStaff ? 'primaryTint' : undefined} style={{ gap: 2 }}>
          <Text variant="caption">{`${isFromStaff ? t.support : t.you} · ${dateTime(at)}`}</Text>
          <Text selectable>{ownDirection(text)}</Text>
        </Card>
      ))}
      {status !== 'answered' && (
        <Text variant="caption" centred>
          {t.willNotify}
        </Text>
      )}
    </>
  );
}
