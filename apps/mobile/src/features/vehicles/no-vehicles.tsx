import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTexts } from '../../i18n/index.ts';
import { EmptyState } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function NoVehicles() {
  const t = useTexts(texts);
  return (
    <EmptyState
      icon={CarFront}
      title={t.none}
      hint={t.noneHint}
      action={{ label: t.add, onPress: () => router.navigate(linkTo('/vehicles/add')) }}
    />
  );
}
