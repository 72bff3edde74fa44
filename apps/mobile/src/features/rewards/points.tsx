import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useTexts } from '../../i18n/index.ts';
import { Badge, Fact, IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** What a stay earns, or has earned. */
export function PointsFact({ points }: { points: number }) {
  const t = useTexts(texts);
  return (
    <Fact label={t.title} value={<Badge tone="good" icon={Gift} label={t.points(points)} />} />
  );
}

export function PointsRow({ points }: { points: number }) {
  const t = useTexts(texts);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile of={Gift} tone="good" />}
        title={t.points(points)}
        detail={t.title}
        onPress={() => router.navigate('/rewards')}
      />
    </RowGroup>
  );
}
