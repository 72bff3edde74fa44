import { normaliseCode, ZONE_TYPES } from '@city/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useDevice, type PositionReading } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import {
  ChipStrip,
  Column,
  FloatingAction,
  IconButton,
  metrics,
  Notice,
  Pinned,
  Row,
  SearchField,
} from '../../ui/index.ts';
import { OccupancyLegend } from '../forecast/index.ts';
import { texts } from './texts.ts';
import { useBackButton } from './use-back-button.ts';
import { useZoneFilter } from './use-zone-filter.ts';
import { ZoneDetail } from './zone-detail.tsx';
import { NoZones, ZoneList } from './zone-list.tsx';
import { ZoneMap } from './zone-map.tsx';

const { margin } = metrics;
const SEARCH_HEIGHT = 72;
const CONTROLS_HEIGHT = 130;
/** Every map names its makers along its foot, and nothing may cover that. */
const CREDITS_HEIGHT = 28;
/** A zone's detail or a message leaves this much of the map, for its credits and the chat button. */
const LEAST_MAP_HEIGHT = 84;

const select = (zoneId?: string) => router.setParams({ zone: zoneId });

export function ZonesScreen() {
  const t = useTexts(texts);
  const { position } = useDevice();
  const { top } = useSafeAreaInsets();
  const filter = useZoneFilter();
  const params = useLocalSearchParams<{ zone?: string }>();
  const [prefersList, setPrefersList] = useState(false);
  const [reading, setReading] = useState<PositionReading | { status: 'searching' }>();
  const [detailHeight, setDetailHeight] = useState(0);

  const isList = prefersList || filter.text !== '';
  const hasZones = Boolean(filter.query.data?.length);
  const selectedId = normaliseCode(params.zone ?? '');
  const selected = filter.query.data?.find(({ id }) => id === selectedId);
  // A search or a link can name a zone that the chip would keep off the map.
  if (!isList && selected && !filter.ofType.includes(selected)) filter.setType('all');
  const hasLegend = !isList && !selected && hasZones;
  const isUnknown = selectedId !== '' && filter.query.data?.every(({ id }) => id !== selectedId);

  const showMap = () => {
    Keyboard.dismiss();
    setPrefersList(false);
    filter.setText('');
  };
  useBackButton(isList || selected !== undefined, isList ? showMap : select);
  const choose = ({ id }: { id: string }) => {
    showMap();
    select(id);
  };
  const locate = async () => {
    showMap();
    setReading({ status: 'searching' });
    setReading(await position.read());
  };

  return (
    <Column role="main" grow>
      <ZoneMap
        zones={filter.ofType}
        selected={selected}
        position={reading?.status === 'found' ? reading.point : undefined}
        insets={
          selected
            ? { top: top + SEARCH_HEIGHT, bottom: detailHeight }
            : { top: top + CONTROLS_HEIGHT, bottom: 0 }
        }
        isHidden={isList}
        onSelect={select}
      />
      <Pinned>
        <Column
          gap={8}
          style={{ flexShrink: hasZones ? 0 : 1, marginTop: top + 16, marginHorizontal: margin }}
        >
          <Row gap={8}>
            <Column grow>
              <SearchField
                label={t.search}
                value={filter.text}
                onChange={filter.setText}
                onSubmit={() => filter.onlyMatch && choose(filter.onlyMatch)}
                floating
              />
            </Column>
            {isList ? (
              <IconButton icon={MapIcon} label={t.showMap} onPress={showMap} floating />
            ) : (
              <IconButton
                icon={ListIcon}
                label={t.showList}
                onPress={() => setPrefersList(true)}
                floating
              />
            )}
            <IconButton icon={LocateFixed} label={t.locate} onPress={locate} floating />
          </Row>
          {hasZones && (isList || !selected) && (
            <ChipStrip
              label={t.kindOfParking}
              options={['all', ...ZONE_TYPES] as const}
              nameOf={(type) => t.types[type]}
              value={filter.type}
              onChange={filter.setType}
            />
          )}
          {!isList && isUnknown && (
            <FailureNotice error={{ code: 'zoneNotFound', params: { zoneId: selectedId } }} />
          )}
          {!isList && reading && reading.status !== 'found' && !selected && (
            <Notice
              tone={reading.status === 'searching' ? 'primary' : 'warning'}
              text={t.position[reading.status]}
            />
          )}
          {!isList && (
            <Loaded query={filter.query}>{(zones) => zones.length === 0 && <NoZones />}</Loaded>
          )}
        </Column>
      </Pinned>
      {isList && (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingHorizontal: margin }}>
          <ZoneList filter={filter} onChoose={choose} />
        </KeyboardAvoidingView>
      )}
      {!isList && (
        <Column
          style={{
            flexGrow: 1,
            minHeight: hasLegend ? 0 : LEAST_MAP_HEIGHT,
            pointerEvents: 'none',
          }}
        />
      )}
      {!isList && selected && (
        <ZoneDetail
          zone={selected}
          zones={filter.ofType}
          onSelect={select}
          onHeight={setDetailHeight}
        />
      )}
      {hasLegend && (
        <Column
          style={{
            marginBottom: CREDITS_HEIGHT + 16,
            marginStart: margin,
            width: '68%',
          }}
        >
          <OccupancyLegend />
        </Column>
      )}
      <FloatingAction above={isList ? 0 : CREDITS_HEIGHT + (selected ? detailHeight : 0)} />
    </Column>
  );
}
