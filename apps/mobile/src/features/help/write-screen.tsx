import { linkTo, REQUEST_LIMITS } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect } from 'react';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../ui/index.ts';
import { Attachments, useAttachments } from '../files/index.ts';
import { useRecordAccountQuery, useSubmitRequestMutation } from './queries.ts';
import { texts } from './texts.ts';
import { useMessageDraft, useMessageForm, type DraftProps } from './use-message-form.tsx';

export function WriteScreen() {
  const t = useTexts(texts);
  const { about } = useLocalSearchParams<{ about?: string }>();
  const draft = useMessageDraft(`new.${about ?? ''}`);
  return draft ? (
    <RequestForm key={about} {...draft} recordId={about} />
  ) : (
    <Screen title={t.write}>
      <Skeleton />
    </Screen>
  );
}

function RequestForm({ recordId, ...draft }: DraftProps & { recordId: string | undefined }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const record = useRecordAccountQuery(recordId ? { params: { id: recordId } } : skipToken);
  const { field, submit } = useMessageForm(draft, t.message);
  const attachments = useAttachments();
  const [send, { data: sent, error, isLoading }] = useSubmitRequestMutation();

  const isFocused = useIsFocused();
  useEffect(() => {
    if (sent && isFocused) router.replace(linkTo('/help/requests/:id', { id: sent.id }));
  }, [sent, isFocused]);

  const onPress = submit(async ({ id, text }) => {
    const body = { text, recordId, fileIds: attachments.files.map((file) => file.id) };
    return !(await send({ params: { id }, body })).error;
  });
  return (
    <Screen
      title={t.write}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t.send}
            onPress={onPress}
            isBusy={isLoading}
            isDisabled={attachments.uploads.pending.length > 0}
          />
        </>
      }
    >
      {recordId !== undefined && (
        <RowGroup>
          <Loaded query={record} asRow>
            {({ title }) => (
              <ListRow
                leading={<IconTile of={Paperclip} />}
                title={title[locale]}
                detail={t.attached}
              />
            )}
          </Loaded>
        </RowGroup>
      )}
      <Card>
        {field}
        <Text variant="caption">{t.limits}</Text>
      </Card>
      <Section title={t.files}>
        <Attachments {...attachments} maxFiles={REQUEST_LIMITS.files} />
      </Section>
    </Screen>
  );
}
