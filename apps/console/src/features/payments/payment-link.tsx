import { Anchor } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { Link } from 'react-router';

/** The payment opens beneath the search box. */
const scrollToTop = () => document.querySelector('main')?.scrollTo({ top: 0 });

export function PaymentLink({ id, children }: PropsWithChildren<{ id: string }>) {
  return (
    <Anchor component={Link} to={`?reference=${id}`} underline="always" onClick={scrollToTop}>
      {children}
    </Anchor>
  );
}
