import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DataTable, Notice } from '../../ui/index.ts';
import { ReasonDialog } from './reason-dialog.tsx';

interface Props<Row, Action extends string> {
  rows: Row[];
  head: string[];
  none: string;
  cellsOf: (row: Row) => ReactNode[];
  actions: Record<Action, { name: string; consequence: string }>;
  send: (id: string, action: Action, reason: string) => Promise<{ error?: unknown }>;
}

/** Sums of money that each wait for a decision, which needs a reason. */
export function DecisionTable<Row extends { id: string }, Action extends string>({
  rows,
  head,
  none,
  cellsOf,
  actions,
  send,
}: Props<Row, Action>) {
  const [chosen, setChosen] = useState<{ id: string; action: Action }>();
  const buttonsFor = ({ id }: Row) => (
    <Group gap="xs">
      {(Object.keys(actions) as Action[]).map((action) => (
        <Button key={action} variant="light" size="xs" onClick={() => setChosen({ id, action })}>
          {actions[action].name}
        </Button>
      ))}
    </Group>
  );
  return (
    <>
      <DataTable
        head={head}
        body={rows.map((row) => [...cellsOf(row), buttonsFor(row)])}
        empty={<Notice tone="good">{none}</Notice>}
      />
      {chosen && (
        <ReasonDialog
          paymentId={chosen.id}
          title={actions[chosen.action].name}
          consequence={actions[chosen.action].consequence}
          submitLabel={actions[chosen.action].name}
          send={(reason) => send(chosen.id, chosen.action, reason)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
