import { useTexts } from '@city/client';
import type { ComponentProps } from 'react';
import { ConfirmDialog } from '../../api/index.ts';
import { NoteField } from '../../ui/index.ts';
import { useDraft } from '../staff/index.ts';
import { texts } from './texts.ts';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'send'> {
  paymentId: string;
  send: (reason: string) => Promise<{ error?: unknown } | undefined>;
}

/** Asks why, before a decision about someone's money. */
export function ReasonDialog({ paymentId, send, children, ...dialog }: Props) {
  const t = useTexts(texts);
  const [reason, setReason] = useDraft(paymentId, '');
  return (
    <ConfirmDialog {...dialog} send={() => send(reason)}>
      {children}
      <NoteField label={t.reason} value={reason} onChange={setReason} />
    </ConfirmDialog>
  );
}
