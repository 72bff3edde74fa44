import { Anchor } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { Link } from 'react-router';

export function PaymentLink({ id, children }: PropsWithChildren<{ id: string }>) {
  return (
    <Anchor component={Link} to={`?reference=${id}`} underline="always">
      {children}
    </Anchor>
  );
}
