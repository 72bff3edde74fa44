import { useFormat, useLocale, useTexts } from '@city/client';
import type { StoredFile } from '@city/contract';
import {
  FINE_STATUS_NAMES,
  FINE_STATUS_TONES,
  fineTotalFils,
  type DisputeOutcome,
} from '@city/domain';
import { Box, Stack } from '@mantine/core';
import { FailureNotice, HELD_STILL, Loaded } from '../../api/index.ts';
import { Fact, Notice, Pill, PlateView, ZoneSign, UserTextPanel } from '../../ui/index.ts';
import { CaseView, DecisionButtons, NoteDialog, TakeButton, useDecision } from '../cases/index.ts';
import { FileViewer } from '../files/index.ts';
import { Events } from './events.tsx';
import {
  useCloseDisputeMutation,
  useDisputeQuery,
  useTakeDisputeMutation,
  type OpenedDispute,
} from './queries.ts';
import { READY_NOTES } from './ready-notes.ts';
import { texts } from './texts.ts';

export function DisputeCase({ id }: { id: string }) {
  const query = useDisputeQuery({ params: { id } }, HELD_STILL);
  return <Loaded query={query}>{(opened) => <Review {...opened} />}</Loaded>;
}

function Review(opened: OpenedDispute) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const { id, version, reference, resident } = opened.case;
  const { isOwn, explanation } = opened.dispute;
  const params = { id };
  const decision = useDecision<DisputeOutcome>();
  const status = decision.dialog;
  const [take] = useTakeDisputeMutation();
  const [close] = useCloseDisputeMutation();

  const actions = (
    <>
      <TakeButton
        case={opened.case}
        onTake={() => decision.change(() => take({ params, body: { version } }))}
      />
      <DecisionButtons
        accept="upheld"
        reject="rejected"
        labelOf={(outcome) => t[outcome].open}
        onChoose={decision.show}
      />
    </>
  );

  return (
    <CaseView
      case={opened.case}
      actions={actions}
      notice={<FailureNotice error={decision.error} />}
      facts={<FineFacts {...opened} />}
    >
      <Stack>
        {!isOwn && <Notice tone="primary">{t.referred}</Notice>}
        {explanation && <UserTextPanel title={t.explanation} text={explanation} />}
        <Events {...opened} />
        <Exhibits {...opened} />
      </Stack>
      {status && (
        <NoteDialog
          {...decision.dialogProps}
          caseId={id}
          isDangerous={status === 'rejected'}
          title={t[status].title}
          submitLabel={t[status].submit}
          readyNotes={READY_NOTES[status]}
          residentLocale={resident.locale}
          onSubmit={(note) =>
            decision.close(
              () => close({ params, body: { version, status, note } }),
              t[status].done(code(reference)),
            )
          }
        >
          {status === 'upheld' && <Notice tone="primary">{t.refunds}</Notice>}
        </NoteDialog>
      )}
    </CaseView>
  );
}

function FineFacts({ case: { resident }, dispute, fine }: OpenedDispute) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, money } = useFormat();
  return (
    <>
      <Fact label={t.fine}>
        {code(fine.number)}{' '}
        <Pill tone={FINE_STATUS_TONES[fine.status]}>{FINE_STATUS_NAMES[fine.status][locale]}</Pill>
      </Fact>
      <Fact label={t.offence}>{fine.description[locale]}</Fact>
      <Fact label={t.amount}>{money(fineTotalFils(fine))}</Fact>
      <Fact label={t.plate}>
        <PlateView plate={fine.plate} />
      </Fact>
      <Fact label={t.place}>
        {fine.zoneId && <ZoneSign code={fine.zoneId} />} {fine.place[locale]}
      </Fact>
      {dispute.isOwn && <Fact label={t.driver}>{resident.name[locale]}</Fact>}
    </>
  );
}

/** The driver's files, and then the inspector's photo. */
function Exhibits({ dispute, fine }: OpenedDispute) {
  const photo: StoredFile = {
    id: fine.id,
    name: useTexts(texts).photo,
    contentType: 'image/jpeg',
    sizeBytes: 0,
  };
  const files = fine.hasPhoto ? [...dispute.files, photo] : dispute.files;
  if (files.length === 0) return null;
  return (
    <Box display="grid" h="56dvh" mih={360}>
      <FileViewer
        files={files}
        urlOf={({ id }) =>
          `/v1/staff/disputes/${dispute.id}/${id === photo.id ? 'photo' : `files/${id}`}`
        }
      />
    </Box>
  );
}
