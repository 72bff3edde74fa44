import type { Permit } from '@city/contract';
import { canCancelPermit, isPermitOver, isRenewable } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmRequestSheet, serverNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { CopyButton } from './copy-button.tsx';
import { permitLink } from './links.ts';
import { useCancelPermitMutation } from './queries.ts';
import { texts } from './texts.ts';

const SUBJECTS = { submitted: 'application', approved: 'permit', active: 'permit' } as const;
type Cancellable = keyof typeof SUBJECTS;

export function PermitActions({ permit }: { permit: Permit }) {
  const t = useTexts(texts);
  const { id, status, renewalId } = permit;
  const [cancelling, setCancelling] = useState<Cancellable>();
  return (
    <>
      {isRenewable(permit, serverNow()) && <CopyButton id={id} label={t.renew} />}
      {renewalId !== null && (
        <Button
          kind="secondary"
          label={t.seeRenewal}
          onPress={() => router.push(permitLink(renewalId))}
        />
      )}
      {isPermitOver(status) && !renewalId && <CopyButton id={id} label={t.applyAgain} />}
      {canCancelPermit(status) && (
        <Button
          kind="quietDanger"
          label={t.cancelling[SUBJECTS[status]].label}
          onPress={() => setCancelling(status)}
        />
      )}
      {cancelling && status !== 'cancelled' && (
        <CancelSheet permit={permit} status={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </>
  );
}

interface CancelProps {
  permit: Permit;
  /** As it was when the user asked. */
  status: Cancellable;
  onClose: () => void;
}

function CancelSheet({ permit: { id, fee }, status, onClose }: CancelProps) {
  const t = useTexts(texts);
  const { money } = useFormat();
  const [cancel, request] = useCancelPermitMutation();
  const { question, consequence } = t.cancelling[SUBJECTS[status]];
  const aboutFee =
    fee && (status === 'submitted' ? t.refunded(money(fee.amountFils)) : t.notRefunded);
  return (
    <ConfirmRequestSheet
      title={question}
      consequence={aboutFee ? `${consequence} ${aboutFee}` : consequence}
      confirm={{ label: t.cancelNow, onPress: () => cancel({ params: { id }, body: { status } }) }}
      keepLabel={t.keep}
      request={request}
      onClose={onClose}
    />
  );
}
