import type { Load } from '@city/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Nfc from 'lucide-react-native/icons/nfc';
import Undo from 'lucide-react-native/icons/undo-2';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { loadLink } from './kinds.ts';
import { loadStage } from './load-stage.ts';
import { texts } from './texts.ts';

const LOOKS = {
  toWrite: { icon: Nfc, tone: 'warning' },
  toCheck: { icon: Nfc, tone: 'warning' },
  waiting: { icon: Hourglass, tone: 'warning' },
  loaded: { icon: CircleCheck, tone: 'good' },
  withdrawn: { icon: Undo, tone: 'warning' },
} as const;

export function useLoadMessage(load: Load) {
  const t = useTexts(texts);
  const amount = useFormat().money(load.amountFils);
  const stage = loadStage(load);
  const hint = stage === 'waiting' ? t.kinds[load.kind].waiting : t.loadHints[stage];
  return { ...LOOKS[stage], title: t.loadTitles[stage](amount), hint };
}

/** A load that is paid for and has not arrived, for Accounts and Home. */
export function LoadAlert({ load }: { load: Load }) {
  const { icon, tone, title, hint } = useLoadMessage(load);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile of={icon} tone={tone} />}
        title={title}
        detail={hint}
        onPress={() => router.navigate(loadLink(load.id))}
      />
    </RowGroup>
  );
}
