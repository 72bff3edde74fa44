import type { Service } from '@city/domain';
import { router } from 'expo-router';
import { useLocale } from '../../i18n/index.ts';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { useEntrances } from './parts.ts';

export function ServiceRows({ services }: { services: Service[] }) {
  const locale = useLocale();
  const entrances = useEntrances();
  return (
    <RowGroup>
      {services.map(({ key, name, summary }) => (
        <ListRow
          key={key}
          leading={<IconTile of={entrances[key].icon} />}
          title={name[locale]}
          detail={summary[locale]}
          onPress={() => router.navigate(entrances[key].link)}
        />
      ))}
    </RowGroup>
  );
}
