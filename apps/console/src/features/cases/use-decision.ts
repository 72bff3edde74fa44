import { asFailure } from '@city/client';
import { useState } from 'react';
import { announce } from '../../ui/index.ts';
import { useDesk } from './desk.ts';

interface Request {
  unwrap(): Promise<unknown>;
}

/** The state of deciding one case: which of its dialogs is open, and how the last request went. */
export function useDecision<Dialog extends string>() {
  const { openNext } = useDesk();
  const [dialog, setDialog] = useState<Dialog>();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  const show = (next?: Dialog) => {
    setDialog(next);
    setError(undefined);
  };

  async function attempt(work: () => Promise<unknown>) {
    if (isBusy) return;
    setIsBusy(true);
    try {
      await work();
      setError(undefined);
    } catch (failure) {
      // Any other failure leaves the dialog open, with what was typed.
      if (asFailure(failure).code === 'caseChanged') setDialog(undefined);
      setError(failure);
    }
    setIsBusy(false);
  }

  return {
    dialog,
    show,
    /** For the case itself. While a dialog is open, the failure is shown there. */
    error: dialog ? undefined : error,
    dialogProps: { isBusy, error, onClose: () => show() },
    /** A step after which the case stays open. */
    change: (send: () => Request) => attempt(() => send().unwrap()),
    /** A step that closes the case, says so, and opens the next. */
    close: (send: () => Request, done: string) =>
      attempt(async () => {
        await send().unwrap();
        setDialog(undefined);
        announce(done);
        await openNext();
      }),
  };
}
