import { useByServerClock, useFormat, useTexts } from '@city/client';
import { dubaiDate } from '@city/domain';
import { Anchor, Group, Stack, Text } from '@mantine/core';
import { Link } from 'react-router';
import { Pill } from '../../ui/index.ts';
import { KEEP_FRESH, useDesk } from '../cases/index.ts';
import { useDueRenewalsQuery, useDueRenewalsState } from './queries.ts';
import { texts } from './texts.ts';

const RENEWALS_AT_HEAD = 3;

/** The last day of the permit that a renewal follows. */
export function Deadline({ day }: { day: string }) {
  const t = useTexts(texts);
  const shown = useFormat().date(day);
  const isOverdue = useByServerClock(dubaiDate) > day;
  return (
    <Pill tone={isOverdue ? 'bad' : 'warning'}>{isOverdue ? t.wasDue(shown) : t.due(shown)}</Pill>
  );
}

/** Draws nothing for a first application. The list that heads the queue keeps it fresh. */
export function RenewalDeadline({ id }: { id: string }) {
  const renewal = useDueRenewalsState().data?.find((each) => each.id === id);
  return renewal && <Deadline day={renewal.dueOn} />;
}

/** Heads the queue, which is in order of arrival and would hide what is urgent. */
export function DueRenewals() {
  const t = useTexts(texts);
  const { code } = useFormat();
  const { linkTo } = useDesk();
  const { data: renewals = [] } = useDueRenewalsQuery(undefined, KEEP_FRESH);
  if (renewals.length === 0) return null;
  return (
    <Stack gap={6} role="group" aria-label={t.dueRenewals}>
      <Text fw={600}>{t.dueRenewals}</Text>
      {renewals.slice(0, RENEWALS_AT_HEAD).map(({ id, reference, dueOn }) => (
        <Group key={id} justify="space-between" gap="xs">
          <Anchor component={Link} to={linkTo(id)}>
            {code(reference)}
          </Anchor>
          <Deadline day={dueOn} />
        </Group>
      ))}
    </Stack>
  );
}
