import { Text } from '@mantine/core';
import { useState, type PropsWithChildren } from 'react';
import { FormDialog } from '../ui/index.ts';
import { FailureNotice } from './loaded.tsx';

interface Props {
  title: string;
  consequence: string;
  submitLabel: string;
  send: () => Promise<{ error?: unknown }>;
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
    if (result.error) setState(result);
    else dialog.onClose();
  };
  return (
    <FormDialog {...dialog} isDangerous isBusy={isBusy} onSubmit={submit}>
      <Text>{consequence}</Text>
      {children}
      <FailureNotice error={error} />
    </FormDialog>
  );
}
