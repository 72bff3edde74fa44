import type { Zone } from '@city/contract';
import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { ScrollView, type ViewStyle } from 'react-native';
import { commonTexts, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  IconButton,
  metrics,
  Pinned,
  Row,
  Text,
  ZoneSign,
} from '../../ui/index.ts';
import { ZoneForecast } from '../forecast/index.ts';
import { QuieterNearby } from './quieter-nearby.tsx';
import { texts } from './texts.ts';
import { useTariffs } from './use-tariffs.ts';
import { ZoneDirections } from './zone-directions.tsx';
import { ZonePrices } from './zone-prices.tsx';

interface Props {
  zone: Zone;
  zones: Zone[];
  /** Called with no id to close the detail. */
  onSelect: (zoneId?: string) => void;
  onHeight: (height: number) => void;
}

export function ZoneDetail({ zone, zones, onSelect, onHeight }: Props) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const tariff = useTariffs()(zone.id);
  return (
    <Card
      role="region"
      aria-label={t.detail}
      style={panel}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <ScrollView contentContainerStyle={{ gap: 8 }}>
        <Row style={{ alignItems: 'flex-start' }}>
          <Row grow wrap style={{ paddingVertical: 4, rowGap: 4 }}>
            <ZoneSign code={zone.id} large />
            <Text role="heading" variant="heading">
              {zone.name[locale]}
            </Text>
          </Row>
          <IconButton icon={X} label={common.close} onPress={() => onSelect()} />
        </Row>
        <ZonePrices zone={zone} />
        <ZoneForecast zoneId={zone.id} tariff={tariff} />
        <QuieterNearby zone={zone} among={zones} onChoose={onSelect} />
      </ScrollView>
      <Pinned>
        <Row gap={8}>
          <ZoneDirections zone={zone} />
          <Column grow>
            <Button
              label={t.startParking}
              onPress={() => router.navigate(linkTo('/parking/start', { zone: zone.id }))}
            />
          </Column>
        </Row>
      </Pinned>
    </Card>
  );
}

const panel: ViewStyle = {
  flexShrink: 1,
  paddingHorizontal: metrics.margin,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
  boxShadow: metrics.shadow,
};
