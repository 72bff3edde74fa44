import type { Licence } from '@city/contract';
import { hasExpired, needsRenewing } from '@city/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Fact, IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

const TONES = { valid: 'good', expiring: 'warning', expired: 'bad' } as const;

function standingOf(expiry: string, now: Date) {
  if (hasExpired(expiry, now)) return 'expired';
  return needsRenewing(expiry, now) ? 'expiring' : 'valid';
}

export function LicenceCard({ licence }: { licence: Licence }) {
  const t = useTexts(texts);
  const { code, date } = useFormat();
  const standing = standingOf(licence.expiry, useNow());
  return (
    <RowGroup role="group" aria-label={t.licence}>
      <ListRow
        leading={<IconTile of={IdCard} />}
        title={code(licence.number)}
        detail={useTexts(licence.class)}
        trailing={<Badge tone={TONES[standing]} label={t.standings[standing]} />}
      />
      <Fact label={t.expiry} value={date(licence.expiry)} />
      <Fact label={t.eyeTest} value={<EyeTestBadge {...licence} />} />
    </RowGroup>
  );
}

function EyeTestBadge({ eyeTestValidUntil: lastDay, isEyeTestWaived }: Licence) {
  const t = useTexts(texts);
  const { date } = useFormat();
  const now = useNow();
  if (isEyeTestWaived) return <Badge tone="good" label={t.eyeTestWaived} />;
  if (!lastDay) return <Badge tone="bad" label={t.noEyeTest} />;
  if (hasExpired(lastDay, now)) return <Badge tone="bad" label={t.expiredOn(date(lastDay))} />;
  return <Badge tone="good" label={t.validUntil(date(lastDay))} />;
}
