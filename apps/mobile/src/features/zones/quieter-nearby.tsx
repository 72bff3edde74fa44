import type { Zone } from '@city/contract';
import { boundsOf, centreOf, distanceMetres, occupancyLevel } from '@city/domain';
import { useMemo } from 'react';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Column, Row, Text, Touchable, useTextScale, ZoneSign } from '../../ui/index.ts';
import { OccupancyBadge, useComingOccupancy } from '../forecast/index.ts';
import { texts } from './texts.ts';

const WALKING_METRES = 1500;
const ZONES_SHOWN = 2;

const middleOf = (zone: Zone) => centreOf(boundsOf(zone.polygon));

interface Props {
  zone: Zone;
  among: Zone[];
  onChoose: (zoneId: string) => void;
}

/** For a zone that will be nearly full, the nearest ones that will not. */
export function QuieterNearby({ zone, among, onChoose }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const nameWidth = 80 * useTextScale();
  const occupancy = useComingOccupancy();

  const nearest = useMemo(() => {
    const isRed = ({ id }: Zone) => occupancyLevel(occupancy.get(id) ?? 0) === 'red';
    const here = middleOf(zone);
    return (isRed(zone) ? among : [])
      .filter((other) => occupancy.has(other.id) && !isRed(other))
      .map((other) => ({ ...other, metres: distanceMetres(here, middleOf(other)) }))
      .filter(({ metres }) => metres <= WALKING_METRES)
      .sort((a, b) => a.metres - b.metres)
      .slice(0, ZONES_SHOWN);
  }, [zone, among, occupancy]);

  if (nearest.length === 0) return null;
  return (
    <Column gap={0}>
      <Text variant="label">{t.quieterNearby}</Text>
      {nearest.map(({ id, name, metres }) => (
        <Touchable key={id} onPress={() => onChoose(id)} style={{ paddingVertical: 4 }}>
          <Row gap={8} wrap style={{ rowGap: 2 }}>
            <ZoneSign code={id} />
            <Column gap={0} style={{ flexGrow: 1, flexBasis: nameWidth }}>
              <Text variant="caption" color="text">
                {name[locale]}
              </Text>
              <Text variant="caption">{format.distance(metres)}</Text>
            </Column>
            <OccupancyBadge percent={occupancy.get(id)} />
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}
