import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import { useTexts } from '../../i18n/index.ts';
import { EmptyState } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function NoParking() {
  const t = useTexts(texts);
  return (
    <EmptyState
      icon={CircleParking}
      title={t.none}
      hint={t.noneHint}
      action={{ label: t.start, onPress: () => router.navigate(linkTo('/parking/start')) }}
    />
  );
}
