import { linkTo } from '@city/domain';
import Gift from 'lucide-react-native/icons/gift';
import { useTexts } from '../../i18n/index.ts';
import { Badge, Fact, MessageCard } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** A refund can leave a balance below zero. */
export function usePointsText() {
  const t = useTexts(texts);
  return (points: number) => (points < 0 ? t.owed(t.points(-points)) : t.points(points));
}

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
    <MessageCard
      icon={Gift}
      tone="good"
      title={usePointsText()(points)}
      hint={t.title}
      link={linkTo('/rewards')}
    />
  );
}
