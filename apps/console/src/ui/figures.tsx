import { Group, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './layout.module.css';
import { Panel } from './layout.tsx';

export function Figure({
  label,
  value,
  remark,
}: {
  label: string;
  value: string;
  remark?: string;
}) {
  return (
    <Panel flex="1 1 12rem">
      <Text c="dimmed">{label}</Text>
      <Text fz="1.5rem" fw={600}>
        {value}
      </Text>
      {remark && (
        <Text c="dimmed" fz="xs">
          {remark}
        </Text>
      )}
    </Panel>
  );
}

export function PanelRow({
  name,
  remark,
  children,
}: PropsWithChildren<{ name: ReactNode; remark?: ReactNode }>) {
  return (
    // Not a `Group`, which leaves out a child that is 0.
    <div className={classes.row}>
      <Group gap="xs" fw={600} me="auto">
        {name}
      </Group>
      {remark && <Text c="dimmed">{remark}</Text>}
      {children}
    </div>
  );
}
