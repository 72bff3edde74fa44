import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Notice, RecordTable } from '../../ui/index.ts';
import { ReasonDialog } from './reason-dialog.tsx';

interface Props<Row, Action extends string> {
  rows: Row[];
  head: string[];
  none: string;
  cellsOf: (row: Row) => ReactNode[];
  /** Names the row in the dialog, which covers the table. */
  titleOf: (row: Row) => string;
  actions: Record<Action, { name: string; consequence: string }>;
  /** Words to show in place of an action that this row does not allow. */
  objectionTo?: (row: Row, action: Action) => string | false;
  send: (row: Row, action: Action, reason: string) => Promise<{ error?: unknown }>;
}

/** Sums of money that each wait for a decision, which needs a reason. */
export function DecisionTable<Row extends { id: string }, Action extends string>({
  rows,
  head,
  none,
  cellsOf,
  titleOf,
  actions,
  objectionTo,
  send,
}: Props<Row, Action>) {
  const [chosen, setChosen] = useState<{ row: Row; action: Action }>();
  const buttonsFor = (row: Row) => (
    <Group gap="xs">
      {(Object.keys(actions) as Action[]).map((action) => {
        const objection = objectionTo?.(row, action);
        return objection ? (
          <Text key={action} c="dimmed" fz="xs">
            {objection}
          </Text>
        ) : (
          <Button key={action} variant="light" size="xs" onClick={() => setChosen({ row, action })}>
            {actions[action].name}
          </Button>
        );
      })}
    </Group>
  );
  return (
    <>
      <RecordTable
        head={head}
        body={rows.map((row) => [...cellsOf(row), buttonsFor(row)])}
        rowIds={rows.map(({ id }) => id)}
        empty={<Notice tone="good">{none}</Notice>}
      />
      {chosen && (
        <ReasonDialog
          paymentId={`${chosen.row.id} ${chosen.action}`}
          title={titleOf(chosen.row)}
          consequence={actions[chosen.action].consequence}
          submitLabel={actions[chosen.action].name}
          send={(reason) => send(chosen.row, chosen.action, reason)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
