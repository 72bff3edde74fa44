import type { Tone } from '@city/client';
import { Badge, Paper } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { PropsWithChildren } from 'react';

export function Pill({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return (
    <Badge
      variant="light"
      color={tone}
      tt="none"
      fz="xs"
      fw={600}
      lts={0}
      h={24}
      lh={1.8}
      flex="none"
    >
      {children}
    </Badge>
  );
}

export function Notice({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return (
    <Paper
      role={tone === 'bad' ? 'alert' : 'status'}
      p="sm"
      bg={`var(--${tone}Tint)`}
      c={`var(--${tone})`}
    >
      {children}
    </Paper>
  );
}

/** Says in passing that something was done. */
export function announce(message: string): void {
  notifications.show({ message, role: 'status', color: 'var(--good)', withCloseButton: false });
}
