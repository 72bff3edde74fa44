import { Button } from '@mantine/core';
import { useState, type ComponentProps } from 'react';
import { ImportDialog } from './import-dialog.tsx';

/** For a page whose main action is another. */
export function ImportButton(dialog: Omit<ComponentProps<typeof ImportDialog>, 'onClose'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="light" onClick={() => setIsOpen(true)}>
        {dialog.title}
      </Button>
      {isOpen && <ImportDialog {...dialog} onClose={() => setIsOpen(false)} />}
    </>
  );
}
