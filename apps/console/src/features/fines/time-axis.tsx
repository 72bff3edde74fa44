import { useFormat } from '@city/client';
import { addMs, MINUTE_MS, msBetween, NEARBY_SESSION_MINUTES } from '@city/domain';
import { Group, Text } from '@mantine/core';
import classes from './time-axis.module.css';

const REACH_MS = NEARBY_SESSION_MINUTES * MINUTE_MS;
const NARROWEST_LABELLED_PERCENT = 12;

interface Props {
  centre: string;
  /** An end that is null runs off the axis. */
  spans: { from: string | null; until: string | null; zoneId: string | null }[];
}

/** A picture of what the rows beneath it say in words. */
export function TimeAxis({ centre, spans }: Props) {
  const { dateTime, time } = useFormat();
  const percentAt = (instant: string) =>
    Math.min(100, Math.max(0, 50 + (50 * msBetween(centre, instant)) / REACH_MS));

  return (
    <>
      <div aria-hidden className={classes.axis}>
        {spans.map(({ from, until, zoneId }, index) => {
          const [start, end] = [from ? percentAt(from) : 0, until ? percentAt(until) : 100];
          return (
            <div
              key={index}
              className={classes.span}
              style={{ marginInlineStart: `${start}%`, width: `${end - start}%` }}
            >
              {end - start >= NARROWEST_LABELLED_PERCENT && <span>{zoneId}</span>}
            </div>
          );
        })}
      </div>
      <Group justify="space-between" c="dimmed" mb="xs">
        <Text>{time(addMs(centre, -REACH_MS))}</Text>
        <Text c="var(--bad)" fw={600}>
          {dateTime(centre)}
        </Text>
        <Text>{time(addMs(centre, REACH_MS))}</Text>
      </Group>
    </>
  );
}
