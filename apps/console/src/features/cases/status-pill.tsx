import { useLocale, useTexts } from '@city/client';
import type { QueuedCase } from '@city/contract';
import { Pill } from '../../ui/index.ts';
import { useMe } from '../staff/index.ts';
import { useDesk } from './desk.ts';
import { texts } from './texts.ts';

export function StatusPill({ status }: { status: string }) {
  const locale = useLocale();
  const { statusNames, statusTones } = useDesk();
  return <Pill tone={statusTones[status] ?? 'muted'}>{statusNames[status]?.[locale]}</Pill>;
}

/** Who has an open case, if anyone does. */
export function useHolderText({ assignee, closedAt }: QueuedCase): string | undefined {
  const t = useTexts(texts);
  const me = useMe();
  if (!assignee || closedAt) return undefined;
  return assignee.id === me?.id ? t.withYou : t.withColleague(assignee.name);
}
