import { useFormat, useLocale, useTexts } from '@city/client';
import type { HelpRequest, OutputOf } from '@city/contract';
import {
  LANGUAGE_NAMES,
  REQUEST_CATEGORY_NAMES,
  REQUEST_STATUS_NAMES,
  REQUEST_STATUS_TONES,
} from '@city/domain';
import { Anchor, Box, Paper, Stack, Text } from '@mantine/core';
import { MessagesSquare } from 'lucide-react';
import { Link } from 'react-router';
import { FailureNotice, HELD_STILL, Loaded } from '../../api/index.ts';
import { Fact, Panel } from '../../ui/index.ts';
import { CaseView, deskSection, TakeButton, useDecision } from '../cases/index.ts';
import { FileViewer } from '../files/index.ts';
import { timelineLink } from './person-panel.tsx';
import { helpApi, useRequestCaseQuery, useTakeRequestMutation } from './queries.ts';
import { ReplyBox } from './reply-box.tsx';
import { SubjectView } from './subject-view.tsx';
import { texts } from './texts.ts';

export const requestsSection = deskSection({
  kind: 'request',
  path: '/requests',
  icon: MessagesSquare,
  name: { en: 'Requests', ar: 'طلبات المساعدة' },
  title: { en: 'Requests for help', ar: 'طلبات المساعدة' },
  searchLabel: { en: 'Reference or name', ar: 'الرقم المرجعي أو الاسم' },
  categoryNames: REQUEST_CATEGORY_NAMES,
  statusNames: REQUEST_STATUS_NAMES,
  statusTones: REQUEST_STATUS_TONES,
  OpenCase: RequestCase,
  caseEndpoint: helpApi.endpoints.requestCase,
});

function RequestCase({ id }: { id: string }) {
  const query = useRequestCaseQuery({ params: { id } }, HELD_STILL);
  return <Loaded query={query}>{(opened) => <OpenRequest {...opened} />}</Loaded>;
}

function OpenRequest({ case: shown, userId, request }: OutputOf<'GET /v1/staff/requests/:id'>) {
  const t = useTexts(texts);
  const locale = useLocale();
  const decision = useDecision();
  const [take] = useTakeRequestMutation();
  const { id, version, resident } = shown;
  const { about, files, messages } = request;

  return (
    <CaseView
      case={shown}
      notice={<FailureNotice error={decision.error} />}
      growsWithContent
      actions={
        <TakeButton
          case={shown}
          onTake={() => decision.change(() => take({ params: { id }, body: { version } }))}
        />
      }
      facts={
        <>
          <Fact label={t.name}>
            <Anchor component={Link} to={timelineLink(userId)}>
              {resident.name[locale]}
            </Anchor>
          </Fact>
          <Fact label={t.language}>{LANGUAGE_NAMES[resident.locale]}</Fact>
        </>
      }
      aside={
        about && (
          <Panel title={t.record}>
            <Stack gap="xs">
              <Text fw={600}>{about.title[locale]}</Text>
              {about.findings.map((finding, index) => (
                <Text key={index}>{finding[locale]}</Text>
              ))}
            </Stack>
          </Panel>
        )
      }
    >
      <Stack>
        <Panel title={t.thread}>
          <Stack gap="xs">
            {messages.map((message) => (
              <Message
                key={message.id}
                {...message}
                author={message.isFromStaff ? t.support : resident.name[locale]}
              />
            ))}
            <ReplyBox case={shown} messages={messages} decision={decision} />
          </Stack>
        </Panel>
        {files.length > 0 && (
          <Box h="60dvh" display="grid">
            <FileViewer
              files={files}
              urlOf={(file) => `/v1/staff/requests/${id}/files/${file.id}`}
            />
          </Box>
        )}
        <SubjectView subject={userId} hidesPeople />
      </Stack>
    </CaseView>
  );
}

function Message({
  author,
  at,
  text,
  isFromStaff,
}: HelpRequest['messages'][number] & { author: string }) {
  const { dateTime } = useFormat();
  return (
    <Paper p="sm" bg={isFromStaff ? 'var(--primaryTint)' : 'var(--background)'}>
      <Text c="dimmed" fz="sm">{`${author} · ${dateTime(at)}`}</Text>
      <Text dir="auto" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
    </Paper>
  );
}
