import { useFormat, useTexts } from '@city/client';
import { Button, Text } from '@mantine/core';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { Notice, useKeys } from '../../ui/index.ts';
import { CaseView, NoteDialog, TakeButton, useDecision } from '../cases/index.ts';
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
  const query = useApplicationQuery({ params: { id } });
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
  useKeys(
    opened.closedAt ? {} : { A: () => decision.show('approve'), R: () => decision.show('reject') },
  );

  const actions = (
    <>
      <TakeButton
        case={opened}
        onTake={() => decision.change(() => take({ params, body: { version } }))}
      />
      <Button variant="light" color="bad" onClick={() => decision.show('reject')}>
        {t.reject}
      </Button>
      <Button onClick={() => decision.show('approve')}>{t.approve}</Button>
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
