import type { Permit } from '@city/contract';
import {
  canCancelPermit,
  isConcession,
  isPermitGranted,
  isPermitOver,
  isRenewable,
} from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmRequestSheet, useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { CopyButton } from './copy-button.tsx';
import { permitLink, vehiclesLink } from './links.ts';
import { useCancelPermitMutation } from './queries.ts';
import { texts } from './texts.ts';

const SUBJECTS = { submitted: 'application', approved: 'permit', active: 'permit' } as const;
type Cancellable = keyof typeof SUBJECTS;

export function PermitActions({ permit }: { permit: Permit }) {
  const t = useTexts(texts);
  const now = useNow();
  const { id, status, renewalId } = permit;
  const [cancelling, setCancelling] = useState<Cancellable>();
  return (
    <>
      {isRenewable(permit, now) && <CopyButton id={id} label={t.renew} />}
      {renewalId !== null && (
        <Button
          kind="secondary"
          label={t.seeRenewal}
          onPress={() => router.push(permitLink(renewalId))}
        />
      )}
      {isPermitOver(status) && !renewalId && <CopyButton id={id} label={t.applyAgain} />}
      {isPermitGranted(status) && (
        <Button
          kind="secondary"
          label={isConcession(permit.type) ? t.switchCar : t.move}
          onPress={() => router.navigate(vehiclesLink(id))}
        />
      )}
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

function CancelSheet({ permit, status, onClose }: CancelProps) {
  const { id, fee, validFrom, validTo, renewalStartsOn } = permit;
  const t = useTexts(texts);
  const { date, dateRange, money } = useFormat();
  const [cancel, request] = useCancelPermitMutation();
  const { question, consequence } = t.cancelling[SUBJECTS[status]];
  const loss =
    status === 'approved' && validFrom && validTo
      ? t.losesTerm(dateRange(validFrom, validTo))
      : consequence;
  const aboutEarlier = status !== 'active' && renewalStartsOn && t.payFrom(date(renewalStartsOn));
  const aboutFee =
    fee && (status === 'submitted' ? t.refunded(money(fee.amountFils)) : t.notRefunded);
  return (
    <ConfirmRequestSheet
      title={question}
      consequence={[loss, aboutEarlier, aboutFee].filter(Boolean).join(' ')}
      confirm={{ label: t.cancelNow, onPress: () => cancel({ params: { id }, body: { status } }) }}
      keepLabel={t.keep}
      request={request}
      onClose={onClose}
    />
  );
}
