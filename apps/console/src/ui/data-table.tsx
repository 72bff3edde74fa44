import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  hint?: string;
  head?: ReactNode[];
  body: ReactNode[][];
  /** Shown in place of a table with no rows. */
  empty?: ReactNode;
  maxHeight?: number;
}

/** In a narrow window it scrolls sideways, by keyboard too, so that the page need not. */
export function DataTable({ hint, head, body, empty, maxHeight }: Props) {
  if (body.length === 0) return empty;
  return (
    <>
      {hint && (
        <Text c="dimmed" mb="xs">
          {hint}
        </Text>
      )}
      <Table.ScrollContainer type="native" minWidth={520} maxHeight={maxHeight} tabIndex={0}>
        <Table data={{ head, body }} />
      </Table.ScrollContainer>
    </>
  );
}
