import type { Vehicle } from '@city/contract';
import { fitDuration, linkTo } from '@city/domain';
import { router } from 'expo-router';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  LinkButton,
  Row,
  Skeleton,
  Text,
  Touchable,
  ZoneSign,
} from '../../ui/index.ts';
import { useAttempt, useCardChoice, useCardRow } from '../payments/index.ts';
import { useWhereabouts } from '../zones/index.ts';
import { parkingLink } from './links.ts';
import { NoParking } from './no-parking.tsx';
import { offerTexts } from './offer-texts.ts';
import { StaySummary } from './stay-summary.tsx';
import { useHabits } from './use-habits.ts';

/** The first of two taps, for Home: the zone that the driver stands in, else their last one. */
export function ParkPrompt({ vehicles }: { vehicles: Vehicle[] }) {
  const t = useTexts(offerTexts);
  const locale = useLocale();
  const format = useFormat();
  const { recentZones, usualMinutes, lastVehicleId, isLoading } = useHabits();
  const { zoneHere } = useWhereabouts();
  const vehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];
  const attempt = useAttempt();
  const { savedCard } = useCardChoice();
  const cardName = useCardRow()(savedCard).title;

  const zone = zoneHere ?? recentZones[0];
  if (attempt?.item?.product === 'parking' && attempt.step !== 'answered') return null;
  if (isLoading) return <Skeleton />;
  if (!zone || !vehicle) return <NoParking />;

  const duration = format.duration(fitDuration(usualMinutes, zone.maxMinutes));
  const otherZones = recentZones.filter(({ id }) => id !== zone.id);
  const parkIn = (zoneId: string) => () => router.navigate(parkingLink(zoneId, vehicle.id));
  return (
    <Card style={{ gap: 4, paddingBottom: 4 }}>
      <Column gap={0}>
        <Row spread wrap style={{ rowGap: 0 }}>
          <Text variant="label" color={zoneHere ? 'good' : 'muted'}>
            {zoneHere ? t.here : t.lastZone}
          </Text>
          <Text variant="caption">{savedCard ? `${duration} · ${cardName}` : duration}</Text>
        </Row>
        <StaySummary item={{ zone, plate: vehicle.plate }} />
      </Column>
      <Button
        label={zoneHere ? t.parkHere : t.parkInZone(format.code(zone.id))}
        onPress={parkIn(zone.id)}
      />
      <Row gap={8} wrap style={{ rowGap: 0 }}>
        {otherZones.length > 0 && <Text variant="caption">{t.recent}</Text>}
        {otherZones.map(({ id, name }) => (
          <Touchable key={id} aria-label={t.parkIn(id, name[locale])} onPress={parkIn(id)}>
            <ZoneSign code={id} />
          </Touchable>
        ))}
        <Column style={{ flexGrow: 1, alignItems: otherZones.length > 0 ? 'flex-end' : 'center' }}>
          <LinkButton
            label={t.anotherZone}
            onPress={() => router.navigate(linkTo('/parking/start'))}
          />
        </Column>
      </Row>
    </Card>
  );
}
