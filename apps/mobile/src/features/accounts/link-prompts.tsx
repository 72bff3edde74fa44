import type { AccountKind } from '@city/domain';
import { router } from 'expo-router';
import { useTexts } from '../../i18n/index.ts';
import { EmptyState, IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { ICONS, linkingLink } from './kinds.ts';
import { texts } from './texts.ts';

export function LinkPrompt({ kind }: { kind: AccountKind }) {
  const { none, benefit, link } = useTexts(texts).kinds[kind];
  const action = { label: link, onPress: () => router.navigate(linkingLink(kind)) };
  return <EmptyState icon={ICONS[kind]} title={none} hint={benefit} action={action} />;
}

export function LinkRows({ kinds }: { kinds: AccountKind[] }) {
  const t = useTexts(texts);
  if (kinds.length === 0) return null;
  return (
    <RowGroup>
      {kinds.map((kind) => (
        <ListRow
          key={kind}
          leading={<IconTile of={ICONS[kind]} />}
          title={t.kinds[kind].link}
          detail={t.kinds[kind].benefit}
          onPress={() => router.navigate(linkingLink(kind))}
        />
      ))}
    </RowGroup>
  );
}
