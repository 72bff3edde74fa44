import { linkTo, serviceName } from '@city/domain';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import { problemTexts } from './problem-texts.ts';

export function HelpRow() {
  return (
    <ListRow
      leading={<IconTile of={LifeBuoy} />}
      title={useTexts(serviceName('help'))}
      onPress={() => router.navigate(linkTo('/help'))}
    />
  );
}

/** The id is a payment's, or that of anything that one can buy. */
export function ProblemRow({ id }: { id: string }) {
  const t = useTexts(problemTexts);
  return (
    <ListRow
      leading={<IconTile of={LifeBuoy} />}
      title={t.title}
      detail={t.hint}
      onPress={() => router.navigate(linkTo('/help/problem/:id', { id }))}
    />
  );
}
