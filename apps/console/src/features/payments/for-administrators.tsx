import { useTexts } from '@city/client';
import { Text } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useHasRole } from '../staff/index.ts';
import { texts } from './texts.ts';

/** Holds the buttons that move money. Finance staff, who only read the page, are told whom to ask. */
export function ForAdministrators({ children }: PropsWithChildren) {
  const t = useTexts(texts);
  return useHasRole('administrator') ? (
    children
  ) : (
    <Text c="dimmed" fz="xs">
      {t.askAdministrator}
    </Text>
  );
}
