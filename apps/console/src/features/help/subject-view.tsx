import { useTexts } from '@city/client';
import type { Sighting } from '@city/contract';
import { PLATE_KEY_PATTERN, plateOfKey, TIMELINE_GROUPS } from '@city/domain';
import { Box, Group, Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import { HELD_STILL, Loaded, MorePages } from '../../api/index.ts';
import { DAY_FIELD, Panel, PlateView, Toggle } from '../../ui/index.ts';
import { CoverQuestion } from './cover-question.tsx';
import { EventList } from './event-list.tsx';
import { PersonPanel } from './person-panel.tsx';
import { useTimelineInfiniteQuery } from './queries.ts';
import { texts } from './texts.ts';

const GROUPS = ['all', ...TIMELINE_GROUPS] as const;

/** One person's timeline or one plate's, and beside it who they are and the question of cover. */
export function SubjectView({ subject, hidesPeople }: { subject: string; hidesPeople?: boolean }) {
  const t = useTexts(texts);
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('all');
  const [day, setDay] = useState('');
  const [sighting, setSighting] = useState<Sighting>();
  const query = useTimelineInfiniteQuery(
    {
      params: { subject },
      query: { group: group === 'all' ? undefined : group, day: day || undefined },
    },
    HELD_STILL,
  );
  const people = query.data?.pages[0]?.people ?? [];
  const plates = PLATE_KEY_PATTERN.test(subject)
    ? [plateOfKey(subject)]
    : people.flatMap(({ vehicles }) => vehicles.map(({ plate }) => plate));

  return (
    <Group align="start">
      <Panel title={t.timeline} flex="3 1 26rem" miw={0}>
        <Group justify="space-between" mb="sm">
          <Group gap={2}>
            {PLATE_KEY_PATTERN.test(subject) && (
              <Box me="sm">
                <PlateView plate={plateOfKey(subject)} />
              </Box>
            )}
            {GROUPS.map((each) => (
              <Toggle key={each} isOn={each === group} onClick={() => setGroup(each)}>
                {t.groups[each]}
              </Toggle>
            ))}
          </Group>
          <TextInput
            {...DAY_FIELD}
            size="xs"
            aria-label={t.upTo}
            title={t.upTo}
            value={day}
            onChange={({ target }) => setDay(target.value)}
          />
        </Group>
        <Loaded query={query}>
          {({ pages }) => (
            <EventList events={pages.flatMap((page) => page.events)} onAsk={setSighting} />
          )}
        </Loaded>
        <MorePages query={query} />
      </Panel>
      <Stack flex="1 1 18rem" miw={0}>
        {!hidesPeople && people.map((person) => <PersonPanel key={person.id} person={person} />)}
        {(plates.length > 0 || sighting) && (
          <CoverQuestion key={JSON.stringify(sighting)} plates={plates} sighting={sighting} />
        )}
      </Stack>
    </Group>
  );
}
