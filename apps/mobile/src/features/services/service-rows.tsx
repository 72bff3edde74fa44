import type { Service } from '@city/domain';
import { router } from 'expo-router';
import { useLocale } from '../../i18n/index.ts';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { ENTRANCES } from './entrances.ts';

export function ServiceRows({ services }: { services: Service[] }) {
  const locale = useLocale();
  return (
    <RowGroup>
      {services.map(({ key, name, summary }) => (
        <ListRow
          key={key}
          leading={<IconTile of={ENTRANCES[key].icon} />}
          title={name[locale]}
          detail={summary[locale]}
          onPress={() => router.navigate(ENTRANCES[key].link)}
        />
      ))}
    </RowGroup>
  );
}
