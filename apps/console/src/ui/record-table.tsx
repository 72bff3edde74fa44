import { Paper, Stack, Text, useMatches } from '@mantine/core';
import type { ComponentProps } from 'react';
import { DataTable } from './data-table.tsx';
import { Fact, Facts } from './layout.tsx';

type Props = Omit<ComponentProps<typeof DataTable>, 'head' | 'maxHeight'> & { head: string[] };

/** A table too wide for a phone, where each row becomes a list of facts so that none is off screen. */
export function RecordTable(props: Props) {
  const { hint, head, body, rowIds } = props;
  const isNarrow = useMatches({ base: true, sm: false }, { getInitialValueInEffect: false });
  if (!isNarrow || body.length === 0) return <DataTable {...props} />;

  return (
    <Stack gap="xs">
      {hint && <Text c="dimmed">{hint}</Text>}
      {body.map((cells, row) => (
        <Paper key={rowIds?.[row] ?? row} p="sm" bg="var(--background)">
          <Facts>
            {head.map(
              (label, column) =>
                cells[column] !== undefined && (
                  <Fact key={column} label={label}>
                    {cells[column]}
                  </Fact>
                ),
            )}
          </Facts>
        </Paper>
      ))}
    </Stack>
  );
}
