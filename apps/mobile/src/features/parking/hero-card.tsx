import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Column, Row, Touchable } from '../../ui/index.ts';
import { sessionLink } from './links.ts';
import { StaySummary } from './stay-summary.tsx';

interface Props {
  session: ParkingSession;
  clock: ReactNode;
  bar: ReactNode;
}

/** How Home frames a running session. The children stand beside its clock. */
export function HeroCard({ session, clock, bar, children }: PropsWithChildren<Props>) {
  const open = () => router.navigate(sessionLink(session.id));
  return (
    <Card fill="hero" style={{ gap: 0, paddingTop: 8 }}>
      <Touchable onPress={open} style={{ paddingVertical: 8 }}>
        <StaySummary item={session} onHero />
      </Touchable>
      <Row wrap style={{ marginBottom: 12 }}>
        <Touchable onPress={open} style={{ flexGrow: 1, flexShrink: 1 }}>
          {clock}
        </Touchable>
        <Column style={{ flexGrow: 1, flexShrink: 1 }}>{children}</Column>
      </Row>
      {bar}
    </Card>
  );
}
