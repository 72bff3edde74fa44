import { useTexts } from '@city/client';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { commonTexts } from '../ui/index.ts';
import { ConfirmEditDialog, type ReadyEdit } from './edit-dialog.tsx';
import type { EditRoute } from './use-edit.ts';

/** Ends a row of a table, and asks first. */
export function RemoveButton<R extends EditRoute>(dialog: ReadyEdit<R>) {
  const t = useTexts(commonTexts);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button size="xs" variant="subtle" color="bad" onClick={() => setIsAsking(true)}>
        {t.remove}
      </Button>
      {isAsking && (
        <ConfirmEditDialog {...dialog} submitLabel={t.remove} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
