import { useFormat, useTexts } from '@city/client';
import { Text } from '@mantine/core';
import { FailureNotice, HELD_STILL, Loaded } from '../../api/index.ts';
import { Notice } from '../../ui/index.ts';
import { CaseView, DecisionButtons, NoteDialog, TakeButton, useDecision } from '../cases/index.ts';
import { FileViewer } from '../files/index.ts';
import { ApprovalDialog } from './approval-dialog.tsx';
import { PermitFacts } from './permit-facts.tsx';
import {
  useApplicationQuery,
  useApprovePermitMutation,
  useRejectPermitMutation,
  useTakePermitMutation,
  type Application,
} from './queries.ts';
import { REJECTION_REASONS, texts } from './texts.ts';

export function PermitCase({ id }: { id: string }) {
  const query = useApplicationQuery({ params: { id } }, HELD_STILL);
  return <Loaded query={query}>{(application) => <Review application={application} />}</Loaded>;
}

function Review({ application }: { application: Application }) {
  const t = useTexts(texts);
  const { code, money } = useFormat();
  const { case: opened, permit } = application;
  const { id, version, reference } = opened;
  const params = { id };
  const decision = useDecision<'approve' | 'reject'>();
  const [take] = useTakePermitMutation();
  const [approve] = useApprovePermitMutation();
  const [reject] = useRejectPermitMutation();

  const actions = (
    <>
      <TakeButton
        case={opened}
        onTake={() => decision.change(() => take({ params, body: { version } }))}
      />
      <DecisionButtons
        accept="approve"
        reject="reject"
        labelOf={(outcome) => t[outcome]}
        onChoose={decision.show}
      />
    </>
  );
  return (
    <CaseView
      case={opened}
      actions={actions}
      notice={
        <>
          <FailureNotice error={decision.error} />
          {application.wasConfirmed && <Notice tone="good">{t.confirmed}</Notice>}
        </>
      }
      facts={<PermitFacts application={application} />}
    >
      <FileViewer
        files={permit.documents}
        urlOf={(file) => `/v1/staff/permits/${id}/documents/${file.id}`}
      />
      {decision.dialog === 'approve' && (
        <ApprovalDialog
          {...decision.dialogProps}
          permit={permit}
          onSubmit={(validity) =>
            decision.close(
              () => approve({ params, body: { version, ...validity } }),
              t.approved(code(reference)),
            )
          }
        />
      )}
      {decision.dialog === 'reject' && (
        <NoteDialog
          {...decision.dialogProps}
          caseId={id}
          isDangerous
          title={t.rejectTitle}
          submitLabel={t.rejectAndNext}
          readyNotes={REJECTION_REASONS}
          residentLocale={opened.resident.locale}
          onSubmit={(reason) =>
            decision.close(
              () => reject({ params, body: { version, reason } }),
              t.rejected(code(reference)),
            )
          }
        >
          {permit.fee && <Text c="dimmed">{t.willRefund(money(permit.fee.amountFils))}</Text>}
        </NoteDialog>
      )}
    </CaseView>
  );
}
