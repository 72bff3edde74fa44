import { Text } from '@mantine/core';
import { useState, type PropsWithChildren } from 'react';
import { FormDialog } from '../ui/index.ts';
import { FailureNotice } from './loaded.tsx';

interface Props {
  title: string;
  consequence: string;
  submitLabel: string;
  /** Resolves to undefined when a field must be put right first. */
  send: () => Promise<{ error?: unknown } | undefined>;
  onClose: () => void;
}

/** Asks before a request that cannot be undone, and closes when it has succeeded. */
export function ConfirmDialog({
  consequence,
  send,
  children,
  ...dialog
}: PropsWithChildren<Props>) {
  const [{ isBusy = false, error }, setState] = useState<{ isBusy?: boolean; error?: unknown }>({});
  const submit = async () => {
    setState({ isBusy: true });
    const result = await send();
    if (result && !result.error) dialog.onClose();
    else setState({ error: result?.error });
  };
  return (
    <FormDialog {...dialog} isDangerous isBusy={isBusy} onSubmit={submit}>
      <Text>{consequence}</Text>
      {children}
      <FailureNotice error={error} />
    </FormDialog>
  );
}
