import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTexts } from '../../i18n/index.ts';
import { EmptyState } from '../../ui/index.ts';
import { APPLY_LINK } from './links.ts';
import { texts } from './texts.ts';

export function NoPermits() {
  const t = useTexts(texts);
  const action = { label: t.apply, onPress: () => router.navigate(APPLY_LINK) };
  return <EmptyState icon={BadgeCheck} title={t.none} hint={t.noneHint} action={action} />;
}
