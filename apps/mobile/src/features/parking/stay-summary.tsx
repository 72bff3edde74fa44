import type { ParkingSession } from '@city/contract';
import { useLocale } from '../../i18n/index.ts';
import { PlateView, Row, Text, ZoneSign } from '../../ui/index.ts';

interface Props {
  item: Pick<ParkingSession, 'zone' | 'plate'>;
  onHero?: boolean;
}

/** The zone and the plate: the two things that must be right. */
export function StaySummary({ item: { zone, plate }, onHero }: Props) {
  const locale = useLocale();
  return (
    <Row gap={8} spread wrap style={!onHero && { paddingVertical: 12 }}>
      <Row gap={8} wrap style={{ flexShrink: 1 }}>
        <ZoneSign code={zone.id} />
        <Text variant="strong" color={onHero ? 'onHero' : 'text'}>
          {zone.name[locale]}
        </Text>
      </Row>
      <PlateView plate={plate} />
    </Row>
  );
}
