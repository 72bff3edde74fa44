import type { Zone } from '@city/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Loaded } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { EmptyState, List, ListRow, ZoneSign } from '../../ui/index.ts';
import { texts } from './texts.ts';
import { useTariffText } from './use-tariff-text.ts';
import type { ZoneFilter } from './use-zone-filter.ts';

export function ZoneList({
  filter,
  onChoose,
}: {
  filter: ZoneFilter;
  onChoose: (zone: Zone) => void;
}) {
  const t = useTexts(texts);
  const locale = useLocale();
  const tariffText = useTariffText();
  const showAll = () => {
    filter.setText('');
    filter.setType('all');
  };
  const noMatch = (
    <EmptyState
      icon={MapPinOff}
      title={t.noMatch}
      hint={t.noMatchHint}
      action={{ label: t.showAll, onPress: showAll }}
    />
  );

  return (
    <Loaded query={filter.query}>
      {(all) => (
        <List
          items={filter.zones}
          renderRow={(zone) => (
            <ListRow
              leading={<ZoneSign code={zone.id} />}
              title={zone.name[locale]}
              detail={tariffText(zone)}
              onPress={() => onChoose(zone)}
            />
          )}
          empty={all.length > 0 ? noMatch : <NoZones />}
        />
      )}
    </Loaded>
  );
}

export function NoZones() {
  const t = useTexts(texts);
  return <EmptyState icon={MapPinOff} title={t.none} hint={t.noneHint} />;
}
