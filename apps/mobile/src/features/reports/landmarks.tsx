import {
  boundsOf,
  centreOf,
  distanceMetres,
  HEADING_NAMES,
  headingTo,
  nearestTo,
  searchFor,
  type Point,
} from '@city/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { IconTile, List, ListRow, Notice, Text, useSpokenChange } from '../../ui/index.ts';
import { useLocationsQuery } from '../locations/index.ts';
import { useZonesQuery } from '../zones/index.ts';
import { formTexts } from './form-texts.ts';

const SAME_PLACE_METRES = 20;
const AS_SAVED = { refetchOnMountOrArgChange: false, refetchOnFocus: false };

/** Every place whose name is on the device, so that they work with no connection too. */
function useLandmarks() {
  const zones = useZonesQuery(undefined, AS_SAVED).data;
  const locations = useLocationsQuery(undefined, AS_SAVED).data;
  return [
    ...(zones ?? []).map(({ id, name, polygon }) => ({
      id,
      name,
      point: centreOf(boundsOf(polygon)),
    })),
    ...(locations ?? []),
  ];
}

export function LandmarkList({
  typed,
  onChoose,
}: {
  typed: string;
  onChoose: (point: Point) => void;
}) {
  const t = useTexts(formTexts);
  const locale = useLocale();
  const isFoundIn = searchFor(typed);
  return (
    <List
      items={useLandmarks().filter(({ name }) => isFoundIn(name))}
      renderRow={({ name, point }) => (
        <ListRow
          leading={<IconTile of={MapPin} />}
          title={name[locale]}
          onPress={() => onChoose(point)}
        />
      )}
      empty={<Notice tone="primary" text={t.noPlace} />}
    />
  );
}

/** Says where a pin is, for those who cannot see it or read a map. */
export function PlaceInWords({ point }: { point: Point }) {
  const t = useTexts(formTexts);
  const locale = useLocale();
  const { distance } = useFormat();
  const landmarks = useLandmarks();
  const nearest = nearestTo(point, landmarks);

  function describe() {
    if (!nearest) return '';
    const metres = distanceMetres(nearest.point, point);
    const name = nearest.name[locale];
    const heading = HEADING_NAMES[headingTo(nearest.point, point)][locale];
    return metres < SAME_PLACE_METRES ? t.at(name) : t.near(distance(metres), heading, name);
  }
  const words = describe();
  useSpokenChange(words);
  if (!words) return null;
  return (
    <Text variant="caption" aria-live="polite">
      {words}
    </Text>
  );
}
