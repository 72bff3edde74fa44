import { useLocale, useTexts } from '@city/client';
import type { Localised } from '@city/domain';
import { Box, Button, Group, Text } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { commonTexts, Notice } from '../ui/index.ts';
import { FailureNotice } from './loaded.tsx';
import type { Edit } from './use-edit.ts';

/** Its child is the button that goes ahead, where there is no dialog to hold that. */
export function Effects({ effects, children }: PropsWithChildren<{ effects: Localised[] }>) {
  const locale = useLocale();
  if (effects.length === 0) return children && <Group justify="end">{children}</Group>;
  return (
    <Notice tone="warning">
      <Group justify="space-between">
        <Box flex="1 1 14rem">
          {effects.map((effect, index) => (
            <Text key={index} fw={index === 0 ? 600 : undefined}>
              {effect[locale]}
            </Text>
          ))}
        </Box>
        {children}
      </Group>
    </Notice>
  );
}

/** Whom an edit affects, or why it cannot be saved. */
export function EditReview({ edit, children }: PropsWithChildren<{ edit: Edit }>) {
  const t = useTexts(commonTexts);
  return (
    <>
      <FailureNotice error={edit.error} />
      {edit.hasConflict ? (
        <Button variant="light" loading={edit.isBusy} onClick={edit.readAgain}>
          {t.goOnFromTheirs}
        </Button>
      ) : (
        <Effects effects={edit.effects ?? []}>{children}</Effects>
      )}
    </>
  );
}
