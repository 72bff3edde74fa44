import type { ZoneSummary } from '@city/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { commonTexts, useLocale, useTexts } from '../../i18n/index.ts';
import { IconTile, LinkButton, ListRow, SearchField, Sheet, ZoneSign } from '../../ui/index.ts';
import { texts } from './texts.ts';
import { useZoneFilter } from './use-zone-filter.ts';
import { ZoneList } from './zone-list.tsx';

interface Props {
  zone: ZoneSummary | undefined;
  zoneHere?: ZoneSummary;
  recentZones?: ZoneSummary[];
  onChoose: (zoneId: string) => void;
}

export function ZoneChoiceRow({ zone, ...choices }: Props) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);
  const open = () => setIsChoosing(true);
  return (
    <>
      {zone ? (
        <ListRow
          leading={<ZoneSign code={zone.id} large />}
          title={zone.name[locale]}
          detail={zone.id === choices.zoneHere?.id ? t.here : t.types[zone.type]}
          trailing={<LinkButton label={common.change} spokenLabel={t.change} onPress={open} />}
        />
      ) : (
        <ListRow
          leading={<IconTile of={MapPin} />}
          title={t.choose}
          detail={t.chooseHint}
          onPress={open}
        />
      )}
      {isChoosing && <ZoneSheet {...choices} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

function ZoneSheet({
  zoneHere,
  recentZones = [],
  onChoose,
  onClose,
}: Omit<Props, 'zone'> & { onClose: () => void }) {
  const t = useTexts(texts);
  const filter = useZoneFilter();
  const choose = ({ id }: ZoneSummary) => {
    onClose();
    onChoose(id);
  };
  return (
    <Sheet title={t.choose} onClose={onClose} tall>
      <SearchField
        label={t.search}
        value={filter.text}
        onChange={filter.setText}
        onSubmit={() => filter.onlyMatch && choose(filter.onlyMatch)}
      />
      <ZoneList
        filter={filter}
        suggestions={[
          ...(zoneHere ? [{ id: zoneHere.id, reason: t.here }] : []),
          ...recentZones.map(({ id }) => ({ id, reason: t.recent })),
        ]}
        onChoose={choose}
      />
    </Sheet>
  );
}
