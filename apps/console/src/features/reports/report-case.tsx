import { useFormat, useTexts } from '@city/client';
import { REPORT_TYPE_NAMES, typeOfReport, type ReportOutcome } from '@city/domain';
import { Box, Stack } from '@mantine/core';
import { useState } from 'react';
import { FailureNotice, HELD_STILL, Loaded } from '../../api/index.ts';
import { Fact, Notice, PlateView, UserTextPanel } from '../../ui/index.ts';
import { CaseView, DecisionButtons, NoteDialog, TakeButton, useDecision } from '../cases/index.ts';
import { FileViewer } from '../files/index.ts';
import {
  useCloseReportsMutation,
  useReportQuery,
  useTakeReportMutation,
  type OpenedReport,
} from './queries.ts';
import { READY_NOTES } from './ready-notes.ts';
import { NearbyReports, SurroundingsMap } from './surroundings.tsx';
import { texts } from './texts.ts';

export function ReportCase({ id }: { id: string }) {
  const query = useReportQuery({ params: { id } }, HELD_STILL);
  return <Loaded query={query}>{(opened) => <Review {...opened} />}</Loaded>;
}

function Review({ case: opened, report, nearby }: OpenedReport) {
  const t = useTexts(texts);
  const { code, list } = useFormat();
  const { id, version } = opened;
  const params = { id };
  const decision = useDecision<ReportOutcome>();
  const status = decision.dialog;
  const [take] = useTakeReportMutation();
  const [close] = useCloseReportsMutation();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const chosen = nearby.filter((other) => chosenIds.includes(other.id));
  const references = list([report, ...chosen].map(({ reference }) => code(reference)));
  const versions = chosen.map((other) => ({ id: other.id, version: other.version }));

  const actions = (
    <>
      <TakeButton
        case={opened}
        label={t.start}
        onTake={() => decision.change(() => take({ params, body: { version } }))}
      />
      <DecisionButtons
        accept="resolved"
        reject="rejected"
        labelOf={(outcome) => t[outcome].open}
        onChoose={decision.show}
      />
    </>
  );
  return (
    <CaseView
      case={opened}
      actions={actions}
      notice={<FailureNotice error={decision.error} />}
      facts={<ReportFacts case={opened} report={report} />}
      aside={<SurroundingsMap report={report} nearby={nearby} />}
    >
      <Stack>
        {report.description && <UserTextPanel title={t.description} text={report.description} />}
        <NearbyReports
          nearby={nearby}
          chosenIds={chosenIds}
          onChoose={opened.closedAt ? undefined : setChosenIds}
        />
        {report.photos.length === 0 ? (
          <Notice tone="muted">{t.noPhotos}</Notice>
        ) : (
          <Box display="grid" h="56dvh" mih={360}>
            <FileViewer
              files={report.photos.map((photo, index) => ({ ...photo, name: t.photo(index + 1) }))}
              urlOf={(photo) => `/v1/staff/reports/${id}/photos/${photo.id}`}
            />
          </Box>
        )}
      </Stack>
      {status && (
        <NoteDialog
          {...decision.dialogProps}
          caseId={id}
          isDangerous={status === 'rejected'}
          title={t[status].title}
          submitLabel={t[status].submit}
          readyNotes={READY_NOTES[typeOfReport(report.category)][status]}
          residentLocale={opened.resident.locale}
          onSubmit={(note) =>
            decision.close(
              () => close({ params, body: { version, status, note, nearby: versions } }),
              t[status].done(references),
            )
          }
        >
          {chosen.length > 0 && <Notice tone="primary">{t.closesAll(references)}</Notice>}
        </NoteDialog>
      )}
    </CaseView>
  );
}

function ReportFacts({ case: opened, report }: Omit<OpenedReport, 'nearby'>) {
  const t = useTexts(texts);
  const { code, dateTime } = useFormat();
  const { category, madeAt, seenAt, plate, point } = report;
  return (
    <>
      <Fact label={t.type}>{useTexts(REPORT_TYPE_NAMES[typeOfReport(category)])}</Fact>
      <Fact label={t.reporter}>{useTexts(opened.resident.name)}</Fact>
      <Fact label={t.made}>{dateTime(madeAt)}</Fact>
      {seenAt && <Fact label={t.seen}>{dateTime(seenAt)}</Fact>}
      {plate && (
        <Fact label={t.plate}>
          <PlateView plate={plate} />
        </Fact>
      )}
      <Fact label={t.position}>
        {code(`${point.latitude.toFixed(5)}, ${point.longitude.toFixed(5)}`)}
      </Fact>
    </>
  );
}
