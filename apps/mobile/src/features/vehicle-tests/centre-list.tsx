import type { TestCentre } from '@city/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Loaded, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { EmptyState, ListRow, RowGroup, Section } from '../../ui/index.ts';
import { Distance, OrderNotice, useNearestFirst } from '../locations/index.ts';
import { useTestCentresQuery } from './queries.ts';
import { texts } from './texts.ts';

export function CentreList({ onChoose }: { onChoose: (centre: TestCentre) => void }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { moment } = useFormat();
  const now = useNow();
  const query = useTestCentresQuery();
  const { sorted, status } = useNearestFirst(query.data);
  return (
    <Loaded query={query}>
      {() =>
        sorted.length === 0 ? (
          <EmptyState icon={MapPinOff} title={t.noCentres} hint={t.noCentresHint} />
        ) : (
          <Section title={t.chooseCentre}>
            <RowGroup>
              {sorted.map(({ metres, ...centre }, index) => (
                <ListRow
                  key={centre.id}
                  title={centre.name[locale]}
                  detail={
                    centre.earliestSlot ? t.earliest(moment(centre.earliestSlot, now)) : t.noSlots
                  }
                  trailing={
                    metres === undefined ? undefined : (
                      <Distance metres={metres} isNearest={index === 0} />
                    )
                  }
                  onPress={centre.earliestSlot ? () => onChoose(centre) : undefined}
                />
              ))}
            </RowGroup>
            <OrderNotice status={status} />
          </Section>
        )
      }
    </Loaded>
  );
}
