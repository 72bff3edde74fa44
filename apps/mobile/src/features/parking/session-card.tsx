import type { ParkingSession } from '@city/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { Countdown, CountdownBar } from './countdown.tsx';
import { extendLink, sessionLink } from './links.ts';
import { StaySummary } from './stay-summary.tsx';
import { texts } from './texts.ts';
import { useSequel } from './use-sequel.ts';
import { useSessionStatus } from './use-session-status.ts';

/** A running session, for Home. */
export function SessionCard({ session }: { session: ParkingSession }) {
  const t = useTexts(texts);
  const sequel = useSequel(session);
  const open = () => router.navigate(sessionLink(session.id));

  if (useSessionStatus(session) !== 'active') {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile of={TimerOff} tone="bad" />}
          title={t.over.expired}
          detail={t.noLongerCovered}
          onPress={open}
        />
        <StaySummary item={session} />
      </RowGroup>
    );
  }
  return (
    <Card fill="hero" style={{ gap: 0, paddingTop: 8 }}>
      <Touchable onPress={open} style={{ paddingVertical: 8 }}>
        <StaySummary item={session} onHero />
      </Touchable>
      <Row wrap style={{ marginBottom: 12 }}>
        <Touchable onPress={open} style={{ flexGrow: 1, flexShrink: 1 }}>
          <Countdown session={session} onHero />
        </Touchable>
        {sequel.step === 'extend' ? (
          <Column style={{ flexGrow: 1 }}>
            <Button
              kind="onHero"
              icon={Plus}
              label={t.extend}
              onPress={() => router.navigate(extendLink(session.id))}
            />
          </Column>
        ) : (
          <Text variant="caption" color="onHero">
            {sequel.text}
          </Text>
        )}
      </Row>
      <CountdownBar session={session} />
    </Card>
  );
}
