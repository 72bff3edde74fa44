import { useTexts } from '@city/client';
import type { OutputOf } from '@city/contract';
import { isContactDetail, localise, plateKey } from '@city/domain';
import { Button, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { Headset, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { FailureNotice } from '../../api/index.ts';
import { Empty, Notice, Page, Panel, type Section } from '../../ui/index.ts';
import { PersonPanel, PlateLink, timelineLink } from './person-panel.tsx';
import { useDeskSearchMutation } from './queries.ts';
import { SubjectView } from './subject-view.tsx';
import { texts } from './texts.ts';

export const supportDeskSection: Section = {
  path: '/desk',
  roles: ['support'],
  group: 'checks',
  isHomeOfRole: true,
  name: localise((locale) => texts[locale].desk),
  icon: Headset,
  Page: SupportDeskPage,
};

function SupportDeskPage() {
  const { id } = useParams();
  // Each visit starts without results. What was typed never enters the address.
  return <SupportDesk key={useLocation().key} subject={id} />;
}

function SupportDesk({ subject }: { subject: string | undefined }) {
  const t = useTexts(texts);
  const navigate = useNavigate();
  const [text, setText] = useState('');
  const [search, { data: found, error, isLoading, originalArgs: asked }] = useDeskSearchMutation();

  async function submit() {
    const { people = [], plates = [] } = (await search({ body: { text } })).data ?? {};
    const [only, another] = [...people.map(({ id }) => id), ...plates];
    if (only && !another) await navigate(timelineLink(only));
  }

  return (
    <Page title={t.desk} hint={t.hint}>
      <Panel>
        <form
          role="search"
          onSubmit={(event) => {
            event.preventDefault();
            void submit();
          }}
        >
          <Group align="end">
            <TextInput
              type="search"
              flex="1 1 14rem"
              required
              withAsterisk={false}
              autoFocus={!subject}
              autoComplete="off"
              maxLength={100}
              label={t.searchLabel}
              description={(!subject || found) && t.searchHint}
              value={text}
              onChange={({ target }) => setText(target.value)}
            />
            <Button type="submit" loading={isLoading}>
              {t.search}
            </Button>
          </Group>
        </form>
      </Panel>
      <FailureNotice error={error} />
      {found ? (
        <Results {...found} typed={asked?.body.text ?? ''} />
      ) : (
        subject && <SubjectView subject={subject} />
      )}
    </Page>
  );
}

function Results({
  people,
  plates,
  hasMore,
  typed,
}: OutputOf<'POST /v1/staff/desk/searches'> & { typed: string }) {
  const t = useTexts(texts);
  if (people.length + plates.length === 0)
    return (
      <Panel>
        <Empty
          icon={SearchX}
          title={t.noMatch}
          hint={isContactDetail(typed) ? t.noContactSearch : t.noMatchHint}
        />
      </Panel>
    );
  return (
    <Stack component="section" aria-label={t.results}>
      {hasMore && <Notice tone="warning">{t.tooMany}</Notice>}
      {plates.length > 0 && (
        <Panel>
          <Group>
            {plates.map((plate) => (
              <PlateLink key={plateKey(plate)} plate={plate} />
            ))}
          </Group>
        </Panel>
      )}
      <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
        {people.map((person) => (
          <PersonPanel key={person.id} person={person} />
        ))}
      </SimpleGrid>
    </Stack>
  );
}
