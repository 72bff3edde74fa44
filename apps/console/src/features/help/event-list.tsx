import { useFormat, useLocale, useTexts } from '@city/client';
import type { Sighting, TimelineEvent } from '@city/contract';
import { dubaiDate } from '@city/domain';
import { Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { History } from 'lucide-react';
import { useState } from 'react';
import { Empty, keepReferencesWhole, Pill } from '../../ui/index.ts';
import { AgentRefundDialog } from './agent-refund-dialog.tsx';
import { texts } from './texts.ts';

interface Props {
  events: TimelineEvent[];
  onAsk: (sighting: Sighting) => void;
}

export function EventList({ events, onAsk }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { date, money, time } = useFormat();
  const [refunding, setRefunding] = useState<TimelineEvent['refundable']>();
  if (events.length === 0) return <Empty icon={History} title={t.noEvents} />;

  const renderEvent = (
    { at, title, detail, amountFils, standing, refundable, sighting }: TimelineEvent,
    index: number,
  ) => (
    <Group
      key={index}
      role="listitem"
      py="xs"
      gap="xs"
      style={{ borderTop: '1px solid var(--line)' }}
    >
      <Text c="dimmed" w="3rem">
        {time(at)}
      </Text>
      <Box flex="1 1 12rem">
        <Text fw={600}>{title[locale]}</Text>
        <Text c="dimmed" fz="sm" style={{ overflowWrap: 'anywhere' }}>
          {keepReferencesWhole(detail[locale])}
        </Text>
      </Box>
      <Group gap="xs" ms="auto">
        {refundable && (
          <Button variant="subtle" size="xs" onClick={() => setRefunding(refundable)}>
            {t.refund}
          </Button>
        )}
        {sighting && (
          <Button variant="subtle" size="xs" onClick={() => onAsk(sighting)}>
            {t.wasCovered}
          </Button>
        )}
        {standing && <Pill tone={standing.tone}>{standing.name[locale]}</Pill>}
        {amountFils !== undefined && <Text fw={600}>{money(amountFils)}</Text>}
      </Group>
    </Group>
  );
  return (
    <Stack>
      {[...Map.groupBy(events, ({ at }) => dubaiDate(at))].map(([day, ofDay]) => (
        <div key={day}>
          <Title order={3} size="md" mb={4}>
            {date(day)}
          </Title>
          <div role="list">{ofDay.map(renderEvent)}</div>
        </div>
      ))}
      {refunding && <AgentRefundDialog {...refunding} onClose={() => setRefunding(undefined)} />}
    </Stack>
  );
}
