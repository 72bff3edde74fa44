import type { Location } from '@city/contract';
import { isOpenAt, LOCATION_CATEGORY_NAMES, type LocationCategory } from '@city/domain';
import Building from 'lucide-react-native/icons/building';
import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Monitor from 'lucide-react-native/icons/monitor';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import { useByServerClock } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, type Glyph } from '../../ui/index.ts';
import { Distance } from './nearest-first.tsx';
import { texts } from './texts.ts';

const ICONS: Record<LocationCategory, Glyph> = {
  serviceCentre: Building,
  tollGate: Route,
  kiosk: Monitor,
  eyeTest: Eye,
  drivingSchool: GraduationCap,
  testCentre: Wrench,
};

export function useOpenness(place: Location) {
  const isOpen = useByServerClock((now) => isOpenAt(place, now));
  return place.schedule && (isOpen ? 'open' : 'closed');
}

interface Props {
  place: Location & { metres?: number };
  isNearest: boolean;
  onPress: () => void;
}

export function LocationRow({ place, isNearest, onPress }: Props) {
  const t = useTexts(texts);
  const { name, category, metres, isSample } = place;
  const openness = useOpenness(place);
  const kind = useTexts(LOCATION_CATEGORY_NAMES[category]) + (isSample ? ` · ${t.sample}` : '');
  return (
    <ListRow
      leading={<IconTile of={ICONS[category]} />}
      title={useTexts(name)}
      detail={openness ? `${kind}\n${t.now[openness]}` : kind}
      trailing={
        metres === undefined ? undefined : <Distance metres={metres} isNearest={isNearest} />
      }
      onPress={onPress}
    />
  );
}
