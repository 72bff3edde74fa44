import { useFormat, useLocale, useNow } from '@city/client';
import type { QueuedCase } from '@city/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS, msBetween } from '@city/domain';
import type { MouseEvent } from 'react';
import { Link } from 'react-router';
import { readAhead } from '../../api/index.ts';
import { Pill } from '../../ui/index.ts';
import classes from './cases.module.css';
import { useDesk } from './desk.ts';
import { StatusPill, useHolderText } from './status-pill.tsx';

const OVERDUE_DAYS = 3;

function keepInView(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

export function QueueRow({
  queued,
  link,
  isOpen,
}: {
  queued: QueuedCase;
  link: string;
  isOpen: boolean;
}) {
  const locale = useLocale();
  const { code } = useFormat();
  const { categoryNames, caseEndpoint, RowNote } = useDesk();
  const holder = useHolderText(queued);
  // Each reading is audited, so it starts only with a click that opens the case in this tab.
  const startReading = ({ altKey, ctrlKey, metaKey, shiftKey }: MouseEvent) => {
    if (!(isOpen || altKey || ctrlKey || metaKey || shiftKey))
      readAhead(caseEndpoint, { params: { id: queued.id } });
  };
  return (
    <Link
      to={link}
      className={classes.row}
      onClick={startReading}
      {...(isOpen && { 'aria-current': true, ref: keepInView })}
    >
      <div>
        <p className={classes.category}>{categoryNames[queued.category]?.[locale]}</p>
        <p className={classes.reference}>
          {[code(queued.reference), holder].filter(Boolean).join(' · ')}
        </p>
        {RowNote && !queued.closedAt && <RowNote id={queued.id} />}
      </div>
      {queued.closedAt ? <StatusPill status={queued.status} /> : <Age since={queued.openedAt} />}
    </Link>
  );
}

function Age({ since }: { since: string }) {
  const format = useFormat();
  const now = useNow();
  const ageIn = (unitMs: number) => Math.floor(msBetween(since, now) / unitMs);
  const [days, hours] = [ageIn(DAY_MS), ageIn(HOUR_MS)];
  if (days > 0)
    return <Pill tone={days < OVERDUE_DAYS ? 'warning' : 'bad'}>{format.days(days)}</Pill>;
  return (
    <Pill tone="primary">
      {format.duration(hours > 0 ? hours * 60 : Math.max(1, ageIn(MINUTE_MS)))}
    </Pill>
  );
}
