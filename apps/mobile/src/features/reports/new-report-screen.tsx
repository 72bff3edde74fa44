import { REPORT_TYPES, type ReportType } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FailureNotice, serverNow, useAppDispatch } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { LinkButton, ListRow, RowGroup, Screen, Skeleton } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { formTexts } from './form-texts.ts';
import { dropReport, useOutbox, useQueue } from './outbox.ts';
import { ReportForm } from './report-form.tsx';
import { ReportsScreen } from './reports-screen.tsx';
import { isQueued, isRefused, type Draft } from './unsent-report.ts';

const newDraft = (userId: string, type: ReportType): Draft => ({
  id: randomUUID(),
  userId,
  type,
  answers: {
    description: '',
    photoIds: [],
    seenAt: serverNow().toISOString(),
    hasPlate: false,
    emirate: 'dubai',
    code: '',
    number: '',
  },
});

export function NewReportScreen() {
  const t = useTexts(formTexts);
  const params = useLocalSearchParams<{ type?: string; edit?: string }>();
  const type = REPORT_TYPES.find((known) => known === params.type);
  if (!useOutbox().isRestored) {
    return (
      <Screen title={type && t.titles[type]}>
        <Skeleton />
      </Screen>
    );
  }
  if (type) return <DraftForm key={type} type={type} />;
  return params.edit ? <Correction key={params.edit} id={params.edit} /> : <ReportsScreen />;
}

/** Goes on with the form that was left unfinished, if there is one. */
function DraftForm({ type }: { type: ReportType }) {
  const t = useTexts(formTexts);
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const unsent = Object.values(useOutbox().reports);
  const [left] = useState(unsent.find((report) => report.type === type && !isQueued(report)));
  const [draft, setDraft] = useState(() => left ?? newDraft(userId, type));
  const startAgain = () => {
    setDraft(newDraft(userId, type));
    return dispatch(dropReport(draft));
  };
  return (
    <ReportForm key={draft.id} report={draft}>
      {draft === left && (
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

/** Only a refused report can be edited, since the server may already have any other. */
function Correction({ id }: { id: string }) {
  const [refused] = useState(useQueue().find((report) => report.id === id && isRefused(report)));
  if (!refused) return <ReportsScreen />;
  return (
    <ReportForm report={refused}>
      <FailureNotice error={refused.failure} />
    </ReportForm>
  );
}
