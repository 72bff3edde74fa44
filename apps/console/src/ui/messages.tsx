import type { Tone } from '@city/client';
import { Paper } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { PropsWithChildren } from 'react';
import classes from './messages.module.css';

export function Pill({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return (
    <span
      className={classes.pill}
      style={{ background: `var(--${tone}Tint)`, color: `var(--${tone})` }}
    >
      {children}
    </span>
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
