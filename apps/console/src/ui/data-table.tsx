import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';

const LEAST_COLUMN_WIDTH = 100;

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
      <Table.ScrollContainer
        type="native"
        minWidth={Math.min(520, LEAST_COLUMN_WIDTH * (body[0]?.length ?? 0))}
        maxHeight={maxHeight}
        tabIndex={0}
      >
        <Table data={{ head, body }} />
      </Table.ScrollContainer>
    </>
  );
}
