import { REPORT_TYPES } from '@city/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Screen, Skeleton } from '../../ui/index.ts';
import { DraftForm } from './draft-form.tsx';
import { formTexts } from './form-texts.ts';
import { useOutbox, useQueue } from './outbox.ts';
import { ReportForm } from './report-form.tsx';
import { ReportsScreen } from './reports-screen.tsx';
import { isRefused } from './unsent-report.ts';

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
