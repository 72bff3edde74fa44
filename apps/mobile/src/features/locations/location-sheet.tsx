import type { Location } from '@city/contract';
import {
  dubaiDate,
  LOCATION_CATEGORY_NAMES,
  openingHoursInWords,
  ownDirection,
} from '@city/domain';
import { useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Badge, Fact, Notice, Row, RowGroup, Sheet, Text } from '../../ui/index.ts';
import { Directions } from './directions.tsx';
import { useOpenness } from './location-row.tsx';
import { texts } from './texts.ts';

const CLOSURES_SHOWN = 3;

export function LocationSheet({ place, onClose }: { place: Location; onClose: () => void }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const openness = useOpenness(place);
  return (
    <Sheet title={place.name[locale]} onClose={onClose}>
      <Row wrap>
        <Text color="muted">{LOCATION_CATEGORY_NAMES[place.category][locale]}</Text>
        {openness && <Badge tone={openness === 'open' ? 'good' : 'bad'} label={t.now[openness]} />}
      </Row>
      {place.isSample && <Notice tone="primary" text={t.sampleHint} />}
      <Hours {...place} />
      <Directions to={place.point} />
    </Sheet>
  );
}

function Hours({ hours, schedule, closures }: Location) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { date, list } = useFormat();
  const now = useNow();
  const coming = closures.filter((day) => day >= dubaiDate(now)).slice(0, CLOSURES_SHOWN);
  return (
    <RowGroup>
      {schedule ? (
        openingHoursInWords(schedule, locale).map(({ days, times }) => (
          <Fact key={days} label={days} value={times} />
        ))
      ) : (
        <Fact label={t.hours} value={hours ? ownDirection(hours) : t.noHours} />
      )}
      {coming.length > 0 && <Fact label={t.closures} value={list(coming.map(date))} />}
    </RowGroup>
  );
}
