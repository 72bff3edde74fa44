import { addMinutes, hasPassed, type Instant, type ReportType } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
// oxlint-disable-next-line no-restricted-imports -- It is read once, as a draft is opened.
import { serverNow, useAppDispatch, useNow } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { LinkButton, ListRow, RowGroup } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { formTexts } from './form-texts.ts';
import { OldDraft } from './old-draft.tsx';
import { dropReport, useOutbox } from './outbox.ts';
import { ReportForm } from './report-form.tsx';
import { hasSubstance, isQueued, type Draft } from './unsent-report.ts';

/** After this long, the reporter may well be somewhere else, looking at something else. */
const FRESH_MINUTES = 10;

const isOld = (moment: Instant, now: Date) => hasPassed(addMinutes(moment, FRESH_MINUTES), now);

function newDraft(userId: string, type: ReportType): Draft {
  const now = serverNow().toISOString();
  return {
    id: randomUUID(),
    userId,
    type,
    startedAt: now,
    answers: {
      description: '',
      photoIds: [],
      seenAt: now,
      hasPlate: false,
      emirate: 'dubai',
      code: '',
      number: '',
    },
  };
}

/**
 * The clock jumps when the app wakes, or first hears the server's time. A form that was left open
 * until then is opened anew, as if it had been closed.
 */
export function DraftForm({ type }: { type: ReportType }) {
  const now = useNow();
  const [watched, setWatched] = useState({ until: now, absences: 0 });
  if (now > watched.until)
    setWatched({ until: now, absences: watched.absences + Number(isOld(watched.until, now)) });
  return <OpenedDraft key={watched.absences} type={type} />;
}

/** Goes on with the form that was left unfinished, if there is one. */
function OpenedDraft({ type }: { type: ReportType }) {
  const t = useTexts(formTexts);
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const unsent = Object.values(useOutbox().reports);
  const [left] = useState(unsent.find((report) => report.type === type && !isQueued(report)));
  const [isStale, setIsStale] = useState(
    () => left && isOld(left.startedAt ?? left.answers.seenAt, serverNow()),
  );
  const abandoned = left && isStale && !hasSubstance(left.answers) ? left : undefined;
  const [draft, setDraft] = useState<Draft>(() =>
    left && !abandoned ? left : newDraft(userId, type),
  );
  useEffect(() => {
    if (abandoned) void dispatch(dropReport(abandoned));
  }, [abandoned, dispatch]);

  const startAgain = () => {
    setDraft(newDraft(userId, type));
    return dispatch(dropReport(draft));
  };
  const goOn = (chosen: Draft) => {
    setDraft(chosen);
    setIsStale(false);
  };

  const isRestored = draft.id === left?.id;
  if (isRestored && isStale)
    return <OldDraft draft={draft} onGoOn={goOn} onStartAgain={startAgain} />;
  return (
    <ReportForm key={draft.id} report={draft}>
      {isRestored && (
        <RowGroup>
          <ListRow
            detail={t.draftKept}
            trailing={<LinkButton label={t.startAgain} onPress={startAgain} />}
          />
        </RowGroup>
      )}
    </ReportForm>
  );
}
