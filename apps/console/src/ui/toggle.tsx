import { Button } from '@mantine/core';
import type { PropsWithChildren } from 'react';

/** One of a row of small choices, such as a queue's views. */
export function Toggle({
  isOn,
  ...button
}: PropsWithChildren<{ isOn: boolean; onClick: () => void }>) {
  const look = isOn ? { variant: 'light' } : { variant: 'subtle', color: 'muted' };
  return (
    <Button size="xs" px="xs" radius="xl" maw={260} aria-pressed={isOn} {...look} {...button} />
  );
}
