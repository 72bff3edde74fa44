import type { Zone } from '@city/contract';
import type { FoundZone } from '@city/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Loaded } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { EmptyState, List, ListRow, ZoneSign } from '../../ui/index.ts';
import { texts } from './texts.ts';
import { useTariffText } from './use-tariff-text.ts';
import type { ZoneFilter } from './use-zone-filter.ts';

interface Props {
  filter: ZoneFilter;
  /** Zones that lead the list until something is typed, each with the reason. */
  suggestions?: { id: string; reason: string }[];
  onChoose: (zone: Zone) => void;
}

export function ZoneList({ filter, suggestions = [], onChoose }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const tariffText = useTariffText();
  const leading = filter.text
    ? []
    : suggestions.flatMap(({ id }) => filter.zones.filter((zone) => zone.id === id));
  const detailOf = (zone: FoundZone<Zone>) =>
    [
      zone.near && t.near(zone.near[locale]),
      suggestions.find(({ id }) => id === zone.id)?.reason,
      tariffText(zone),
    ]
      .filter(Boolean)
      .join('\n');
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
          items={[...new Set([...leading, ...filter.zones])]}
          renderRow={(zone) => (
            <ListRow
              leading={<ZoneSign code={zone.id} />}
              title={zone.name[locale]}
              detail={detailOf(zone)}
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
