import { useTexts } from '@city/client';
import { Button } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { commonTexts } from '../ui/index.ts';
import { ConfirmDialog } from './confirm-dialog.tsx';

type Props = Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'consequence' | 'send'>;

/** Ends a row of a table, and asks first. */
export function RemoveButton(dialog: Props) {
  const t = useTexts(commonTexts);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button size="xs" variant="subtle" color="bad" onClick={() => setIsAsking(true)}>
        {t.remove}
      </Button>
      {isAsking && (
        <ConfirmDialog {...dialog} submitLabel={t.remove} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
