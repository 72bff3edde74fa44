import type { Report } from '@city/contract';
import { hasPassed, reopeningDeadline } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmRequestSheet, useAppDispatch, useByServerClock } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, ConfirmSheet, goBack, Text } from '../../ui/index.ts';
import { editLink } from './links.ts';
import { dropReport } from './outbox.ts';
import { useReopenReportMutation } from './queries.ts';
import { texts } from './texts.ts';
import { isRefused, type QueuedReport } from './unsent-report.ts';

export function UnsentActions({ report }: { report: QueuedReport }) {
  const t = useTexts(texts);
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const remove = () => {
    setIsAsking(false);
    goBack();
    return dispatch(dropReport(report));
  };
  return (
    <>
      {isRefused(report) && (
        <Button label={t.edit} onPress={() => router.push(editLink(report.id))} />
      )}
      <Button kind="quietDanger" label={t.delete} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t.deleteQuestion}
          consequence={
            report.wasSent && !isRefused(report) ? t.mayHaveArrived : t.deleteConsequence
          }
          confirm={{ label: t.deleteNow, onPress: remove }}
          keepLabel={t.keep}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function NotFixedButton({ report: { id, timeline } }: { report: Report }) {
  const t = useTexts(texts);
  const { dateTime } = useFormat();
  const [isAsking, setIsAsking] = useState(false);
  const [reopen, request] = useReopenReportMutation();
  const deadline = reopeningDeadline(timeline);
  const isOver = useByServerClock((now) => hasPassed(deadline ?? now, now));
  if (!deadline || isOver) return null;
  return (
    <>
      <Text variant="caption" centred>
        {t.reopenUntil(dateTime(deadline))}
      </Text>
      <Button kind="secondary" label={t.notFixed} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmRequestSheet
          title={t.reopenQuestion}
          consequence={t.reopenConsequence}
          confirm={{ label: t.reopenNow, onPress: () => reopen({ params: { id } }) }}
          keepLabel={t.keepClosed}
          request={request}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
