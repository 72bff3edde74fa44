import { useTexts } from '@city/client';
import { MAX_NOTE_LENGTH } from '@city/domain';
import { TextInput } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { ConfirmDialog } from '../../api/index.ts';
import { texts } from './texts.ts';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'send'> {
  send: (reason: string) => Promise<{ error?: unknown }>;
}

/** Asks why, before a decision about someone's money. */
export function ReasonDialog({ send, ...dialog }: Props) {
  const t = useTexts(texts);
  const [reason, setReason] = useState('');
  return (
    <ConfirmDialog {...dialog} send={() => send(reason)}>
      <TextInput
        data-autofocus
        dir="auto"
        label={t.reason}
        maxLength={MAX_NOTE_LENGTH}
        value={reason}
        onChange={({ target }) => setReason(target.value)}
      />
    </ConfirmDialog>
  );
}
